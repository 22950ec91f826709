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

/** Reports an error on the `time` field when the timestamp at `key` exceeds the future limit. */
export function createFutureLimitCheck<Key extends string>(
  key: Key,
  getCurrentTime: () => Date,
): z.core.$ZodCheck<Record<NoInfer<Key>, Timestamp>> {
  return z.refine(
    record => !exceedsFutureLimit(record[key], getCurrentTime()),
    { path: ['time'], error: 'validation.futureTime' },
  );
}
