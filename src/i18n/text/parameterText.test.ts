import { waist, weight } from '../../../test/parameters/parameterFixtures';
import { createLocalization } from '../localization';
import {
  findPresetKey,
  formatParameterBounds,
  formatParameterName,
  formatParameterValue,
  getAverageFractionDigits,
} from './parameterText';

const settings = { languageTags: [], countryCode: '', uses24HourClock: true };
const english = createLocalization('en', settings);
const french = createLocalization('fr', settings);

it('translates the name of a preset', () => {
  expect(formatParameterName(weight, french)).toBe('Poids');
});

it('keeps the name of a custom parameter as typed', () => {
  expect(formatParameterName(waist, french)).toBe('Waist');
});

it.each([
  ['weight', 'weight'],
  [' POIDS ', 'weight'],
  ['Température', 'temperature'],
  ['glycemie', 'bloodGlucose'],
  ['frequence  Cardiaque', 'heartRate'],
  ['Weight of bag', null],
  ['', null],
])('reads the name "%s" as the preset %s', (name, expectedKey) => {
  expect(findPresetKey(name)).toBe(expectedKey);
});

it('keeps the three decimals of a laboratory value', () => {
  expect(formatParameterValue(1.015, { unit: '' }, french)).toBe('1,015');
});

it.each([
  [50, 70, '50–70\u00a0kg'],
  [0, null, 'at least 0\u00a0kg'],
  [null, 70, 'up to 70\u00a0kg'],
  [-2, 2, '−2 to 2\u00a0kg'],
  [null, null, null],
])('formats the bounds %s and %s', (low, high, expectedText) => {
  expect(formatParameterBounds({ low, high, unit: 'kg' }, english)).toBe(
    expectedText,
  );
});

it.each([
  [[72, 80], 1],
  [[8.4, 8.45], 2],
  [[1 / 3], 4],
])('shows the average of %j with %i decimals', (numbers, expectedCount) => {
  expect(getAverageFractionDigits(numbers.map(value => ({ value })))).toBe(
    expectedCount,
  );
});
