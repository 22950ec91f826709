import type { ActiveInfusion } from '../entities/activeInfusion';
import type { NutritionType } from '../entities/category';
import type { Prescription } from '../entities/prescription';
import { isScheduledOn } from '../prescriptions/prescriptionSchedule';
import type { DailySummary } from '../summary/dailySummary';
import { hasSeveralDoses } from './doses';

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
