import { millisecondsInDay } from 'date-fns/constants';
import {
  parseWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from './wallClock';

/** The conversions of `wallClock.ts`, for one time zone. */
export type ZoneConverter = {
  toWallClockTime(instant: Date): WallClockTime;
  parseWallClockTime(dateTime: WallClockTime): Date;
};

/** Converts in the zone of `Date`, which Hermes reads only once. */
export const launchZoneConverter: ZoneConverter = {
  toWallClockTime,
  parseWallClockTime,
};

/** Converts in the IANA zone `timeZone`. On Hermes, each conversion calls the platform's slow formatter. */
export function createZoneConverter(timeZone: string): ZoneConverter {
  const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

  function formatInZone(instant: Date | number): WallClockTime {
    // The text has the form `02/10/2027, 14:30`.
    const [month, day, year, hour, minute] = dateTimeFormat
      .format(instant)
      .split(/\D+/);
    return `${year}-${month}-${day}T${hour}:${minute}`;
  }

  function computeUtcOffsetMs(epochMs: number): number {
    return Date.parse(`${formatInZone(epochMs)}:00Z`) - epochMs;
  }

  function parseInZone(dateTime: WallClockTime): Date {
    const utcMs = Date.parse(`${dateTime}:00Z`);
    // The two candidates differ only near a change of daylight saving.
    const withOldOffset = utcMs - computeUtcOffsetMs(utcMs - millisecondsInDay);
    const withNewOffset = utcMs - computeUtcOffsetMs(utcMs + millisecondsInDay);
    const match = [withOldOffset, withNewOffset].find(
      epochMs => formatInZone(epochMs) === dateTime,
    );
    return new Date(match ?? withOldOffset);
  }

  return { toWallClockTime: formatInZone, parseWallClockTime: parseInZone };
}
