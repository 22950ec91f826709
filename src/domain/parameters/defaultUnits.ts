import type { ParameterPresetKey } from '../entities/parameter';

type UnitConventions = {
  countryCode: string;
  temperatureUnit: 'celsius' | 'fahrenheit';
};

const GLUCOSE_UNIT_BY_COUNTRY: Record<string, string> = {
  FR: 'g/L',
  BE: 'mg/dL',
  IN: 'mg/dL',
  LU: 'mg/dL',
  US: 'mg/dL',
};

export function getDefaultPresetUnit(
  presetKey: ParameterPresetKey,
  { countryCode, temperatureUnit }: UnitConventions,
): string {
  switch (presetKey) {
    case 'weight':
      return 'kg';
    case 'temperature':
      return temperatureUnit === 'fahrenheit' ? '°F' : '°C';
    case 'bloodGlucose':
      return GLUCOSE_UNIT_BY_COUNTRY[countryCode] ?? 'mmol/L';
    case 'heartRate':
      return 'bpm';
  }
}
