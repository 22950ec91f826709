import { decrementVolume, incrementVolume } from './volumePresets';

it.each([
  [0, 50],
  [300, 350],
  [330, 350],
  [5000, 5000],
])('increments %i mL to %i mL', (volumeMl, expectedMl) => {
  expect(incrementVolume(volumeMl, 50)).toBe(expectedMl);
});

it.each([
  [300, 250],
  [330, 300],
  [0, 0],
  [9000, 5000],
])('decrements %i mL to %i mL', (volumeMl, expectedMl) => {
  expect(decrementVolume(volumeMl, 50)).toBe(expectedMl);
});
