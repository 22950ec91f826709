import { z } from 'zod';
import {
  type CollectionPeriod,
  collectionPeriodSchema,
} from '../entities/collectionPeriod';
import {
  createFutureLimitCheck,
  dateTimeFieldsSchema,
  resolveDateTimeFields,
} from '../form/dateTimeFields';

const fieldsSchema = dateTimeFieldsSchema.extend({
  durationHours: collectionPeriodSchema.shape.durationHours,
});

type CollectionFormInput = z.input<typeof fieldsSchema>;

export function applyCollectionFields(
  period: CollectionPeriod,
  { durationHours, ...start }: CollectionFormInput,
): CollectionPeriod {
  const startAt = resolveDateTimeFields(start, period.startAt);
  return { id: period.id, durationHours, startAt };
}

export function createCollectionFormSchema(
  period: CollectionPeriod,
  getCurrentTime: () => Date,
): z.ZodType<CollectionPeriod, CollectionFormInput> {
  return fieldsSchema
    .transform(fields => applyCollectionFields(period, fields))
    .check(createFutureLimitCheck('startAt', getCurrentTime, period.startAt));
}
