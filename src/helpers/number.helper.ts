export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  // Photo zoom calls this on the UI thread.
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
