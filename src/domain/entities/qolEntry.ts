import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  longTextSchema,
  makeOptional,
} from './valueSchemas';

export const QOL_DIMENSIONS = [
  'fatigue',
  'pain',
  'sleep',
  'mood',
  'social',
] as const;
export type QolDimension = (typeof QOL_DIMENSIONS)[number];
export type QolRatings = Record<QolDimension, number>;

/** Returns 0 to 100. Fatigue and pain are reverse-scored, because 5 is their worst rating. */
export function computeQolScore({
  fatigue,
  pain,
  sleep,
  mood,
  social,
}: QolRatings): number {
  const ratingSum =
    reverseRating(fatigue) + reverseRating(pain) + sleep + mood + social;
  return ((ratingSum - 5) * 100) / 20;
}

function reverseRating(rating: number): number {
  return 6 - rating;
}

const qolRatingSchema = z.int('validation.rating').min(1).max(5);

export const qolRatingsSchema = z.object({
  fatigue: qolRatingSchema,
  pain: qolRatingSchema,
  sleep: qolRatingSchema,
  mood: qolRatingSchema,
  social: qolRatingSchema,
});

export const qolEntrySchema = z
  .object({
    id: idSchema,
    date: localDateSchema,
    ...qolRatingsSchema.shape,
    notes: makeOptional(longTextSchema),
  })
  .transform(entry => ({ ...entry, score: computeQolScore(entry) }));

export type QolEntry = z.infer<typeof qolEntrySchema>;
