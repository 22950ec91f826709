import { z } from 'zod';
import { parseDecimalNumber, parseWholeNumber } from './numberParsing';

/**
 * Parses the text of a form field, then applies the entity's own schema to the
 * value. Empty text becomes null, so the field is optional exactly when that
 * schema is nullable. Error messages are translation keys.
 */
type FormField<Value> = z.ZodType<Value, string>;

function createField<Value>(
  valueSchema: z.ZodType<Value>,
  parseText: (text: string) => string | number | null,
  parseErrorKey: string,
): FormField<Value> {
  return z
    .string()
    .trim()
    .transform((text, context): unknown => {
      if (text === '') {
        if (!valueSchema.safeParse(null).success) {
          context.addIssue('validation.required');
        }
        return null;
      }
      const value = parseText(text);
      if (value === null) {
        context.addIssue(parseErrorKey);
      }
      return value;
    })
    .pipe(valueSchema);
}

export function createTextField<Value extends string | null>(
  valueSchema: z.ZodType<Value>,
): FormField<Value> {
  return createField(valueSchema, text => text, 'validation.required');
}

export function createWholeNumberField<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): FormField<Value> {
  return createField(valueSchema, parseWholeNumber, 'validation.wholeNumber');
}

export function createDecimalField<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): FormField<Value> {
  return createField(
    valueSchema,
    parseDecimalNumber,
    'validation.decimalNumber',
  );
}
