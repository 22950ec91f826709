/** Long enough for a picker, a share sheet or a passcode prompt, which all send the app to the background. */
const GRACE_PERIOD_MS = 60_000;
const MAX_CLOCK_DRIFT_MS = 2000;

export type ClockReading = { wallClockMs: number; monotonicMs: number };

/**
 * Neither clock is enough alone: the user can set the wall clock, and the monotonic
 * clock stops while the phone sleeps. A disagreement between them ends the period.
 */
export function isWithinGracePeriod(
  start: ClockReading,
  now: ClockReading,
): boolean {
  const elapsedMs = now.monotonicMs - start.monotonicMs;
  const driftMs = now.wallClockMs - start.wallClockMs - elapsedMs;
  return elapsedMs < GRACE_PERIOD_MS && Math.abs(driftMs) < MAX_CLOCK_DRIFT_MS;
}
