import type { NutritionEntry } from '../entities/nutritionEntry';
import {
  addDaysToDate,
  countDaysBetween,
  type LocalDate,
} from '../time/localDate';
import {
  compareTimestamps,
  matchesCurrentZone,
  resolveTimestamp,
  type Timestamp,
} from '../time/timestamp';
import {
  type ClockTime,
  getDatePart,
  getTimePart,
  joinDateAndTime,
} from '../time/wallClock';

export type EntryTimes = Pick<NutritionEntry, 'date' | 'startAt' | 'endAt'>;

/** The times as a form holds them. An absent time is the empty string. */
export type EntryClockTimes = {
  date: LocalDate;
  startTime: ClockTime;
  endTime: ClockTime;
};

export function toEntryClockTimes(times: EntryTimes): EntryClockTimes {
  return {
    date: times.date,
    startTime: times.startAt ? getTimePart(times.startAt) : '',
    endTime: times.endAt ? getTimePart(times.endAt) : '',
  };
}

export function endsOnNextDay(
  startTime: ClockTime | null,
  endTime: ClockTime | null,
): boolean {
  return !!startTime && !!endTime && endTime <= startTime;
}

/** Across zones, the order of two clock times does not tell their days, so this compares instants. */
function computeTravelDayOffset(
  startAt: Timestamp,
  endTime: ClockTime,
  originalEndAt: Timestamp | null,
): number {
  const endsAfterStart = (dayOffset: number): boolean => {
    const endDate = addDaysToDate(getDatePart(startAt), dayOffset);
    const endAt = resolveTimestamp(
      joinDateAndTime(endDate, endTime),
      originalEndAt,
    );
    return compareTimestamps(endAt, startAt) > 0;
  };
  return [-1, 0].find(endsAfterStart) ?? 1;
}

/** An unchanged end keeps its day unless the start moves, because a timer can run for more than 24 hours. */
function computeEndDayOffset(
  { startTime, endTime }: EntryClockTimes,
  startAt: Timestamp | null,
  original: EntryTimes | null,
): number {
  if (original?.endAt) {
    const originalTimes = toEntryClockTimes(original);
    const hasNewStart =
      startTime !== '' && startTime !== originalTimes.startTime;
    if (!hasNewStart && endTime === originalTimes.endTime) {
      return countDaysBetween(original.date, getDatePart(original.endAt));
    }
  }
  const originalEndAt = original?.endAt ?? null;
  const hasOtherZone = [startAt, originalEndAt].some(
    timestamp => timestamp !== null && !matchesCurrentZone(timestamp),
  );
  if (startAt && endTime && hasOtherZone) {
    return computeTravelDayOffset(startAt, endTime, originalEndAt);
  }
  return endsOnNextDay(startTime, endTime) ? 1 : 0;
}

function resolveOptionalTime(
  date: LocalDate,
  time: ClockTime,
  original: Timestamp | null = null,
): Timestamp | null {
  return time ? resolveTimestamp(joinDateAndTime(date, time), original) : null;
}

/** A time that still matches `original` keeps its timestamp. */
export function resolveEntryTimes(
  clockTimes: EntryClockTimes,
  original: EntryTimes | null,
): EntryTimes {
  const { date, startTime, endTime } = clockTimes;
  const startAt = resolveOptionalTime(date, startTime, original?.startAt);
  const endDate = addDaysToDate(
    date,
    computeEndDayOffset(clockTimes, startAt, original),
  );
  return {
    date,
    startAt,
    endAt: resolveOptionalTime(endDate, endTime, original?.endAt),
  };
}
