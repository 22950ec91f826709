import type { NutritionEntry } from '../entities/nutritionEntry';
import {
  addDaysToDate,
  countDaysBetween,
  type LocalDate,
} from '../time/localDate';
import { resolveTimestamp, type Timestamp } from '../time/timestamp';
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

/** Unchanged times keep their day offset, because a timer can run for more than 24 hours. */
function computeEndDayOffset(
  { startTime, endTime }: EntryClockTimes,
  original: EntryTimes | null,
): number {
  if (original?.endAt) {
    const originalTimes = toEntryClockTimes(original);
    if (
      originalTimes.startTime === startTime &&
      originalTimes.endTime === endTime
    ) {
      return countDaysBetween(original.date, getDatePart(original.endAt));
    }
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
  const endDate = addDaysToDate(
    date,
    computeEndDayOffset(clockTimes, original),
  );
  return {
    date,
    startAt: resolveOptionalTime(date, startTime, original?.startAt),
    endAt: resolveOptionalTime(endDate, endTime, original?.endAt),
  };
}
