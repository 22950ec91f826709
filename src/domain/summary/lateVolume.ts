import type { NutritionType } from '../entities/category';
import { sumGivenMl } from '../nutrition/doses';
import { isLateStart, startsAfterNoon } from '../nutrition/lateStart';
import type { DailySummary } from './dailySummary';

/**
 * Returns the volume of the only bag of `day` if it was connected after midnight,
 * and so is in the finished total of `nextDay`. Otherwise returns 0.
 */
export function computeLateVolume(
  day: DailySummary | undefined,
  nextDay: DailySummary | undefined,
  type: NutritionType,
): number {
  if (!day || !nextDay?.isPastDay || nextDay.nutrition[type].runningCount > 0) {
    return 0;
  }
  const { state, unrecordedPrescriptions } = day.nutrition[type];
  const lacksOneEveningBag =
    state === 'notRecorded' &&
    unrecordedPrescriptions.length === 1 &&
    unrecordedPrescriptions.every(startsAfterNoon);
  if (!lacksOneEveningBag) {
    return 0;
  }
  const eveningPrescriptions = [
    ...day.prescriptions,
    ...nextDay.prescriptions,
  ].filter(startsAfterNoon);
  return sumGivenMl(
    nextDay.nutritionEntries.filter(
      entry =>
        entry.type === type &&
        eveningPrescriptions.some(({ id }) => id === entry.prescriptionId) &&
        isLateStart(entry, eveningPrescriptions),
    ),
  );
}
