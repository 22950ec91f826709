import type { ActiveInfusion } from '../entities/activeInfusion';
import type { NutritionType } from '../entities/category';
import type { Prescription } from '../entities/prescription';
import { isScheduledOn } from '../prescriptionSchedule';
import type { DailySummary } from '../summary/dailySummary';
import { getTimePart } from '../time/wallClock';
import { hasSeveralDoses } from './doses';
import { endsOnNextDay } from './entryTimes';

/** Returns the bags and continuous feeds that can be started now, earliest first. */
export function listStartablePrescriptions(
  day: DailySummary,
  type: NutritionType,
): Prescription[] {
  if (day.isPastDay) {
    return [];
  }
  return day.nutrition[type].unrecordedPrescriptions
    .filter(prescription => !hasSeveralDoses(prescription))
    .sort((left, right) =>
      (left.hoursStart ?? '').localeCompare(right.hoursStart ?? ''),
    );
}

export function listBolusPrescriptions(
  day: DailySummary,
  type: NutritionType,
): Prescription[] {
  return day.prescriptions.filter(
    prescription =>
      prescription.type === type &&
      hasSeveralDoses(prescription) &&
      isScheduledOn(prescription, day.date),
  );
}

/**
 * True when the timers of `type` say everything about the current day: nothing
 * is recorded, and each due bag follows one that is running from an earlier day.
 */
export function isCoveredByTimers(
  day: DailySummary,
  type: NutritionType,
  runningInfusions: ActiveInfusion[],
): boolean {
  const { recordedCount, runningCount } = day.nutrition[type];
  const timerCount = runningInfusions.filter(
    infusion => infusion.type === type,
  ).length;
  return (
    !day.isPastDay &&
    timerCount > 0 &&
    recordedCount === 0 &&
    listBolusPrescriptions(day, type).length === 0 &&
    listStartablePrescriptions(day, type).length <= timerCount - runningCount
  );
}

/** True when an overnight bag of `type` was started after midnight, within the previous night's hours. */
function hasLateOvernightStart(
  day: DailySummary,
  type: NutritionType,
): boolean {
  return day.nutritionEntries.some(entry => {
    const prescription = day.prescriptions.find(
      ({ id }) => id === entry.prescriptionId,
    );
    if (entry.type !== type || !entry.startAt || !prescription?.hoursEnd) {
      return false;
    }
    const { hoursStart, hoursEnd } = prescription;
    return (
      endsOnNextDay(hoursStart, hoursEnd) &&
      getTimePart(entry.startAt) < hoursEnd
    );
  });
}

/**
 * A bag connected after midnight counts on the current day and leaves the previous day unrecorded.
 * Returns true when a bag of `day` can be such a bag, which recording the previous day would count twice.
 */
export function mayHoldPreviousBag(
  day: DailySummary,
  type: NutritionType,
): boolean {
  return (
    day.nutrition[type].runningCount > 0 || hasLateOvernightStart(day, type)
  );
}
