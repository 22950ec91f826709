import {
  buildValueOf,
  temperature,
} from '../../../test/parameters/parameterFixtures';
import { computeParameterStatistics } from './parameterStatistics';

const values = [
  buildValueOf(temperature, 36, '2027-02-08T08:00'),
  buildValueOf(temperature, 38, '2027-02-09T08:00'),
  buildValueOf(temperature, 40, '2027-02-09T12:00'),
];

it('gives each day the same weight in the average', () => {
  expect(computeParameterStatistics(values)).toMatchObject({
    average: 37.5,
    dayCount: 2,
  });
});

it('takes the lowest and highest from single values', () => {
  expect(computeParameterStatistics(values)).toMatchObject({
    lowest: 36,
    highest: 40,
  });
});

it('returns null without values', () => {
  expect(computeParameterStatistics([])).toBeNull();
});
