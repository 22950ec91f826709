import { z } from 'zod';
import {
  computeQolScore,
  qolRatingsSchema,
  type QolRatings,
} from '../entities/qolEntry';
import { localDateSchema, longTextSchema } from '../entities/valueSchemas';
import { createTextField } from '../form/formFields';
import type { LocalDate } from '../time/localDate';

export type QolFormValues = QolRatings & { date: LocalDate; notes: string };
export type QolFormOutput = QolRatings & {
  date: LocalDate;
  notes: string | null;
};

/** `storedDate` is null for a new entry. After travel west, it can be later than `today`. */
export function createQolFormSchema(
  today: LocalDate,
  storedDate: LocalDate | null,
): z.ZodType<QolFormOutput, QolFormValues> {
  return qolRatingsSchema.extend({
    date: localDateSchema.refine(
      date => date <= today || date === storedDate,
      'validation.futureDate',
    ),
    notes: createTextField(longTextSchema.nullable()),
  });
}

/** Returns null until every dimension has a rating. */
export function computeDraftScore(ratings: Partial<QolRatings>): number | null {
  const { data } = qolRatingsSchema.safeParse(ratings);
  return data ? computeQolScore(data) : null;
}
