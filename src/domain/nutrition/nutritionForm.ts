import { z } from 'zod';
import {
  type NutritionEntry,
  nutritionEntrySchema,
} from '../entities/nutritionEntry';
import { isChangedToFuture } from '../form/dateTimeFields';
import {
  createDecimalField,
  createTextField,
  createWholeNumberField,
} from '../form/formFields';
import { type LocalDate, toLocalDate } from '../time/localDate';
import { compareTimestamps } from '../time/timestamp';
import type { EntryDraft } from './entryDrafts';
import { resolveEntryTimes } from './entryTimes';
import { scaleEnergy } from './prescribedValues';

const { shape } = nutritionEntrySchema;

const fieldsSchema = z.object({
  product: createTextField(shape.product.nullable()),
  prescribedMl: createWholeNumberField(shape.prescribedMl),
  givenMl: createWholeNumberField(shape.givenMl),
  date: shape.date,
  startTime: z.string(),
  endTime: z.string(),
  kcal: createWholeNumberField(shape.kcal),
  rateMlH: createDecimalField(shape.rateMlH),
  notes: createTextField(shape.notes),
});

export type NutritionFormInput = z.input<typeof fieldsSchema>;

type SchemaOptions = {
  draft: EntryDraft;
  /** Null for a new entry. */
  storedDate: LocalDate | null;
  /** Stored when the product is left empty. */
  defaultProduct: string;
  getCurrentTime(): Date;
};

function scalePrescribedEnergy(
  { prescribedMl, prescribedKcal }: EntryDraft,
  volumeMl: number | null,
): number | null {
  if (volumeMl === prescribedMl) {
    return prescribedKcal;
  }
  return scaleEnergy(
    { volumeMl: prescribedMl, kcal: prescribedKcal },
    volumeMl,
  );
}

/** Scales the prescribed energy, unless `draft` was saved with an energy of its own. */
export function computeGivenEnergy(
  draft: EntryDraft,
  givenMl: number | null,
): number | null {
  if (givenMl === draft.givenMl) {
    return draft.kcal;
  }
  const hasOwnEnergy =
    !!draft.givenMl &&
    draft.kcal !== scalePrescribedEnergy(draft, draft.givenMl);
  return hasOwnEnergy
    ? scaleEnergy({ volumeMl: draft.givenMl, kcal: draft.kcal }, givenMl)
    : scalePrescribedEnergy(draft, givenMl);
}

/** A bag that becomes skipped loses its times, energy and rate. */
export function isNewlySkipped(
  draft: EntryDraft,
  givenMl: number | null,
): boolean {
  return givenMl === 0 && draft.givenMl !== 0;
}

function clearInfusionDetails(entry: NutritionEntry): NutritionEntry {
  const kcal = entry.kcal === null ? null : 0;
  return { ...entry, kcal, startAt: null, endAt: null, rateMlH: null };
}

/** Parses the form's fields into the entry to save. */
export function createNutritionFormSchema({
  draft,
  storedDate,
  defaultProduct,
  getCurrentTime,
}: SchemaOptions): z.ZodType<NutritionEntry, NutritionFormInput> {
  return fieldsSchema
    .transform(({ date, startTime, endTime, product, ...fields }) => {
      const entry = {
        ...draft,
        ...fields,
        ...resolveEntryTimes({ date, startTime, endTime }, draft),
        product: product ?? defaultProduct,
        prescribedKcal: scalePrescribedEnergy(draft, fields.prescribedMl),
      };
      return isNewlySkipped(draft, entry.givenMl)
        ? clearInfusionDetails(entry)
        : entry;
    })
    .superRefine(({ date, startAt, endAt }, context) => {
      const now = getCurrentTime();
      const addError = (
        name: keyof NutritionFormInput,
        message: string,
      ): void => context.addIssue({ code: 'custom', path: [name], message });

      // After travel west, a stored entry or a past `startAt` can have tomorrow's date.
      if (!startAt && date !== storedDate && date > toLocalDate(now)) {
        addError('date', 'validation.futureDate');
      }
      if (startAt && isChangedToFuture(startAt, draft.startAt, now)) {
        addError('startTime', 'validation.futureTime');
      }
      if (endAt && isChangedToFuture(endAt, draft.endAt, now)) {
        addError('endTime', 'validation.futureTime');
      }
      if (startAt && endAt && compareTimestamps(startAt, endAt) > 0) {
        addError('endTime', 'validation.endBeforeStart');
      }
    });
}
