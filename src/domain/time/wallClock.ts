import { lightFormat } from 'date-fns/lightFormat';
import { type LocalDate, toLocalDate } from './localDate';

/** A time of day, as `20:00`. */
export type ClockTime = string;

/** A date and time without a zone, as `2027-02-01T20:00`. */
export type WallClockTime = string;

export function toClockTime(instant: Date): ClockTime {
  return lightFormat(instant, 'HH:mm');
}

export function joinDateAndTime(
  date: LocalDate,
  time: ClockTime,
): WallClockTime {
  return `${date}T${time}`;
}

export function toWallClockTime(instant: Date): WallClockTime {
  return joinDateAndTime(toLocalDate(instant), toClockTime(instant));
}

/**
 * Resolves `dateTime` in the current zone. A time skipped by daylight saving
 * moves forward, and a repeated time resolves to its first instant.
 */
export function parseWallClockTime(dateTime: WallClockTime): Date {
  return new Date(`${dateTime}:00`);
}

/** Returns the date as written in a wall-clock time or a timestamp. */
export function getDatePart(dateTime: string): LocalDate {
  return dateTime.slice(0, 10);
}

/** Returns the time as written in a wall-clock time or a timestamp. */
export function getTimePart(dateTime: string): ClockTime {
  return dateTime.slice(11, 16);
}
