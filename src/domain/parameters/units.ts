import { normalizeText } from '../../helpers/text.helper';
import type { ParameterPresetKey } from '../entities/parameter';

/** The converted value is `value × factor + offset`. */
export type UnitConversion = { factor: number; offset: number };

export const CONVERSION_FRACTION_DIGITS = 2;

export const PRESET_UNITS: Record<ParameterPresetKey, [string, ...string[]]> = {
  weight: ['kg'],
  temperature: ['°C', '°F'],
  bloodGlucose: ['mmol/L', 'mg/dL', 'g/L'],
  heartRate: ['bpm'],
};

type KnownUnit = UnitConversion & {
  symbol: string;
  /** Matches the normalized spellings of the unit. */
  pattern: RegExp;
};

/** Each conversion starts from the first unit of its list. */
const KNOWN_UNITS: Record<ParameterPresetKey, KnownUnit[]> = {
  weight: [
    { symbol: 'kg', pattern: /^(kg|kilo)s?$/, factor: 1, offset: 0 },
    { symbol: 'g', pattern: /^g$/, factor: 1000, offset: 0 },
    { symbol: 'lb', pattern: /^lbs?$/, factor: 2.204623, offset: 0 },
  ],
  temperature: [
    {
      symbol: '°C',
      pattern: /^(°|o|deg\w*)? ?(c|celsius)°?$/,
      factor: 1,
      offset: 0,
    },
    {
      symbol: '°F',
      pattern: /^(°|o|deg\w*)? ?(f|fahrenheit)°?$/,
      factor: 1.8,
      offset: 32,
    },
  ],
  bloodGlucose: [
    { symbol: 'mmol/L', pattern: /^mmol\/l$/, factor: 1, offset: 0 },
    { symbol: 'mg/dL', pattern: /^mg\/dl$/, factor: 18, offset: 0 },
    { symbol: 'g/L', pattern: /^g\/l$/, factor: 0.18, offset: 0 },
  ],
  heartRate: [
    { symbol: 'bpm', pattern: /^(bpm|\/min)$/, factor: 1, offset: 0 },
  ],
};

function findKnownUnit(
  presetKey: ParameterPresetKey,
  unit: string,
): KnownUnit | undefined {
  const normalizedUnit = normalizeText(unit);
  return KNOWN_UNITS[presetKey].find(({ pattern }) =>
    pattern.test(normalizedUnit),
  );
}

/** Returns the member of `PRESET_UNITS` that `unit` spells, or null. */
export function findPresetUnit(
  presetKey: ParameterPresetKey,
  unit: string,
): string | null {
  const symbol = findKnownUnit(presetKey, unit)?.symbol;
  return symbol && PRESET_UNITS[presetKey].includes(symbol) ? symbol : null;
}

/** Returns null for a custom parameter or an unknown unit. */
export function findUnitConversion(
  presetKey: ParameterPresetKey | null,
  sourceUnit: string,
  targetUnit: string,
): UnitConversion | null {
  const source = presetKey && findKnownUnit(presetKey, sourceUnit);
  const target = presetKey && findKnownUnit(presetKey, targetUnit);
  if (!source || !target) {
    return null;
  }
  const factor = target.factor / source.factor;
  return { factor, offset: target.offset - source.offset * factor };
}

export function convertValue(
  value: number,
  { factor, offset }: UnitConversion,
): number {
  return Number((value * factor + offset).toFixed(CONVERSION_FRACTION_DIGITS));
}
