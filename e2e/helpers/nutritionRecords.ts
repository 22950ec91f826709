import {
  buildActiveInfusion,
  buildIntakeOutput,
  buildNutritionEntry,
  buildPrescription,
  buildProfile,
} from '../../test/builders';
import type { PreviewSetup } from './openPreview';

const lipidValues = { prescriptionId: 'lipid', prescribedKcal: 1600 };

export const lipidPrescription = buildPrescription({
  id: 'lipid',
  kcal: 1600,
  weekdays: [1, 3, 4, 5, 6],
  hoursStart: '20:00',
  hoursEnd: '08:00',
  startDate: '2027-01-04',
});

export function buildLipidEntry(date: string, givenMl = 2000) {
  return buildNutritionEntry({
    ...lipidValues,
    date,
    givenMl,
    kcal: givenMl * 0.8,
  });
}

export function buildLipidInfusion(startAt: string) {
  return buildActiveInfusion({
    ...lipidValues,
    startAt,
    expectedDurationMin: 720,
  });
}

/** A PN-only diary on Friday 8 January at `clockTime`. Thursday's bag is recorded unless `records` replaces it. */
export function createPnDiary(
  clockTime: string,
  records: PreviewSetup['records'] = {},
): PreviewSetup {
  const at = '2027-01-08T06:30:00+01:00';
  return {
    scenario: 'empty',
    time: `2027-01-08T${clockTime}:00+01:00`,
    records: {
      profile: buildProfile({
        alias: 'Camille',
        createdAt: '2027-01-04T09:00:00+01:00',
      }),
      prescriptions: [lipidPrescription],
      nutritionEntries: [buildLipidEntry('2027-01-07')],
      intakeOutputs: [
        buildIntakeOutput({ at }),
        buildIntakeOutput({ at, kind: 'urine', volumeMl: 400 }),
      ],
      ...records,
    },
  };
}

const runningSinceThursday = {
  nutritionEntries: [],
  activeInfusions: [buildLipidInfusion('2027-01-07T20:00:00+01:00')],
};

/** The states that Today goes through for a PN-only profile. */
export const PN_STATES = {
  due: createPnDiary('19:12'),
  running: createPnDiary('23:15', {
    activeInfusions: [buildLipidInfusion('2027-01-08T20:00:00+01:00')],
  }),
  morning: createPnDiary('07:55', runningSinceThursday),
  overdue: createPnDiary('14:20', runningSinceThursday),
  yesterday: createPnDiary('08:30', { nutritionEntries: [] }),
  'running-and-yesterday': createPnDiary('23:15', {
    nutritionEntries: [],
    activeInfusions: [buildLipidInfusion('2027-01-08T20:00:00+01:00')],
  }),
  late: createPnDiary('19:12', {
    nutritionEntries: [
      {
        ...buildLipidEntry('2027-01-08'),
        startAt: '2027-01-08T00:30:00+01:00',
      },
    ],
  }),
  recorded: createPnDiary('19:12', {
    nutritionEntries: [
      buildLipidEntry('2027-01-07'),
      buildLipidEntry('2027-01-08', 1800),
    ],
  }),
  skipped: createPnDiary('21:00', {
    nutritionEntries: [
      buildLipidEntry('2027-01-07'),
      buildLipidEntry('2027-01-08', 0),
    ],
  }),
  unprescribed: createPnDiary('19:12', {
    prescriptions: [{ ...lipidPrescription, weekdays: [1, 4] }],
  }),
};
