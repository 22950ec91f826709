import {
  buildActiveInfusion,
  buildNutritionEntry,
  buildPrescription,
} from '../../../test/builders';
import { listExistingEntryDrafts, listNewEntryDrafts } from './entryDrafts';

const lipid = buildPrescription({
  id: 'lipid',
  hoursStart: '20:00',
  hoursEnd: '08:00',
});
const mondayBag = buildPrescription({
  id: 'monday',
  volumeMl: 1000,
  kcal: 500,
  weekdays: [1],
});
const bolus = buildPrescription({ id: 'bolus', volumeMl: 160, dosesPerDay: 4 });

function buildWednesday(records) {
  return {
    type: 'PN',
    date: '2027-02-10',
    prescriptions: [lipid],
    entries: [],
    runningInfusions: [],
    ...records,
  };
}

function listDrafts(records = {}, now = '2027-02-10T21:00:00+01:00') {
  return listNewEntryDrafts(buildWednesday(records), 'new', new Date(now));
}

function listPrescriptionIds(drafts) {
  return drafts.map(draft => draft.prescriptionId);
}

describe('listNewEntryDrafts', () => {
  it('lists the due prescription, the others, then no prescription', () => {
    const drafts = listDrafts({ prescriptions: [mondayBag, lipid] });

    expect(listPrescriptionIds(drafts)).toEqual(['lipid', 'monday', null]);
  });

  it('defaults to the newest prescription when none is due', () => {
    const [draft] = listDrafts({
      prescriptions: [mondayBag, { ...lipid, weekdays: [2] }],
    });

    expect(draft.prescriptionId).toBe('monday');
  });

  it('prefers a due prescription to a recorded one', () => {
    const entries = [buildNutritionEntry({ prescriptionId: 'lipid' })];
    const [draft] = listDrafts({ prescriptions: [lipid, bolus], entries });

    expect(draft.prescriptionId).toBe('bolus');
  });

  it('prefills no given volume for a bag that is already recorded', () => {
    const [draft] = listDrafts({
      entries: [buildNutritionEntry({ prescriptionId: 'lipid' })],
    });

    expect(draft).toMatchObject({ prescribedMl: 2000, givenMl: null });
  });

  it('prefills one dose against the total of a bolus prescription', () => {
    const [draft] = listDrafts({ prescriptions: [bolus] });

    expect(draft).toMatchObject({ prescribedMl: 160, givenMl: 40 });
  });

  it.each([
    ['2027-02-10T19:00:00+01:00', null, null],
    ['2027-02-10T21:00:00+01:00', '2027-02-10T20:00:00+01:00', null],
    [
      '2027-02-11T09:00:00+01:00',
      '2027-02-10T20:00:00+01:00',
      '2027-02-11T08:00:00+01:00',
    ],
  ])('prefills no future time at %s', (now, startAt, endAt) => {
    expect(listDrafts({}, now)[0]).toMatchObject({ startAt, endAt });
  });

  it('prefills the evening’s bag after one that started at 00:30', () => {
    const startAt = '2027-02-10T00:30:00+01:00';
    const [draft] = listDrafts({
      entries: [buildNutritionEntry({ prescriptionId: 'lipid', startAt })],
    });

    expect(draft.givenMl).toBe(2000);
  });

  it('prefills 0 mL prescribed for IV fluids without a prescription', () => {
    const [draft] = listDrafts({ type: 'IV', prescriptions: [] });

    expect(draft).toMatchObject({ prescribedMl: 0, givenMl: null });
  });

  it.each([
    ['bolus', '2027-02-10T21:00:00+01:00'],
    ['lipid', '2027-02-11T08:00:00+01:00'],
  ])(
    'defaults to %s at %s, with a dose due and a bag running',
    (expectedId, now) => {
      const runningInfusions = [
        buildActiveInfusion({ prescriptionId: 'lipid' }),
      ];
      const [draft] = listDrafts(
        { prescriptions: [lipid, bolus], runningInfusions },
        now,
      );

      expect(draft.prescriptionId).toBe(expectedId);
    },
  );

  it('offers a running bag only under the id of its infusion', () => {
    const runningInfusions = [
      buildActiveInfusion({ id: 'timer', prescriptionId: 'lipid' }),
    ];

    expect(listDrafts({ runningInfusions })).toMatchObject([
      { id: 'timer', prescriptionId: 'lipid' },
      { id: 'new', prescriptionId: null },
    ]);
  });
});

describe('listExistingEntryDrafts', () => {
  const entry = buildNutritionEntry({
    prescriptionId: 'lipid',
    prescribedMl: 2500,
    givenMl: 800,
  });

  it('keeps the values copied from a prescription that has since changed', () => {
    const [draft] = listExistingEntryDrafts(entry, buildWednesday());

    expect(draft.prescribedMl).toBe(2500);
  });

  it('defaults to the same bag as prescribed on the date that the entry moves to', () => {
    const day = buildWednesday({
      date: '2027-02-09',
      prescriptions: [{ ...lipid, id: 'previous', volumeMl: 1500 }],
    });

    expect(listExistingEntryDrafts(entry, day)[0]).toMatchObject({
      prescriptionId: 'previous',
      prescribedMl: 1500,
      givenMl: 800,
    });
  });

  it('keeps the given volume for another bag', () => {
    const day = buildWednesday({ prescriptions: [mondayBag] });

    expect(listExistingEntryDrafts(entry, day)[1]).toMatchObject({
      prescribedMl: 1000,
      givenMl: 800,
      kcal: 400,
    });
  });

  it('prefills the volume of another bag when finishing an infusion', () => {
    const day = buildWednesday({
      prescriptions: [mondayBag],
      runningInfusions: [buildActiveInfusion({ id: entry.id })],
    });

    expect(listExistingEntryDrafts(entry, day)[1]).toMatchObject({
      givenMl: 1000,
      kcal: 500,
    });
  });
});
