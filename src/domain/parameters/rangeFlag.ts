export type RangeFlag = 'low' | 'high';

export type Bounds = { low: number | null; high: number | null };

/** A value exactly on a bound is in range. */
export function getRangeFlag(
  value: number,
  { low, high }: Bounds,
): RangeFlag | null {
  if (low !== null && value < low) {
    return 'low';
  }
  if (high !== null && value > high) {
    return 'high';
  }
  return null;
}
