import {
  type Parameter,
  PARAMETER_PRESET_KEYS,
  type ParameterPresetKey,
} from '../../domain/entities/parameter';
import { normalizeText } from '../../helpers/text.helper';
import { parameters as english } from '../en/parameters';
import { parameters as french } from '../fr/parameters';
import type { Localization } from '../localization';

/** Enough for laboratory results such as a urine specific gravity of 1.015. */
export const VALUE_FRACTION_DIGITS = 4;

/** A preset's name follows the app's language, whatever name was stored. */
export function formatParameterName(
  { name, presetKey }: Pick<Parameter, 'name' | 'presetKey'>,
  { t }: Localization,
): string {
  return presetKey === null ? name : t(`parameters.presets.${presetKey}`);
}

/** Recognizes a preset's name in any case, with or without accents, in every app language. */
export function findPresetKey(name: string): ParameterPresetKey | null {
  const normalizedName = normalizeText(name);
  const presetKey = PARAMETER_PRESET_KEYS.find(key =>
    [english, french].some(
      ({ presets }) => normalizeText(presets[key]) === normalizedName,
    ),
  );
  return presetKey ?? null;
}

/** `52.4 kg` */
export function formatParameterValue(
  value: number,
  { unit }: Pick<Parameter, 'unit'>,
  { format }: Localization,
): string {
  return format.quantity(value, unit, VALUE_FRACTION_DIGITS);
}

/** `50–70 kg`, `at least 50 kg` or `up to 38 °C`. Returns null without bounds. */
export function formatParameterBounds(
  parameter: Pick<Parameter, 'low' | 'high' | 'unit'>,
  localization: Localization,
): string | null {
  const { low, high } = parameter;
  const { t, format } = localization;
  const formatBound = (bound: number): string =>
    formatParameterValue(bound, parameter, localization);

  if (low !== null && high !== null) {
    // A dash beside a minus sign is hard to read.
    const key = low < 0 ? 'signedRange' : 'range';
    return t(`parameters.bounds.${key}`, {
      low: format.number(low, VALUE_FRACTION_DIGITS),
      high: formatBound(high),
    });
  }
  if (low !== null) {
    return t('parameters.bounds.atLeast', { low: formatBound(low) });
  }
  if (high !== null) {
    return t('parameters.bounds.upTo', { high: formatBound(high) });
  }
  return null;
}

/** `Your range: 50–70 kg`. Returns null without bounds. */
export function formatBoundsCaption(
  parameter: Pick<Parameter, 'low' | 'high' | 'unit'>,
  localization: Localization,
): string | null {
  const bounds = formatParameterBounds(parameter, localization);
  return bounds && localization.t('parameters.yourRange', { bounds });
}

/** An average has as many decimals as the most precise of its values, and at least one. */
export function getAverageFractionDigits(values: { value: number }[]): number {
  let digitCount = 1;
  const isExact = ({ value }: { value: number }): boolean =>
    Number(value.toFixed(digitCount)) === value;
  while (digitCount < VALUE_FRACTION_DIGITS && !values.every(isExact)) {
    digitCount += 1;
  }
  return digitCount;
}
