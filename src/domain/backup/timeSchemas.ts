import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { timestampSchema } from '../entities/valueSchemas';
import { type Timestamp, toTimestamp } from '../time/timestamp';
import { toWallClockTime, type WallClockTime } from '../time/wallClock';

const CLOCK_TIME_LENGTH = '20:00'.length;
const WALL_CLOCK_TIME_LENGTH = '2027-02-01T20:00'.length;
const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** Rewrites a space before the time as `T`, and an offset such as `+0100` as `+01:00`. */
function normalizeDateTime(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** ISO 8601, with optional seconds and an optional offset. */
const dateTimeSchema = z
  .string()
  .transform(normalizeDateTime)
  .pipe(
    z.union([
      z.iso.datetime({ local: true, offset: true }),
      z.iso.datetime({ local: true, offset: true, precision: -1 }),
    ]),
  );

/** Adds the seconds, or the offset of the current zone, that `dateTime` lacks. */
function completeTimestamp(dateTime: string): Timestamp {
  const offset = OFFSET_PATTERN.exec(dateTime)?.[0];
  if (!offset) {
    return toTimestamp(parseISO(dateTime));
  }
  const localTime = dateTime.slice(0, -offset.length);
  const hasSeconds = localTime.length > WALL_CLOCK_TIME_LENGTH;
  return hasSeconds ? dateTime : `${localTime}:00${offset}`;
}

/** A time with an offset is already the user's wall-clock time. A UTC time is not. */
function convertEventTime(dateTime: string): WallClockTime {
  return dateTime.endsWith('Z')
    ? toWallClockTime(new Date(dateTime))
    : dateTime.slice(0, WALL_CLOCK_TIME_LENGTH);
}

export const backupTimestampSchema = z.union([
  timestampSchema,
  dateTimeSchema.transform(completeTimestamp),
]);

export const backupEventTimeSchema = dateTimeSchema.transform(convertEventTime);

export const backupClockTimeSchema = z.iso
  .time()
  .transform(time => time.slice(0, CLOCK_TIME_LENGTH));
