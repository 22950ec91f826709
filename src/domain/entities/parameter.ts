import { z } from 'zod';
import {
  idSchema,
  makeOptional,
  shortTextSchema,
  timestampSchema,
} from './valueSchemas';

export const PARAMETER_PRESET_KEYS = [
  'weight',
  'temperature',
  'bloodGlucose',
  'heartRate',
] as const;
export type ParameterPresetKey = (typeof PARAMETER_PRESET_KEYS)[number];

const measurementSchema = z
  .number('validation.measurementRange')
  .min(-1_000_000)
  .max(1_000_000);

export const parameterSchema = z.object({
  id: idSchema,
  name: shortTextSchema,
  unit: shortTextSchema,
  low: makeOptional(measurementSchema),
  high: makeOptional(measurementSchema),
  archived: z.boolean(),
  presetKey: makeOptional(z.enum(PARAMETER_PRESET_KEYS)),
});

export type Parameter = z.infer<typeof parameterSchema>;

export const parameterValueSchema = z.object({
  id: idSchema,
  parameterId: idSchema,
  at: timestampSchema,
  value: measurementSchema,
});

export type ParameterValue = z.infer<typeof parameterValueSchema>;
