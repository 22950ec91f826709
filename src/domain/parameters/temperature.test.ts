import { findTemperatureError, requiresFeverAlert } from './temperature';

const pnUser = { usesPN: true };

it.each([
  [38, '°C', true],
  [37.9, '°C', false],
  [100.4, '°F', true],
  [100.3, '°F', false],
])('for %d %s, requires a fever alert: %s', (value, unit, expectedResult) => {
  expect(
    requiresFeverAlert(value, { presetKey: 'temperature', unit }, pnUser),
  ).toBe(expectedResult);
});

it('alerts for a custom parameter in degrees', () => {
  expect(requiresFeverAlert(38.6, { presetKey: null, unit: 'C' }, pnUser)).toBe(
    true,
  );
});

it('does not alert for a weight of 38 kg or more', () => {
  expect(
    requiresFeverAlert(48, { presetKey: 'weight', unit: 'kg' }, pnUser),
  ).toBe(false);
});

it.each([
  [101, '°C', 'parameters.errors.looksLikeFahrenheit'],
  [38.6, '°F', 'parameters.errors.looksLikeCelsius'],
  [386, '°C', 'parameters.errors.celsiusRange'],
  [3.86, '°C', 'parameters.errors.celsiusRange'],
  [10.1, '°F', 'parameters.errors.fahrenheitRange'],
  [41.5, '°C', null],
])('checks the temperature %d %s', (value, unit, expectedError) => {
  expect(findTemperatureError(value, unit)).toBe(expectedError);
});
