import fc from 'fast-check';
import {
  CATEGORIES,
  INTAKE_OUTPUT_KINDS,
  NUTRITION_TYPES,
} from '../../src/domain/entities/category';
import {
  EVENT_KINDS,
  EVENT_SUGGESTION_KEYS,
  OUTCOME_STATUSES,
  REPEAT_RULES,
} from '../../src/domain/entities/event';
import {
  DRINK_TYPES,
  NAPPY_CONTENTS,
} from '../../src/domain/entities/intakeOutput';
import { PARAMETER_PRESET_KEYS } from '../../src/domain/entities/parameter';
import { PRESCRIPTION_STATUSES } from '../../src/domain/entities/prescription';
import { computeQolScore } from '../../src/domain/entities/qolEntry';
import {
  clockTime,
  localDate,
  makeNullable,
  pickDecimal,
  pickInteger,
  pickOne,
  timestamp,
  userText,
  wallClockTime,
  weekdays,
} from './valueArbitraries';

const volumeMl = pickInteger(0, 5000);
const rating = pickInteger(1, 5);
const measurement = pickDecimal(-1_000_000, 1_000_000);
const optionalText = makeNullable(userText);
const optionalKcal = makeNullable(pickInteger(0, 10_000));
const optionalTargetMl = makeNullable(pickInteger(0, 20_000));
const optionalWeightG = makeNullable(pickInteger(0, 5000));
const reminderMin = makeNullable(pickInteger(0, 43_200));

function generateRecord(fields) {
  return fc.record({ id: fc.uuid(), ...fields }, { noNullPrototype: true });
}

/** No two records share an id, or a value of `uniqueField` other than null. */
function generateRecords(fields, uniqueField = 'id') {
  return fc.uniqueArray(generateRecord(fields), {
    maxLength: 5,
    comparator: (left, right) =>
      left.id === right.id ||
      (left[uniqueField] !== null && left[uniqueField] === right[uniqueField]),
  });
}

/** "End" stores the current date, which is 10 February 2027 in tests. */
function isStorablePrescription({ status, endDate }) {
  return status === 'active' || endDate === null || endDate <= '2027-02-10';
}

const copiedPrescriptionFields = {
  type: pickOne(NUTRITION_TYPES),
  prescriptionId: makeNullable(fc.uuid()),
  product: userText,
  prescribedMl: volumeMl,
  prescribedKcal: optionalKcal,
};

const independentRecords = fc.record({
  profile: generateRecord({
    alias: userText,
    birthDate: makeNullable(localDate),
    weightKg: makeNullable(pickDecimal(0.2, 400)),
    heightCm: makeNullable(pickDecimal(20, 260)),
    diagnosis: optionalText,
    doctorName: optionalText,
    doctorNotes: optionalText,
    usesPN: fc.boolean(),
    usesEN: fc.boolean(),
    enabledCategories: fc.shuffledSubarray([...CATEGORIES]),
    createdAt: timestamp,
    nappyDryWeightG: optionalWeightG,
    minUrineMl: optionalTargetMl,
    maxStoolMl: optionalTargetMl,
    maxOtherDrinksMl: optionalTargetMl,
    bowelAnatomy: optionalText,
    lineAndTube: optionalText,
    allergies: optionalText,
    teamPhone: optionalText,
    teamInstructions: optionalText,
  }),
  prescriptions: generateRecords({
    type: pickOne(NUTRITION_TYPES),
    product: userText,
    volumeMl,
    kcal: optionalKcal,
    dosesPerDay: makeNullable(pickInteger(1, 24)),
    weekdays,
    hoursStart: makeNullable(clockTime),
    hoursEnd: makeNullable(clockTime),
    reminderMin,
    startDate: localDate,
    endDate: makeNullable(localDate),
    status: pickOne(PRESCRIPTION_STATUSES),
  }).map(prescriptions => prescriptions.filter(isStorablePrescription)),
  nutritionEntries: generateRecords({
    ...copiedPrescriptionFields,
    date: localDate,
    givenMl: volumeMl,
    kcal: optionalKcal,
    startAt: makeNullable(timestamp),
    endAt: makeNullable(timestamp),
    rateMlH: makeNullable(pickDecimal(0, 5000)),
    notes: optionalText,
  }),
  activeInfusions: generateRecords({
    ...copiedPrescriptionFields,
    startAt: timestamp,
    expectedDurationMin: makeNullable(pickInteger(1, 1500)),
  }),
  intakeOutputs: generateRecords({
    kind: pickOne(INTAKE_OUTPUT_KINDS),
    at: timestamp,
    volumeMl: makeNullable(volumeMl),
    drinkType: fc.oneof(pickOne(DRINK_TYPES), optionalText),
    bristol: makeNullable(pickInteger(1, 7)),
    nappyContent: makeNullable(pickOne(NAPPY_CONTENTS)),
    nappyWeightG: optionalWeightG,
    nappyDryWeightG: optionalWeightG,
    notes: optionalText,
  }),
  qolEntries: generateRecords(
    {
      date: localDate,
      fatigue: rating,
      pain: rating,
      sleep: rating,
      mood: rating,
      social: rating,
      notes: optionalText,
    },
    'date',
  ).map(entries =>
    entries.map(entry => ({ ...entry, score: computeQolScore(entry) })),
  ),
  parameters: generateRecords(
    {
      name: userText,
      unit: userText,
      low: makeNullable(measurement),
      high: makeNullable(measurement),
      archived: fc.boolean(),
      presetKey: makeNullable(pickOne(PARAMETER_PRESET_KEYS)),
    },
    'presetKey',
  ),
  events: generateRecords({
    kind: pickOne(EVENT_KINDS),
    title: userText,
    at: wallClockTime,
    place: optionalText,
    repeat: pickOne(REPEAT_RULES),
    repeatIntervalDays: makeNullable(pickInteger(1, 366)),
    repeatWeekdays: makeNullable(weekdays.filter(days => days.length > 0)),
    endDate: makeNullable(localDate),
    reminderMin,
    notificationIds: fc.constant([]),
    suggestionKey: makeNullable(pickOne(EVENT_SUGGESTION_KEYS)),
    notes: optionalText,
  }),
  collectionPeriods: generateRecords({
    startAt: timestamp,
    durationHours: pickOne([24, 48]),
  }),
  photos: generateRecords({
    takenAt: timestamp,
    caption: optionalText,
    width: pickInteger(1, 2048),
    height: pickInteger(1, 2048),
  }).map(photos =>
    photos.map((photo, index) => ({
      ...photo,
      fileUri: `photos/file-${index}.jpg`,
    })),
  ),
});

function generateParameterValues(parameters) {
  if (parameters.length === 0) {
    return fc.constant([]);
  }
  const parameterId = pickOne(parameters.map(({ id }) => id));
  return generateRecords({ parameterId, at: timestamp, value: measurement });
}

function generateEventOutcomes(events) {
  if (events.length === 0) {
    return fc.constant([]);
  }
  const outcome = fc.record({
    eventId: pickOne(events.map(({ id }) => id)),
    occurrenceAt: wallClockTime,
    status: pickOne(OUTCOME_STATUSES),
  });
  return fc.uniqueArray(outcome, {
    selector: ({ occurrenceAt }) => occurrenceAt,
  });
}

/** Generates `DiaryRecords` that span the range of every field. */
export const diaryArbitrary = independentRecords.chain(records =>
  fc
    .record({
      parameterValues: generateParameterValues(records.parameters),
      eventOutcomes: generateEventOutcomes(records.events),
    })
    .map(dependentRecords => ({ ...records, ...dependentRecords })),
);
