import { z } from 'zod';
import { CATEGORIES } from './category';
import {
  idSchema,
  localDateSchema,
  longTextSchema,
  makeOptional,
  nappyWeightSchema,
  shortTextSchema,
  timestampSchema,
} from './valueSchemas';

export const weightKgSchema = z
  .number('validation.weightRange')
  .min(0.2)
  .max(400);

const dailyTargetSchema = z.int('validation.targetRange').min(0).max(20_000);

// These limits keep the emergency card on one page.
const cardTextSchema = z.string().max(400, 'care.emergency.textLength');
const cardInstructionsSchema = z
  .string()
  .max(1500, 'care.emergency.instructionsLength');

export const profileSchema = z.object({
  id: idSchema,
  alias: shortTextSchema,
  birthDate: makeOptional(localDateSchema),
  weightKg: makeOptional(weightKgSchema),
  heightCm: makeOptional(z.number('validation.heightRange').min(20).max(260)),
  diagnosis: makeOptional(longTextSchema),
  doctorName: makeOptional(shortTextSchema),
  doctorNotes: makeOptional(longTextSchema),
  usesPN: z.boolean(),
  usesEN: z.boolean(),
  enabledCategories: z.array(z.enum(CATEGORIES)),
  createdAt: timestampSchema,
  nappyDryWeightG: makeOptional(nappyWeightSchema),

  minUrineMl: makeOptional(dailyTargetSchema),
  maxStoolMl: makeOptional(dailyTargetSchema),
  /** Limits drinks other than rehydration solution. */
  maxOtherDrinksMl: makeOptional(dailyTargetSchema),

  bowelAnatomy: makeOptional(cardTextSchema),
  lineAndTube: makeOptional(cardTextSchema),
  allergies: makeOptional(cardTextSchema),
  teamPhone: makeOptional(shortTextSchema),
  teamInstructions: makeOptional(cardInstructionsSchema),
});

export type Profile = z.infer<typeof profileSchema>;
