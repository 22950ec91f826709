import { addMinutes } from 'date-fns/addMinutes';
import { formatISO } from 'date-fns/formatISO';
import {
  parseWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from './wallClock';

/** ISO 8601 with the offset where it was recorded, as `2027-02-10T14:30:00+01:00`. */
export type Timestamp = string;

const FUTURE_TOLERANCE_MINUTES = 5;
const LOCAL_PART_PATTERN = /^[^T]+T[\d:.]+/;

export function toTimestamp(instant: Date): Timestamp {
  return formatISO(instant);
}

/** Orders by instant, earliest first. */
export function compareTimestamps(left: Timestamp, right: Timestamp): number {
  return Date.parse(left) - Date.parse(right);
}

export function exceedsFutureLimit(timestamp: Timestamp, now: Date): boolean {
  return new Date(timestamp) > addMinutes(now, FUTURE_TOLERANCE_MINUTES);
}

export function matchesCurrentZone(timestamp: Timestamp): boolean {
  return timestamp.startsWith(toWallClockTime(new Date(timestamp)));
}

/**
 * Returns the timestamp for the date and time shown in a form that opened with
 * `original`. An unchanged value keeps `original`. A changed value keeps its
 * offset if it was recorded in another zone or if that offset still applies,
 * which disambiguates the hour repeated by daylight saving.
 */
export function resolveTimestamp(
  dateTime: WallClockTime,
  original: Timestamp | null,
): Timestamp {
  if (original?.startsWith(dateTime)) {
    return original;
  }
  if (original !== null) {
    const withOriginalOffset = original.replace(
      LOCAL_PART_PATTERN,
      `${dateTime}:00`,
    );
    if (
      !matchesCurrentZone(original) ||
      matchesCurrentZone(withOriginalOffset)
    ) {
      return withOriginalOffset;
    }
  }
  return toTimestamp(parseWallClockTime(dateTime));
}
