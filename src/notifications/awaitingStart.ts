import { differenceInHours } from 'date-fns/differenceInHours';
import type { ActiveInfusion } from '../domain/entities/activeInfusion';
import type { NutritionEntry } from '../domain/entities/nutritionEntry';
import type { Prescription } from '../domain/entities/prescription';
import { omitLateStarts } from '../domain/nutrition/lateStart';
import { isScheduledOn } from '../domain/prescriptions/prescriptionSchedule';
import { computeNutritionSummary } from '../domain/summary/nutritionSummary';
import { addDaysToDate, type LocalDate } from '../domain/time/localDate';
import { getDatePart, getTimePart } from '../domain/time/wallClock';

export type NutritionRecords = {
  prescriptions: Prescription[];
  entries: NutritionEntry[];
  infusions: ActiveInfusion[];
};

const EARLY_START_LIMIT_HOURS = 6;

/** True when `infusion` is the bag that is due soon after midnight on `date`, connected before midnight. */
function isEarlyStart(
  { prescriptionId, startAt }: ActiveInfusion,
  { id, hoursStart }: Prescription,
  date: LocalDate,
): boolean {
  const startDate = getDatePart(startAt);
  if (prescriptionId !== id || hoursStart === null || startDate >= date) {
    return false;
  }
  const hoursEarly = differenceInHours(
    `${date}T${hoursStart}:00Z`,
    `${startDate}T${getTimePart(startAt)}:00Z`,
  );
  return hoursEarly < EARLY_START_LIMIT_HOURS;
}

/** A late start counts on its own date in the totals, but it is the bag that was due the evening before. */
function listRecordsDueOn<Item extends NutritionEntry | ActiveInfusion>(
  date: LocalDate,
  scheduledPrescriptions: Prescription[],
  listRecordsStartedOn: (startDate: LocalDate) => Item[],
): Item[] {
  const nextDayRecords = listRecordsStartedOn(addDaysToDate(date, 1));
  const dueNextDay = omitLateStarts(nextDayRecords, scheduledPrescriptions);
  return [
    ...omitLateStarts(listRecordsStartedOn(date), scheduledPrescriptions),
    ...nextDayRecords.filter(record => !dueNextDay.includes(record)),
  ];
}

/**
 * False once the bag of `date` is running, recorded, or replaced by another of its type.
 * `records` must cover `date` and the next day.
 */
export function isAwaitingStart(
  prescription: Prescription,
  date: LocalDate,
  records: NutritionRecords,
): boolean {
  const { id, type } = prescription;
  const scheduledPrescriptions = records.prescriptions.filter(
    other => other.type === type && isScheduledOn(other, date),
  );
  const entries = listRecordsDueOn(date, scheduledPrescriptions, startDate =>
    records.entries.filter(
      entry => entry.type === type && entry.date === startDate,
    ),
  );
  const infusions = listRecordsDueOn(date, scheduledPrescriptions, startDate =>
    records.infusions.filter(
      infusion =>
        infusion.type === type && getDatePart(infusion.startAt) === startDate,
    ),
  );
  const { unrecordedPrescriptions } = computeNutritionSummary({
    entries,
    runningInfusions: infusions,
    scheduledPrescriptions,
    // The summary of a current day would omit the late starts that were added above.
    isPastDay: true,
  });
  const isStarted =
    [...entries, ...infusions].some(record => record.prescriptionId === id) ||
    records.infusions.some(infusion =>
      isEarlyStart(infusion, prescription, date),
    );
  return !isStarted && unrecordedPrescriptions.length > 0;
}
