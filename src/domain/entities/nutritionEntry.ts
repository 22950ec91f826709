import { z } from 'zod';
import { NUTRITION_TYPES } from './category';
import {
  idSchema,
  kcalSchema,
  localDateSchema,
  longTextSchema,
  makeOptional,
  shortTextSchema,
  timestampSchema,
  volumeMlSchema,
} from './valueSchemas';

export const nutritionEntrySchema = z.object({
  id: idSchema,
  type: z.enum(NUTRITION_TYPES),
  /** The start date, also for an infusion that crosses midnight. */
  date: localDateSchema,
  /** Kept after the prescription is deleted, because entries that share it count it once. */
  prescriptionId: makeOptional(idSchema),
  product: shortTextSchema,
  prescribedMl: volumeMlSchema,
  prescribedKcal: makeOptional(kcalSchema),
  /** 0 means skipped. */
  givenMl: volumeMlSchema,
  kcal: makeOptional(kcalSchema),
  startAt: makeOptional(timestampSchema),
  endAt: makeOptional(timestampSchema),
  rateMlH: makeOptional(z.number('validation.rateRange').min(0).max(5000)),
  notes: makeOptional(longTextSchema),
});

export type NutritionEntry = z.infer<typeof nutritionEntrySchema>;
