import type { ActiveInfusion } from '../entities/activeInfusion';
import type { NutritionType } from '../entities/category';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';
import { isScheduledOn } from '../prescriptions/prescriptionSchedule';
import { type LocalDate, toLocalDate } from '../time/localDate';
import { computeDoseProgress, type Dose, hasSeveralDoses } from './doses';
import { createFinishedEntry, createPrescribedEntry } from './entryFactories';
import { omitLateStarts } from './lateStart';
import { copyPrescribedValues, scaleEnergy } from './prescribedValues';

/** The values that one bag chip puts in the nutrition form. */
export type EntryDraft = Omit<NutritionEntry, 'prescribedMl' | 'givenMl'> & {
  prescribedMl: number | null;
  givenMl: number | null;
};

/** The records of one nutrition type that the form reads for one date. */
export type NutritionDayRecords = {
  type: NutritionType;
  date: LocalDate;
  /** Effective on `date`, newest first. */
  prescriptions: Prescription[];
  entries: NutritionEntry[];
  /** Includes those that started on another date. */
  runningInfusions: ActiveInfusion[];
};

const NO_PRESCRIPTION = {
  prescriptionId: null,
  product: '',
  prescribedKcal: null,
  kcal: null,
};

const NO_DOSE = { givenMl: null, kcal: null };

function findNextDose(
  prescription: Prescription,
  day: NutritionDayRecords,
): Dose | null {
  const entries = omitLateStarts(day.entries, day.prescriptions);
  return computeDoseProgress(prescription, entries).nextDose;
}

function isDue(prescription: Prescription, day: NutritionDayRecords): boolean {
  return (
    isScheduledOn(prescription, day.date) &&
    findNextDose(prescription, day) !== null
  );
}

/** Due prescriptions sort first, then the other scheduled ones. */
function getSortIndex(
  prescription: Prescription,
  day: NutritionDayRecords,
): number {
  if (isDue(prescription, day)) {
    return 0;
  }
  return isScheduledOn(prescription, day.date) ? 1 : 2;
}

/** Keeps the first draft of each `prescriptionId`. */
function removeDuplicateDrafts(drafts: EntryDraft[]): EntryDraft[] {
  const ids = drafts.map(draft => draft.prescriptionId);
  return drafts.filter(
    (draft, index) => ids.indexOf(draft.prescriptionId) === index,
  );
}

/**
 * Returns the bags offered for a new entry, the default first. The draft of a
 * running bag finishes its infusion, so that the bag cannot be counted twice.
 */
export function listNewEntryDrafts(
  day: NutritionDayRecords,
  id: string,
  now: Date,
): EntryDraft[] {
  const { type, date } = day;
  const createDraft = (prescription: Prescription): EntryDraft => ({
    ...createPrescribedEntry(prescription, { id, date, now }),
    ...(findNextDose(prescription, day) ?? NO_DOSE),
  });
  // A dose can be given at any hour of the current day, also while a bag runs.
  const doseDrafts = day.prescriptions
    .filter(hasSeveralDoses)
    .filter(bolus => date === toLocalDate(now) && isDue(bolus, day))
    .map(createDraft);
  const runningDrafts = day.runningInfusions
    .map(infusion => createFinishedEntry(infusion, now))
    .filter(entry => entry.date === date);
  const prescribedDrafts = [...day.prescriptions]
    .sort((left, right) => getSortIndex(left, day) - getSortIndex(right, day))
    .map(createDraft);
  const emptyDraft = {
    ...NO_PRESCRIPTION,
    id,
    type,
    date,
    // IV fluids without a prescription are extra, and have no percentage.
    prescribedMl: type === 'IV' ? 0 : null,
    givenMl: null,
    startAt: null,
    endAt: null,
    rateMlH: null,
    notes: null,
  };
  return removeDuplicateDrafts([
    ...doseDrafts,
    ...runningDrafts,
    ...prescribedDrafts,
    emptyDraft,
  ]);
}

/** True when `entry` is moved to a date on which its prescription is not effective. */
function isMovedOutOfPrescription(
  { date, prescriptionId }: NutritionEntry,
  day: NutritionDayRecords,
): boolean {
  return (
    date !== day.date &&
    prescriptionId !== null &&
    !day.prescriptions.some(({ id }) => id === prescriptionId)
  );
}

/**
 * Returns `entry` with its copied values, then `entry` as each of the other bags. Moved across
 * a prescription change, it defaults to the same product as prescribed on its new date.
 */
export function listExistingEntryDrafts(
  entry: NutritionEntry,
  day: NutritionDayRecords,
): EntryDraft[] {
  const isRunning = day.runningInfusions.some(({ id }) => id === entry.id);
  const prescribedDrafts = day.prescriptions.map(prescription => {
    // The given volume of a running bag is only a prefill, so it follows the bag.
    const givenMl = isRunning ? prescription.volumeMl : entry.givenMl;
    return {
      ...entry,
      ...copyPrescribedValues(prescription),
      givenMl,
      kcal: scaleEnergy(prescription, givenMl),
    };
  });
  const sameProductDrafts = isMovedOutOfPrescription(entry, day)
    ? prescribedDrafts.filter(({ product }) => product === entry.product)
    : [];
  return removeDuplicateDrafts([
    ...sameProductDrafts,
    entry,
    ...prescribedDrafts,
    { ...entry, ...NO_PRESCRIPTION },
  ]);
}
