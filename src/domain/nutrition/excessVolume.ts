import type { NutritionEntry } from '../entities/nutritionEntry';
import { filterByPrescription, sumGivenMl } from './doses';
import type { NutritionDayRecords } from './entryDrafts';
import { isLateStart } from './lateStart';

const CONFIRMATION_THRESHOLD_PERCENT = 120;

export type ExcessVolume = {
  /** Except for `entry`, the volumes total several entries of one prescription. */
  scope: 'entry' | 'day' | 'dayWithLateStart';
  givenMl: number;
  prescribedMl: number;
};

/** With nothing prescribed there is no percentage, and so no excess. */
export function isExcessVolume(givenMl: number, prescribedMl: number): boolean {
  return (
    prescribedMl > 0 &&
    givenMl * 100 > prescribedMl * CONFIRMATION_THRESHOLD_PERCENT
  );
}

/** Returns the volumes to confirm before `entry` is saved. `day` may hold its stored version. */
export function findExcessVolume(
  entry: NutritionEntry,
  day: NutritionDayRecords,
): ExcessVolume | null {
  const { id, prescriptionId, givenMl, prescribedMl } = entry;
  if (isExcessVolume(givenMl, prescribedMl)) {
    return { scope: 'entry', givenMl, prescribedMl };
  }
  const entries = filterByPrescription(day.entries, prescriptionId)
    .filter(other => other.id !== id)
    .concat(entry);
  const dayVolumes = {
    givenMl: sumGivenMl(entries),
    prescribedMl: Math.max(...entries.map(other => other.prescribedMl)),
  };
  if (
    givenMl === 0 ||
    !isExcessVolume(dayVolumes.givenMl, dayVolumes.prescribedMl)
  ) {
    return null;
  }
  const hasLateStart = entries.some(other =>
    isLateStart(other, day.prescriptions),
  );
  return { scope: hasLateStart ? 'dayWithLateStart' : 'day', ...dayVolumes };
}
