import { computeQolScore } from './qolEntry';

it.each([
  [{ fatigue: 2, pain: 1, sleep: 4, mood: 4, social: 3 }, 75],
  [{ fatigue: 1, pain: 1, sleep: 5, mood: 5, social: 5 }, 100],
  [{ fatigue: 5, pain: 5, sleep: 1, mood: 1, social: 1 }, 0],
])('scores %j as %d', (ratings, expectedScore) => {
  expect(computeQolScore(ratings)).toBe(expectedScore);
});
