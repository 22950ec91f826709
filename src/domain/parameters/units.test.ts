import { convertValue, findPresetUnit, findUnitConversion } from './units';

it.each([
  ['temperature', 'C', '°C'],
  ['temperature', 'ºc', '°C'],
  ['temperature', '℉', '°F'],
  ['temperature', 'degrés Celsius', '°C'],
  ['bloodGlucose', 'MG/DL', 'mg/dL'],
  ['temperature', 'K', null],
  ['weight', 'lb', null],
])('reads the %s unit "%s" as %s', (presetKey, unit, expectedUnit) => {
  expect(findPresetUnit(presetKey, unit)).toBe(expectedUnit);
});

it.each([
  ['temperature', 38, '°C', '°F', 100.4],
  ['temperature', 100.4, '°F', '°C', 38],
  ['temperature', 100.3, '°F', '°C', 37.94],
  ['bloodGlucose', 5, 'mmol/L', 'mg/dL', 90],
  ['bloodGlucose', 126, 'mg/dL', 'g/L', 1.26],
  ['weight', 120, 'lbs', 'kg', 54.43],
])(
  'converts a %s of %d %s to %s',
  (presetKey, value, sourceUnit, targetUnit, expectedValue) => {
    const conversion = findUnitConversion(presetKey, sourceUnit, targetUnit);

    expect(convertValue(value, conversion)).toBe(expectedValue);
  },
);

it('does not apply the glucose factor to a custom parameter in the same units', () => {
  expect(findUnitConversion(null, 'mmol/L', 'mg/dL')).toBeNull();
});
