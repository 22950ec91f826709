import { daysInWeek } from 'date-fns/constants';
import type { AgendaEvent } from '../entities/event';
import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type WallClockTime,
} from '../time/wallClock';

export type Recurrence = Pick<
  AgendaEvent,
  'at' | 'repeat' | 'repeatIntervalDays' | 'repeatWeekdays' | 'endDate'
>;

export function getIntervalDays(recurrence: Recurrence): number {
  return recurrence.repeatIntervalDays ?? 1;
}

export function getRepeatWeekdays(recurrence: Recurrence): number[] {
  return recurrence.repeatWeekdays ?? [getWeekday(getDatePart(recurrence.at))];
}

/** The number of days after which a series repeats its pattern. */
function getPeriodDays(series: Recurrence): number {
  return series.repeat === 'weekly' ? daysInWeek : getIntervalDays(series);
}

/** Uses modular arithmetic, so the cost does not depend on the age of the series. */
function countDaysToNextMatch(series: Recurrence, date: LocalDate): number {
  const periodDays = getPeriodDays(series);
  if (series.repeat === 'weekly') {
    const dayCounts = getRepeatWeekdays(series).map(
      weekday => (weekday - getWeekday(date) + periodDays) % periodDays,
    );
    return Math.min(...dayCounts);
  }
  const elapsedDays = countDaysBetween(getDatePart(series.at), date);
  return (periodDays - (elapsedDays % periodDays)) % periodDays;
}

/** Returns the first occurrence on or after `fromDate`. */
export function findNextOccurrenceTime(
  recurrence: Recurrence,
  fromDate: LocalDate,
): WallClockTime | null {
  const { at, repeat, endDate } = recurrence;
  const startDate = getDatePart(at);
  if (repeat === 'none') {
    return startDate >= fromDate ? at : null;
  }
  const earliestDate = fromDate > startDate ? fromDate : startDate;
  const date = addDaysToDate(
    earliestDate,
    countDaysToNextMatch(recurrence, earliestDate),
  );
  return endDate === null || date <= endDate
    ? joinDateAndTime(date, getTimePart(at))
    : null;
}

/** Yields the occurrences on or after `fromDate`. It is infinite for a series without an end date. */
export function* generateOccurrenceTimes(
  recurrence: Recurrence,
  fromDate: LocalDate,
): Generator<WallClockTime, void> {
  let at = findNextOccurrenceTime(recurrence, fromDate);
  while (at !== null) {
    yield at;
    // Any occurrence can anchor the rest of its series, which keeps the dates involved close together.
    at = findNextOccurrenceTime(
      { ...recurrence, at },
      addDaysToDate(getDatePart(at), 1),
    );
  }
}

export function listOccurrenceTimes(
  recurrence: Recurrence,
  range: DateRange,
): WallClockTime[] {
  const times: WallClockTime[] = [];
  for (const at of generateOccurrenceTimes(recurrence, range.from)) {
    if (getDatePart(at) > range.to) {
      break;
    }
    times.push(at);
  }
  return times;
}

export function hasOccurrenceAt(
  recurrence: Recurrence,
  at: WallClockTime,
): boolean {
  return findNextOccurrenceTime(recurrence, getDatePart(at)) === at;
}

/** `occurrenceAt` must be an occurrence of `recurrence`. */
export function findPreviousOccurrenceTime(
  recurrence: Recurrence,
  occurrenceAt: WallClockTime,
): WallClockTime | null {
  const date = getDatePart(occurrenceAt);
  const previousPeriod = {
    from: addDaysToDate(date, -getPeriodDays(recurrence)),
    to: addDaysToDate(date, -1),
  };
  return listOccurrenceTimes(recurrence, previousPeriod).at(-1) ?? null;
}
