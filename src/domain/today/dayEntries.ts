import type { IntakeOutput } from '../entities/intakeOutput';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { QolEntry } from '../entities/qolEntry';
import type { DailySummary } from '../summary/dailySummary';

export type DayEntry = IntakeOutput | NutritionEntry | QolEntry;

/** An id is unique only within its own table. */
export function getDayEntryKey(entry: DayEntry): string {
  if ('kind' in entry) {
    return `intakeOutput:${entry.id}`;
  }
  return 'givenMl' in entry ? `nutrition:${entry.id}` : `qol:${entry.id}`;
}

function getEpochMs(entry: DayEntry): number {
  if ('at' in entry) {
    return Date.parse(entry.at);
  }
  return 'startAt' in entry && entry.startAt ? Date.parse(entry.startAt) : 0;
}

/** Returns the entries newest first, followed by those without a time. `intakeOutputs` is oldest first. */
export function listDayEntries(
  summary: Pick<DailySummary, 'nutritionEntries' | 'qolEntry'>,
  intakeOutputs: IntakeOutput[],
): DayEntry[] {
  // Reversing after the sort puts the later of two entries of the same second first.
  return [summary.qolEntry, ...summary.nutritionEntries, ...intakeOutputs]
    .filter(entry => entry !== null)
    .sort((left, right) => getEpochMs(left) - getEpochMs(right))
    .reverse();
}
