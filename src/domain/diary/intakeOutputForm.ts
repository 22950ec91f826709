import { z } from 'zod';
import type { IntakeOutputKind } from '../entities/category';
import {
  type IntakeOutput,
  intakeOutputSchema,
  NAPPY_CONTENTS,
  type NappyContent,
} from '../entities/intakeOutput';
import {
  longTextSchema,
  nappyWeightSchema,
  volumeMlSchema,
} from '../entities/valueSchemas';
import {
  createFutureLimitCheck,
  dateTimeFieldsSchema,
  resolveDateTimeFields,
} from '../form/dateTimeFields';
import { createTextField, createWholeNumberField } from '../form/formFields';
import type { Timestamp } from '../time/timestamp';

/** Holds the fields of every kind, so that switching `kind` loses nothing typed. */
export type IntakeOutputFormValues = {
  kind: IntakeOutputKind;
  volumeMl: string;
  drinkType: string | null;
  bristol: number | null;
  nappyContent: NappyContent | null;
  nappyWeightG: string;
  nappyDryWeightG: string;
  date: string;
  time: string;
  notes: string;
};

type NappyWeights = Pick<IntakeOutput, 'nappyWeightG' | 'nappyDryWeightG'>;

type SchemaOptions = {
  id: string;
  /** The entry's timestamp, or for a new entry the time at which the form opened. */
  initialAt: Timestamp;
  getCurrentTime(): Date;
};

/** 1 g counts as 1 mL. Returns null unless both weights are known. */
export function computeNappyVolume({
  nappyWeightG,
  nappyDryWeightG,
}: NappyWeights): number | null {
  return nappyWeightG === null || nappyDryWeightG === null
    ? null
    : nappyWeightG - nappyDryWeightG;
}

const commonSchema = dateTimeFieldsSchema.extend({
  notes: createTextField(longTextSchema.nullable()),
});
const requiredVolumeField = createWholeNumberField(volumeMlSchema);
const optionalVolumeField = createWholeNumberField(volumeMlSchema.nullable());
const nappyWeightField = createWholeNumberField(nappyWeightSchema.nullable());

const nappySchema = commonSchema
  .extend({
    kind: z.literal('nappy'),
    nappyContent: z.enum(NAPPY_CONTENTS, 'diary.errors.nappyContent'),
    nappyWeightG: nappyWeightField,
    nappyDryWeightG: nappyWeightField,
  })
  .refine(
    nappy => nappy.nappyWeightG === null || nappy.nappyDryWeightG !== null,
    { path: ['nappyDryWeightG'], error: 'diary.errors.dryWeightRequired' },
  )
  .refine(nappy => (computeNappyVolume(nappy) ?? 0) >= 0, {
    path: ['nappyWeightG'],
    error: 'diary.errors.lighterThanDry',
  })
  .transform(nappy => ({ ...nappy, volumeMl: computeNappyVolume(nappy) }));

/** Parses the fields of the selected kind, and drops the hidden ones. */
const fieldsSchema = z.discriminatedUnion('kind', [
  commonSchema.extend({
    kind: z.literal('drink'),
    volumeMl: requiredVolumeField,
    drinkType: intakeOutputSchema.shape.drinkType,
  }),
  commonSchema.extend({
    kind: z.literal('urine'),
    volumeMl: requiredVolumeField,
  }),
  commonSchema.extend({
    kind: z.literal('stool'),
    volumeMl: optionalVolumeField,
    bristol: intakeOutputSchema.shape.bristol,
  }),
  commonSchema.extend({
    kind: z.literal('vomit'),
    volumeMl: optionalVolumeField,
  }),
  nappySchema,
]);

export function createIntakeOutputFormSchema({
  id,
  initialAt,
  getCurrentTime,
}: SchemaOptions): z.ZodType<IntakeOutput, IntakeOutputFormValues> {
  return z
    .custom<IntakeOutputFormValues>()
    .transform((values): unknown => values)
    .pipe(fieldsSchema)
    .transform(({ date, time, ...fields }) => {
      const at = resolveDateTimeFields({ date, time }, initialAt);
      return intakeOutputSchema.parse({ ...fields, id, at });
    })
    .check(createFutureLimitCheck('at', getCurrentTime, initialAt));
}
