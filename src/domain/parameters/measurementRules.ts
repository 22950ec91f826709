import type { Parameter } from '../entities/parameter';
import { weightKgSchema } from '../entities/profile';
import { findTemperatureError } from './temperature';

/** Checks a value or a bound. Returns a translation key, or null when it is valid. */
export function findMeasurementError(
  value: number,
  { presetKey, unit }: Pick<Parameter, 'presetKey' | 'unit'>,
): string | null {
  switch (presetKey) {
    case 'weight':
      return weightKgSchema.safeParse(value).success
        ? null
        : 'validation.weightRange';
    case 'temperature':
      return findTemperatureError(value, unit);
    case 'bloodGlucose':
    case 'heartRate':
      return value > 0 ? null : 'parameters.errors.positive';
    case null:
      return null;
  }
}

/** Weight is kept to 10 g. */
export function roundMeasurement(
  value: number,
  { presetKey }: Pick<Parameter, 'presetKey'>,
): number {
  return presetKey === 'weight' ? Math.round(value * 100) / 100 : value;
}
