import type { ActiveInfusion } from '../entities/activeInfusion';
import type { Prescription } from '../entities/prescription';
import { addDaysToDate, type LocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';
import { hasSeveralDoses } from './doses';
import type { EntryDraft, NutritionDayRecords } from './entryDrafts';
import { isLateStart } from './lateStart';

/** Returns the date that the bag was scheduled on, which precedes the date of a late start. */
function getScheduledDate(
  infusion: ActiveInfusion,
  prescriptions: Prescription[],
): LocalDate {
  const startDate = getDatePart(infusion.startAt);
  return isLateStart(infusion, prescriptions)
    ? addDaysToDate(startDate, -1)
    : startDate;
}

/**
 * Returns a running infusion that the new entry `draft` does not finish, and so may
 * duplicate. Neither a bolus dose nor an earlier day's bag is the bag that is running.
 */
export function findPossibleDuplicate(
  draft: EntryDraft,
  { runningInfusions, prescriptions }: NutritionDayRecords,
): ActiveInfusion | null {
  const finishesInfusion = runningInfusions.some(({ id }) => id === draft.id);
  const isDose = prescriptions
    .filter(hasSeveralDoses)
    .some(({ id }) => id === draft.prescriptionId);
  if (finishesInfusion || isDose) {
    return null;
  }
  return (
    runningInfusions.find(
      infusion => getScheduledDate(infusion, prescriptions) <= draft.date,
    ) ?? null
  );
}
