import { sumNumbers } from '../../helpers/array.helper';
import type { NutritionEntry } from '../entities/nutritionEntry';

const CONFIRMATION_THRESHOLD_PERCENT = 120;

export type ExcessVolume = {
  /** `day` when the volumes total several entries of one prescription. */
  scope: 'entry' | 'day';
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

/** Returns the volumes to confirm before `entry` is saved. `dayEntries` may hold its stored version. */
export function findExcessVolume(
  entry: NutritionEntry,
  dayEntries: NutritionEntry[],
): ExcessVolume | null {
  const { id, prescriptionId, givenMl, prescribedMl } = entry;
  if (isExcessVolume(givenMl, prescribedMl)) {
    return { scope: 'entry', givenMl, prescribedMl };
  }
  if (prescriptionId === null || givenMl === 0) {
    return null;
  }
  const entries = dayEntries
    .filter(other => other.prescriptionId === prescriptionId && other.id !== id)
    .concat(entry);
  const dayVolumes = {
    givenMl: sumNumbers(entries.map(other => other.givenMl)),
    prescribedMl: Math.max(...entries.map(other => other.prescribedMl)),
  };
  return isExcessVolume(dayVolumes.givenMl, dayVolumes.prescribedMl)
    ? { scope: 'day', ...dayVolumes }
    : null;
}
