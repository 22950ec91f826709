import { z } from 'zod';
import {
  type CollectionPeriod,
  collectionPeriodSchema,
} from '../entities/collectionPeriod';
import { clockTimeSchema, localDateSchema } from '../entities/valueSchemas';
import { exceedsFutureLimit, resolveTimestamp } from '../time/timestamp';
import { joinDateAndTime } from '../time/wallClock';

const fieldsSchema = z.object({
  durationHours: collectionPeriodSchema.shape.durationHours,
  date: localDateSchema,
  time: clockTimeSchema,
});

type CollectionFormInput = z.input<typeof fieldsSchema>;

export function applyCollectionFields(
  period: CollectionPeriod,
  { durationHours, date, time }: CollectionFormInput,
): CollectionPeriod {
  const startAt = resolveTimestamp(joinDateAndTime(date, time), period.startAt);
  return { id: period.id, durationHours, startAt };
}

export function createCollectionFormSchema(
  period: CollectionPeriod,
  getCurrentTime: () => Date,
): z.ZodType<CollectionPeriod, CollectionFormInput> {
  return fieldsSchema
    .transform(fields => applyCollectionFields(period, fields))
    .refine(({ startAt }) => !exceedsFutureLimit(startAt, getCurrentTime()), {
      path: ['time'],
      error: 'validation.futureTime',
    });
}
