import { z } from 'zod';
import { INTAKE_OUTPUT_KINDS } from './category';
import {
  idSchema,
  longTextSchema,
  makeOptional,
  nappyWeightSchema,
  shortTextSchema,
  timestampSchema,
  volumeMlSchema,
} from './valueSchemas';

export const DRINK_TYPES = [
  'water',
  'rehydration',
  'tea',
  'coffee',
  'milk',
  'juice',
  'soup',
  'softDrink',
  'supplement',
  'tubeFlush',
  'other',
] as const;
export type DrinkType = (typeof DRINK_TYPES)[number];

export const NAPPY_CONTENTS = ['wet', 'stool', 'mixed'] as const;
export type NappyContent = (typeof NAPPY_CONTENTS)[number];

export const intakeOutputSchema = z.object({
  id: idSchema,
  kind: z.enum(INTAKE_OUTPUT_KINDS),
  at: timestampSchema,
  /** For a weighed nappy, `nappyWeightG` minus `nappyDryWeightG`. */
  volumeMl: makeOptional(volumeMlSchema),
  /** One of `DRINK_TYPES`, or free text from a backup. */
  drinkType: makeOptional(shortTextSchema),
  bristol: makeOptional(z.int().min(1).max(7)),
  nappyContent: makeOptional(z.enum(NAPPY_CONTENTS)),
  nappyWeightG: makeOptional(nappyWeightSchema),
  nappyDryWeightG: makeOptional(nappyWeightSchema),
  notes: makeOptional(longTextSchema),
});

export type IntakeOutput = z.infer<typeof intakeOutputSchema>;

export function isKnownDrinkType(drinkType: string): drinkType is DrinkType {
  return DRINK_TYPES.some(knownType => knownType === drinkType);
}
