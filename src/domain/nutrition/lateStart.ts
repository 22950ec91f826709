import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';
import { getTimePart } from '../time/wallClock';
import { hasSeveralDoses } from './doses';

const NIGHT_END_TIME = '06:00';
const NOON = '12:00';

/** An entry or a running infusion. */
type StartRecord = Pick<NutritionEntry, 'prescriptionId' | 'startAt'>;

export function startsAfterNoon({ hoursStart }: Prescription): boolean {
  return hoursStart !== null && hoursStart >= NOON;
}

function allowsEarlyStart(prescription: Prescription): boolean {
  const { hoursStart } = prescription;
  return (
    hasSeveralDoses(prescription) || (hoursStart !== null && hoursStart < NOON)
  );
}

/** True when `record` is the previous evening's bag, connected after midnight. */
export function isLateStart(
  { prescriptionId, startAt }: StartRecord,
  prescriptions: Prescription[],
): boolean {
  const startsAtNight =
    startAt !== null && getTimePart(startAt) < NIGHT_END_TIME;
  const isPlanned = prescriptions
    .filter(allowsEarlyStart)
    .some(({ id }) => id === prescriptionId);
  return startsAtNight && !isPlanned;
}

/**
 * A late start counts on its own date, but does not replace the bag of that
 * date's evening. Returns every record when no prescription starts after noon.
 */
export function omitLateStarts<Item extends StartRecord>(
  records: Item[],
  prescriptions: Prescription[],
): Item[] {
  return prescriptions.some(startsAfterNoon)
    ? records.filter(record => !isLateStart(record, prescriptions))
    : records;
}
