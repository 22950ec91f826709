import type { IntakeOutputKind, NutritionType } from '../entities/category';
import { getMetricValue } from '../summary/dailyMetrics';
import type { DailySummary } from '../summary/dailySummary';

export type BalanceSide = 'in' | 'out';

export type BalanceSegment = {
  category: NutritionType | IntakeOutputKind;
  volumeMl: number;
};

const CATEGORIES_BY_SIDE: Record<BalanceSide, BalanceSegment['category'][]> = {
  in: ['PN', 'EN', 'IV', 'drink'],
  out: ['urine', 'nappy', 'stool', 'vomit'],
};

/** Returns the categories that add a volume to `side`. */
export function listBalanceSegments(
  summary: DailySummary,
  side: BalanceSide,
): BalanceSegment[] {
  return CATEGORIES_BY_SIDE[side]
    .map(category => ({
      category,
      volumeMl: getMetricValue(summary, category) ?? 0,
    }))
    .filter(segment => segment.volumeMl > 0);
}
