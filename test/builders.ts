// Each builder returns a valid record on the fake clock's default day, Wednesday 10 February 2027.
import { activeInfusionSchema } from '../src/domain/entities/activeInfusion';
import { collectionPeriodSchema } from '../src/domain/entities/collectionPeriod';
import { agendaEventSchema } from '../src/domain/entities/event';
import { intakeOutputSchema } from '../src/domain/entities/intakeOutput';
import { nutritionEntrySchema } from '../src/domain/entities/nutritionEntry';
import {
  parameterSchema,
  parameterValueSchema,
} from '../src/domain/entities/parameter';
import { photoSchema } from '../src/domain/entities/photo';
import { prescriptionSchema } from '../src/domain/entities/prescription';
import { profileSchema } from '../src/domain/entities/profile';
import { qolEntrySchema } from '../src/domain/entities/qolEntry';

let recordCount = 0;

function createBuilder(schema, defaults) {
  return (overrides = {}) =>
    schema.parse({ id: `record-${++recordCount}`, ...defaults, ...overrides });
}

export const buildProfile = createBuilder(profileSchema, {
  alias: 'Sam',
  usesPN: true,
  usesEN: false,
  enabledCategories: ['PN', 'drink', 'urine', 'stool', 'qol'],
  createdAt: '2027-02-01T09:00:00+01:00',
});

export const buildPrescription = createBuilder(prescriptionSchema, {
  type: 'PN',
  product: 'Lipid bag',
  volumeMl: 2000,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startDate: '2027-02-01',
  status: 'active',
});

export const buildNutritionEntry = createBuilder(nutritionEntrySchema, {
  type: 'PN',
  date: '2027-02-10',
  product: 'Lipid bag',
  prescribedMl: 2000,
  givenMl: 2000,
});

export const buildActiveInfusion = createBuilder(activeInfusionSchema, {
  type: 'PN',
  product: 'Lipid bag',
  prescribedMl: 2000,
  startAt: '2027-02-10T08:00:00+01:00',
});

export const buildIntakeOutput = createBuilder(intakeOutputSchema, {
  kind: 'drink',
  at: '2027-02-10T09:00:00+01:00',
  volumeMl: 250,
});

/** Builds an entry at 09:00 on `date`, which must be in Paris winter time. */
export function buildIntakeOutputOn(date, kind, volumeMl, overrides) {
  return buildIntakeOutput({
    kind,
    volumeMl,
    at: `${date}T09:00:00+01:00`,
    ...overrides,
  });
}

export const buildQolEntry = createBuilder(qolEntrySchema, {
  date: '2027-02-10',
  fatigue: 3,
  pain: 3,
  sleep: 3,
  mood: 3,
  social: 3,
});

export const buildParameter = createBuilder(parameterSchema, {
  id: 'weight',
  name: 'Weight',
  unit: 'kg',
  archived: false,
  presetKey: 'weight',
});

export const buildParameterValue = createBuilder(parameterValueSchema, {
  parameterId: 'weight',
  at: '2027-02-10T08:00:00+01:00',
  value: 52,
});

export const buildEvent = createBuilder(agendaEventSchema, {
  kind: 'treatment',
  title: 'Line lock',
  at: '2027-02-10T20:00',
  repeat: 'none',
});

export const buildCollectionPeriod = createBuilder(collectionPeriodSchema, {
  startAt: '2027-02-08T08:00:00+01:00',
  durationHours: 48,
});

export const buildPhoto = createBuilder(photoSchema, {
  fileUri: 'photos/photo.jpg',
  takenAt: '2027-02-10T10:00:00+01:00',
  width: 2048,
  height: 1536,
});
