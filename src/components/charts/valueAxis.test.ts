import { createBarAxis, createParameterAxis } from './valueAxis';

it.each([
  [
    [0, 0, 0],
    [0, 1, 2, 3, 4],
  ],
  [
    [1, 2],
    [0, 1, 2, 3, 4],
  ],
  [
    [720, 1340],
    [0, 500, 1000, 1500],
  ],
  [
    [800, -650, 0],
    [-1000, -500, 0, 500, 1000],
  ],
  [[-1250], [-1500, -1000, -500, 0]],
])('gives the bars %j the ticks %j', (values, expectedTicks) => {
  // Adding 0 turns -0 into 0.
  expect(createBarAxis(values).ticks.map(tick => tick + 0)).toEqual(
    expectedTicks,
  );
});

it('pads the axis around a single value', () => {
  expect(createParameterAxis([52.4], []).domain).toEqual([51, 54]);
});

it('starts at zero for a single value of 0', () => {
  expect(createParameterAxis([0], []).domain).toEqual([0, 0.6]);
});

it('includes both bounds when they are near the values', () => {
  expect(createParameterAxis([36.5, 37], [36, 38]).domain).toEqual([35, 39]);
});

it('leaves out a distant bound that would flatten the trend', () => {
  expect(createParameterAxis([52, 48], [50, 70]).domain).toEqual([46, 54]);
});
