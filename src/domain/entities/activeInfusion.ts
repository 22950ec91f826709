import { z } from 'zod';
import { nutritionEntrySchema } from './nutritionEntry';
import { makeOptional, timestampSchema } from './valueSchemas';

export const activeInfusionSchema = nutritionEntrySchema
  .pick({
    id: true,
    type: true,
    prescriptionId: true,
    product: true,
    prescribedMl: true,
    prescribedKcal: true,
  })
  .extend({
    startAt: timestampSchema,
    expectedDurationMin: makeOptional(z.int().positive()),
  });

export type ActiveInfusion = z.infer<typeof activeInfusionSchema>;
