import { z } from 'zod';
import { clockTimeSchema, localDateSchema } from '../entities/valueSchemas';
import {
  exceedsFutureLimit,
  resolveTimestamp,
  type Timestamp,
} from '../time/timestamp';
import { getDatePart, getTimePart, joinDateAndTime } from '../time/wallClock';

export const dateTimeFieldsSchema = z.object({
  date: localDateSchema,
  time: clockTimeSchema,
});

/** A timestamp as a form holds it. */
export type DateTimeFields = z.infer<typeof dateTimeFieldsSchema>;

export function toDateTimeFields(timestamp: Timestamp): DateTimeFields {
  return { date: getDatePart(timestamp), time: getTimePart(timestamp) };
}

/** `original` is the timestamp that the form opened with. */
export function resolveDateTimeFields(
  { date, time }: DateTimeFields,
  original: Timestamp,
): Timestamp {
  return resolveTimestamp(joinDateAndTime(date, time), original);
}

/** An unchanged timestamp is never refused, even if the phone's clock has since been set back. */
export function isChangedToFuture(
  timestamp: Timestamp,
  original: Timestamp | null,
  now: Date,
): boolean {
  return timestamp !== original && exceedsFutureLimit(timestamp, now);
}

/** Reports an error on the `time` field when the timestamp at `key` is changed from `original` to the future. */
export function createFutureLimitCheck<Key extends string>(
  key: Key,
  getCurrentTime: () => Date,
  original: Timestamp,
): z.core.$ZodCheck<Record<NoInfer<Key>, Timestamp>> {
  return z.refine(
    record => !isChangedToFuture(record[key], original, getCurrentTime()),
    { path: ['time'], error: 'validation.futureTime' },
  );
}
