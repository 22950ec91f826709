import {
  buildActiveInfusion,
  buildIntakeOutput,
  buildNutritionEntry,
  buildPrescription,
  buildProfile,
  buildQolEntry,
} from '../../test/builders';
import type { PreviewSetup } from './openPreview';

const TARGETS = { minUrineMl: 800, maxStoolMl: 1500, maxOtherDrinksMl: 750 };

function buildEntry(time: string, fields: object) {
  return buildIntakeOutput({ at: `2027-01-08T${time}:00+01:00`, ...fields });
}

function buildBag(date: string) {
  return buildNutritionEntry({
    date,
    prescriptionId: 'lipid',
    givenMl: 1800,
    kcal: 1440,
    prescribedKcal: 1600,
  });
}

/** A PN-only adult on Friday 8 January, with 500 mL of drinks in and 1,500 mL out. */
export function createTodayState(
  records: PreviewSetup['records'] = {},
  profileFields: object = {},
): PreviewSetup {
  return {
    scenario: 'empty',
    records: {
      profile: buildProfile({
        alias: 'Camille',
        createdAt: '2027-01-06T09:00:00+01:00',
        ...profileFields,
      }),
      prescriptions: [
        buildPrescription({
          id: 'lipid',
          kcal: 1600,
          startDate: '2027-01-06',
          hoursStart: '20:00',
          hoursEnd: '08:00',
        }),
      ],
      nutritionEntries: [buildBag('2027-01-07'), buildBag('2027-01-08')],
      intakeOutputs: [
        buildEntry('07:30', { kind: 'urine', volumeMl: 450 }),
        buildEntry('09:10', { drinkType: 'tea' }),
        buildEntry('12:20', { kind: 'urine', volumeMl: 350 }),
        buildEntry('14:05', { kind: 'stool', volumeMl: 300, bristol: 6 }),
        buildEntry('17:40', { kind: 'urine', volumeMl: 400 }),
        buildEntry('19:05', { drinkType: 'rehydration' }),
      ],
      qolEntries: [buildQolEntry({ date: '2027-01-07' })],
      ...records,
    },
  };
}

const EVENING_INFUSION = buildActiveInfusion({
  prescriptionId: 'lipid',
  startAt: '2027-01-08T18:00:00+01:00',
  expectedDurationMin: 720,
});

const NUTRITION_RECORDS = {
  'bag recorded': {},
  'bag due': { nutritionEntries: [buildBag('2027-01-07')] },
  'bag running': {
    nutritionEntries: [buildBag('2027-01-07')],
    activeInfusions: [EVENING_INFUSION],
  },
  'overnight bag running': {
    nutritionEntries: [],
    activeInfusions: [
      buildActiveInfusion({
        prescriptionId: 'lipid',
        startAt: '2027-01-07T22:00:00+01:00',
        expectedDurationMin: 720,
      }),
    ],
  },
  'yesterday not recorded': { nutritionEntries: [] },
  'bag running and yesterday not recorded': {
    nutritionEntries: [],
    activeInfusions: [EVENING_INFUSION],
  },
};

/** Each state has all three targets, which is its tallest layout. */
export const EVERYDAY_STATES = Object.entries(NUTRITION_RECORDS).map(
  ([name, records]) => ({ name, setup: createTodayState(records, TARGETS) }),
);
