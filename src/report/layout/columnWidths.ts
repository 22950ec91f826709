import { sumNumbers } from '../../helpers/array.helper';

/** `minPx` fits the column's longest word, and `maxPx` its longest line. */
export type WidthLimits = { minPx: number; maxPx: number };

/** Returns the limit on each column's growth at which the columns together use `availablePx`. */
function computeGrowthLimit(
  limits: WidthLimits[],
  availablePx: number,
): number {
  const growths = limits
    .map(({ minPx, maxPx }) => maxPx - minPx)
    .sort((left, right) => left - right);
  return Math.max(
    ...growths.map(
      (_, index) =>
        (availablePx - sumNumbers(growths.slice(0, index))) /
        (growths.length - index),
    ),
  );
}

/**
 * Replaces the automatic table layout of CSS, whose result pagination cannot know in
 * advance. When the columns do not fit, the ones with the longest text wrap first.
 */
export function distributeWidth(
  limits: WidthLimits[],
  totalPx: number,
): number[] {
  const minTotalPx = sumNumbers(limits.map(({ minPx }) => minPx));
  const maxTotalPx = sumNumbers(limits.map(({ maxPx }) => maxPx));
  if (maxTotalPx <= totalPx) {
    return limits.map(
      ({ maxPx }) => maxPx + (totalPx - maxTotalPx) / limits.length,
    );
  }
  if (minTotalPx >= totalPx) {
    // Only the widest columns shrink, because a narrow one would break inside a number.
    return distributeWidth(
      limits.map(({ minPx }) => ({ minPx: 0, maxPx: minPx })),
      totalPx,
    );
  }
  const growthLimitPx = computeGrowthLimit(limits, totalPx - minTotalPx);
  return limits.map(({ minPx, maxPx }) =>
    Math.min(maxPx, minPx + growthLimitPx),
  );
}
