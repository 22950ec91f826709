import type { ActiveInfusion } from '../entities/activeInfusion';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';
import { type LocalDate, toLocalDate } from '../time/localDate';
import { type Timestamp, toTimestamp } from '../time/timestamp';
import { getDatePart } from '../time/wallClock';
import { hasSeveralDoses } from './doses';
import { type EntryTimes, resolveEntryTimes } from './entryTimes';
import { inferEndTime } from './infusion';
import { copyPrescribedValues } from './prescribedValues';

export type EntryContext = { id: string; date: LocalDate; now: Date };

function omitFutureTime(time: Timestamp | null, now: Date): Timestamp | null {
  return time !== null && new Date(time) <= now ? time : null;
}

/** The prescribed hours do not say when one of several doses is given, so today's dose is given now. */
function prefillTimes(
  prescription: Prescription,
  { date, now }: EntryContext,
): EntryTimes {
  if (hasSeveralDoses(prescription)) {
    const startAt = date === toLocalDate(now) ? toTimestamp(now) : null;
    return { date, startAt, endAt: null };
  }
  const startTime = prescription.hoursStart ?? '';
  const endTime = prescription.hoursEnd ?? '';
  const times = resolveEntryTimes({ date, startTime, endTime }, null);
  return {
    date,
    startAt: omitFutureTime(times.startAt, now),
    endAt: omitFutureTime(times.endAt, now),
  };
}

/** Returns the entry for a whole day's volume given as prescribed. */
export function createPrescribedEntry(
  prescription: Prescription,
  context: EntryContext,
): NutritionEntry {
  return {
    id: context.id,
    ...copyPrescribedValues(prescription),
    ...prefillTimes(prescription, context),
    givenMl: prescription.volumeMl,
    kcal: prescription.kcal,
    rateMlH: null,
    notes: null,
  };
}

/** The entry has the infusion's id, so saving it replaces the infusion. */
export function createFinishedEntry(
  infusion: ActiveInfusion,
  now: Date,
): NutritionEntry {
  const { expectedDurationMin, ...sharedFields } = infusion;
  return {
    ...sharedFields,
    date: getDatePart(infusion.startAt),
    endAt: inferEndTime(infusion, now),
    givenMl: infusion.prescribedMl,
    kcal: infusion.prescribedKcal,
    rateMlH: null,
    notes: null,
  };
}
