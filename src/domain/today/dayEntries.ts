import type { IntakeOutput } from '../entities/intakeOutput';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { QolEntry } from '../entities/qolEntry';
import type { Timestamp } from '../time/timestamp';

export type DayEntry = { at: Timestamp | null } & (
  | { type: 'intakeOutput'; record: IntakeOutput }
  | { type: 'nutrition'; record: NutritionEntry }
  | { type: 'qol'; record: QolEntry }
);

export type DayEntryRecords = {
  /** Oldest first. */
  intakeOutputs: IntakeOutput[];
  nutritionEntries: NutritionEntry[];
  qolEntry: QolEntry | null;
};

function getSortKey({ at }: DayEntry): number {
  return at === null ? 0 : Date.parse(at);
}

/** Returns the entries newest first, followed by those without a time. */
export function listDayEntries({
  intakeOutputs,
  nutritionEntries,
  qolEntry,
}: DayEntryRecords): DayEntry[] {
  const entries: DayEntry[] = [];
  if (qolEntry) {
    entries.push({ type: 'qol', record: qolEntry, at: null });
  }
  for (const record of nutritionEntries) {
    entries.push({ type: 'nutrition', record, at: record.startAt });
  }
  for (const record of intakeOutputs) {
    entries.push({ type: 'intakeOutput', record, at: record.at });
  }
  // Reversing after the sort puts the later of two entries made in the same second first.
  return entries
    .sort((left, right) => getSortKey(left) - getSortKey(right))
    .reverse();
}
