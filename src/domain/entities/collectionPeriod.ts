import { z } from 'zod';
import { idSchema, timestampSchema } from './valueSchemas';

export const COLLECTION_DURATIONS_HOURS = [24, 48] as const;

export const collectionPeriodSchema = z.object({
  id: idSchema,
  startAt: timestampSchema,
  durationHours: z.literal(COLLECTION_DURATIONS_HOURS),
});

export type CollectionPeriod = z.infer<typeof collectionPeriodSchema>;
