import {
  buildActiveInfusion,
  buildNutritionEntry,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const TODAY = '2027-02-10';
const lipid = buildPrescription({ id: 'lipid' });
const revision = { before: lipid, after: { ...lipid, volumeMl: 1500 } };

function buildLipidEntry(date, givenMl) {
  return buildNutritionEntry({ prescriptionId: 'lipid', date, givenMl });
}

async function createServices(records = {}) {
  return (await createTestServices({ prescriptions: [lipid], ...records }))
    .services;
}

async function getPnSummary(services, date) {
  return (await services.summaries.getDailySummary(date)).nutrition.PN;
}

async function listPrefillVolumes(services, date) {
  const { prescriptions } = await services.nutrition.getDayRecords('PN', date);
  return prescriptions.map(prescription => prescription.volumeMl);
}

describe('getDefaultEffectiveDate', () => {
  it.each([
    ['today without a record today', {}, '2027-02-10'],
    [
      'tomorrow with an entry today',
      { nutritionEntries: [buildLipidEntry(TODAY, 2000)] },
      '2027-02-11',
    ],
    [
      'tomorrow with an infusion started today',
      { activeInfusions: [buildActiveInfusion({ prescriptionId: 'lipid' })] },
      '2027-02-11',
    ],
  ])('is %s', async (_description, records, expectedDate) => {
    const services = await createServices(records);

    expect(await services.prescriptions.getDefaultEffectiveDate(lipid)).toBe(
      expectedDate,
    );
  });
});

describe('changePrescription', () => {
  it('ends the old prescription the day before the new one starts', async () => {
    const services = await createServices();
    await services.prescriptions.changePrescription(revision, TODAY);

    expect(await services.prescriptions.listPrescriptions()).toMatchObject([
      { volumeMl: 1500, startDate: '2027-02-10', endDate: null },
      { id: 'lipid', volumeMl: 2000, endDate: '2027-02-09' },
    ]);
  });

  it('keeps the adherence of an earlier day', async () => {
    const services = await createServices({
      nutritionEntries: [buildLipidEntry('2027-02-01', 1800)],
    });
    await services.prescriptions.changePrescription(revision, TODAY);

    expect((await getPnSummary(services, '2027-02-01')).adherencePercent).toBe(
      90,
    );
  });

  it.each([
    ['2027-02-02', 2000],
    ['2027-02-10', 1500],
  ])('prefills an entry for %s with %i mL', async (date, expectedVolumeMl) => {
    const services = await createServices();
    await services.prescriptions.changePrescription(revision, TODAY);

    expect(await listPrefillVolumes(services, date)).toEqual([
      expectedVolumeMl,
    ]);
  });

  it('counts one prescription on a day recorded before and after the change', async () => {
    const services = await createServices({
      nutritionEntries: [buildLipidEntry(TODAY, 1000)],
    });
    await services.prescriptions.changePrescription(revision, TODAY);
    const [{ id }] = await services.prescriptions.listPrescriptions();
    await services.nutrition.saveEntry(
      buildNutritionEntry({
        prescriptionId: id,
        prescribedMl: 1500,
        givenMl: 500,
      }),
    );

    expect(await getPnSummary(services, TODAY)).toMatchObject({
      givenMl: 1500,
      prescribedMl: 1500,
      recordedCount: 1,
    });
  });

  it('reassigns an infusion that started on the effective date', async () => {
    const services = await createServices({
      activeInfusions: [buildActiveInfusion({ prescriptionId: 'lipid' })],
    });
    await services.prescriptions.changePrescription(revision, TODAY);
    const [{ id }] = await services.prescriptions.listPrescriptions();

    expect(await services.infusions.listRunningInfusions()).toMatchObject([
      { prescriptionId: id, prescribedMl: 1500 },
    ]);
  });

  it('keeps an infusion that started before the effective date', async () => {
    const infusion = buildActiveInfusion({
      prescriptionId: 'lipid',
      startAt: '2027-02-09T20:00:00+01:00',
    });
    const services = await createServices({ activeInfusions: [infusion] });
    await services.prescriptions.changePrescription(revision, TODAY);

    expect(await services.infusions.listRunningInfusions()).toEqual([infusion]);
  });

  it('corrects the prescription in place from its start date', async () => {
    const services = await createServices();
    await services.prescriptions.changePrescription(revision, '2027-02-01');

    expect(await services.prescriptions.listPrescriptions()).toMatchObject([
      { id: 'lipid', volumeMl: 1500, endDate: null },
    ]);
  });

  it('changes nothing when a later write fails', async () => {
    const { services, database } = await createTestServices({
      prescriptions: [lipid],
      nutritionEntries: [buildLipidEntry(TODAY, 1000)],
    });
    database.failStatements(/insert into "nutrition_entries"/);

    await expect(
      services.prescriptions.changePrescription(revision, TODAY),
    ).rejects.toThrow();
    expect(await services.prescriptions.listPrescriptions()).toEqual([lipid]);
  });
});

describe('endPrescription', () => {
  it('stops prefilling at once', async () => {
    const services = await createServices();
    await services.prescriptions.endPrescription(lipid);

    expect(await listPrefillVolumes(services, TODAY)).toEqual([]);
  });

  it('leaves nothing due today', async () => {
    const services = await createServices();
    await services.prescriptions.endPrescription(lipid);

    expect((await getPnSummary(services, TODAY)).state).toBe('notPrescribed');
  });

  it('still prefills a late entry for an earlier date', async () => {
    const services = await createServices();
    await services.prescriptions.endPrescription(lipid);

    expect(await listPrefillVolumes(services, '2027-02-09')).toEqual([2000]);
  });
});

describe('deletePrescription', () => {
  it('keeps two half bags at 100%', async () => {
    const services = await createServices({
      nutritionEntries: [
        buildLipidEntry(TODAY, 1000),
        buildLipidEntry(TODAY, 1000),
      ],
    });
    await services.prescriptions.deletePrescription('lipid');

    expect(await getPnSummary(services, TODAY)).toMatchObject({
      prescribedMl: 2000,
      adherencePercent: 100,
    });
  });
});
