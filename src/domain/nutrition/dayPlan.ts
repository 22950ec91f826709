import type { ActiveInfusion } from '../entities/activeInfusion';
import type { NutritionType } from '../entities/category';
import type { Prescription } from '../entities/prescription';
import { isScheduledOn } from '../prescriptions/prescriptionSchedule';
import type { DailyNutrition } from '../summary/dailySummary';
import { hasSeveralDoses } from './doses';

/** Returns the bags and continuous feeds that are neither recorded nor running, earliest first. */
export function listStartablePrescriptions(
  day: DailyNutrition,
  type: NutritionType,
): Prescription[] {
  return day.nutrition[type].unrecordedPrescriptions
    .filter(prescription => !hasSeveralDoses(prescription))
    .sort((left, right) =>
      (left.hoursStart ?? '').localeCompare(right.hoursStart ?? ''),
    );
}

/** Returns the unrecorded prescriptions of `day`, without a bag that started late and so counts on `nextDay`. */
export function listPrescriptionsToRecord(
  day: DailyNutrition,
  nextDay: DailyNutrition,
  type: NutritionType,
): Prescription[] {
  const { unrecordedPrescriptions } = day.nutrition[type];
  return nextDay.nutrition[type].hasLateStart
    ? unrecordedPrescriptions.filter(hasSeveralDoses)
    : unrecordedPrescriptions;
}

export function listBolusPrescriptions(
  day: DailyNutrition,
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
  day: DailyNutrition,
  type: NutritionType,
  runningInfusions: ActiveInfusion[],
): boolean {
  const { recordedCount, runningCount } = day.nutrition[type];
  const timerCount = runningInfusions.filter(
    infusion => infusion.type === type,
  ).length;
  return (
    timerCount > 0 &&
    recordedCount === 0 &&
    listBolusPrescriptions(day, type).length === 0 &&
    listStartablePrescriptions(day, type).length <= timerCount - runningCount
  );
}
