import { isWithinGracePeriod } from './gracePeriod';

const START = { wallClockMs: 0, monotonicMs: 0 };

it('holds 59 seconds after the start', () => {
  expect(
    isWithinGracePeriod(START, { wallClockMs: 59_000, monotonicMs: 59_000 }),
  ).toBe(true);
});

it.each([
  ['after 60 seconds', 60_000, 60_000],
  ['when the clock was set back into the period', 10_000, 600_000],
  ['when the clock was set to before the start', -3_600_000, 10_000],
  ['when the phone has slept', 3_600_000, 5_000],
  ['when the phone has slept and the clock was set back', 45_000, 20_000],
])('ends %s', (_, wallClockMs, monotonicMs) => {
  expect(isWithinGracePeriod(START, { wallClockMs, monotonicMs })).toBe(false);
});
