import {
  buildValueOf,
  weight,
} from '../../../test/parameters/parameterFixtures';
import { listLinePoints } from './linePoints';

it('breaks the line on a day without a value', () => {
  const points = listLinePoints(
    ['2027-02-08', '2027-02-09', '2027-02-10'],
    [buildValueOf(weight, 52, '2027-02-08T08:00'), buildValueOf(weight, 51)],
  );

  expect(points.map(({ value }) => value)).toEqual([null, 52, null, 51, null]);
});

it('spreads the values of one day across that day', () => {
  const points = listLinePoints(
    ['2027-02-10'],
    [buildValueOf(weight, 52), buildValueOf(weight, 51)],
  );

  expect(points.map(({ position }) => position)).toEqual([0, 0.25, 0.75, 1]);
});
