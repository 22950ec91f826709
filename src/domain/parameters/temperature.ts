import type { Parameter } from '../entities/parameter';
import type { Profile } from '../entities/profile';
import { getRangeFlag } from './rangeFlag';
import { convertValue, findPresetUnit, findUnitConversion } from './units';

const CELSIUS = {
  unit: '°C',
  feverThreshold: 38,
  plausibleBounds: { low: 25, high: 45 },
  rangeError: 'parameters.errors.celsiusRange',
  otherUnitError: 'parameters.errors.looksLikeFahrenheit',
};

type TemperatureScale = typeof CELSIUS;

const FAHRENHEIT: TemperatureScale = {
  unit: '°F',
  feverThreshold: 100.4,
  plausibleBounds: { low: 77, high: 113 },
  rangeError: 'parameters.errors.fahrenheitRange',
  otherUnitError: 'parameters.errors.looksLikeCelsius',
};

function getScale(unit: string): TemperatureScale {
  return findPresetUnit('temperature', unit) === FAHRENHEIT.unit
    ? FAHRENHEIT
    : CELSIUS;
}

function isPlausible(value: number, scale: TemperatureScale): boolean {
  return getRangeFlag(value, scale.plausibleBounds) === null;
}

/** Returns `value` converted to `unit` if it is a body temperature in the other unit, else null. */
export function convertFromOtherScale(
  value: number,
  unit: string,
): number | null {
  const scale = getScale(unit);
  const otherScale = scale === CELSIUS ? FAHRENHEIT : CELSIUS;
  const conversion = findUnitConversion(
    'temperature',
    otherScale.unit,
    scale.unit,
  );
  return conversion && isPlausible(value, otherScale)
    ? convertValue(value, conversion)
    : null;
}

/** Returns a translation key, or null for a plausible body temperature. */
export function findTemperatureError(
  value: number,
  unit: string,
): string | null {
  const scale = getScale(unit);
  if (isPlausible(value, scale)) {
    return null;
  }
  return convertFromOtherScale(value, unit) === null
    ? scale.rangeError
    : scale.otherUnitError;
}

/** A custom parameter in °C or °F also counts, because users name theirs "Temp" or "Fever". */
export function requiresFeverAlert(
  value: number,
  { presetKey, unit }: Pick<Parameter, 'presetKey' | 'unit'>,
  { usesPN }: Pick<Profile, 'usesPN'>,
): boolean {
  const isTemperature =
    presetKey === 'temperature' || findPresetUnit('temperature', unit) !== null;
  return usesPN && isTemperature && value >= getScale(unit).feverThreshold;
}
