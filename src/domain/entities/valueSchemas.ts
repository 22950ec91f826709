import { z } from 'zod';

export const MAX_VOLUME_ML = 5000;
const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 5000;

/** An absent value is null, in memory and in the database. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const shortTextSchema = z
  .string()
  .max(MAX_NAME_LENGTH, 'validation.shortTextLength');
export const longTextSchema = z
  .string()
  .max(MAX_NOTES_LENGTH, 'validation.longTextLength');

export const localDateSchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso.datetime({ offset: true });
export const wallClockTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .length('2027-02-01T20:00'.length);

/** 0 is Sunday. */
export const weekdaysSchema = z.array(z.int().min(0).max(6));

export const volumeMlSchema = z
  .int('validation.volumeRange')
  .min(0)
  .max(MAX_VOLUME_ML);
export const kcalSchema = z.int('validation.kcalRange').min(0).max(10_000);

/** Minutes before the time that the reminder is for, up to 30 days. */
export const reminderOffsetSchema = z
  .int('validation.reminderOffsetRange')
  .min(0)
  .max(43_200);

export const nappyWeightSchema = z
  .int('validation.nappyWeightRange')
  .min(0)
  .max(MAX_VOLUME_ML);
