import { millisecondsInDay } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';

/** A calendar day, as `2027-02-10`. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the current zone. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T00:00:00`);
}

/** Date arithmetic uses UTC, where every day has 24 hours and no slow zone lookup is needed. */
function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  const epochMs = (toEpochDay(date) + dayCount) * millisecondsInDay;
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseLocalDate(date).getDay();
}

export function haveSameYear(left: LocalDate, right: LocalDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

export function countRangeDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function createRangeEndingOn(
  to: LocalDate,
  dayCount: number,
): DateRange {
  return { from: addDaysToDate(to, 1 - dayCount), to };
}

/** A range with no practical end, for queries. Do not pass it to `listDates`. */
export function createRangeFrom(from: LocalDate): DateRange {
  return { from, to: '9999-12-31' };
}

/** Returns the dates in ascending order, and none for a reversed range. */
export function listDates({ from, to }: DateRange): LocalDate[] {
  if (from > to) {
    return [];
  }
  return eachDayOfInterval({
    start: parseLocalDate(from),
    end: parseLocalDate(to),
  }).map(toLocalDate);
}
