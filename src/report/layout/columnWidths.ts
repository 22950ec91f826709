import { sumNumbers } from '../../helpers/array.helper';

/** `minPx` fits the column's longest word, and `maxPx` its longest line. */
export type WidthLimits = { minPx: number; maxPx: number };

/** Replaces the automatic table layout of CSS, whose result pagination cannot know in advance. */
export function distributeWidth(
  limits: WidthLimits[],
  totalPx: number,
): number[] {
  const minWidths = limits.map(({ minPx }) => minPx);
  const maxWidths = limits.map(({ maxPx }) => maxPx);
  const minTotalPx = sumNumbers(minWidths);
  const maxTotalPx = sumNumbers(maxWidths);
  if (maxTotalPx <= totalPx) {
    return maxWidths.map(
      width => width + (totalPx - maxTotalPx) / limits.length,
    );
  }
  if (minTotalPx >= totalPx) {
    return minWidths.map(width => (width * totalPx) / minTotalPx);
  }
  const fraction = (totalPx - minTotalPx) / (maxTotalPx - minTotalPx);
  return limits.map(({ minPx, maxPx }) => minPx + (maxPx - minPx) * fraction);
}
