import type { DailySummary } from './dailySummary';

type MetricDefinition = {
  getValue(day: DailySummary): number | null;
  /** Set when a day with no entry and nothing scheduled counts as 0 in averages. */
  zeroFillType?: 'PN' | 'EN';
};

const METRIC_DEFINITIONS = {
  balance: { getValue: day => day.balance?.balanceMl ?? null },
  PN: { getValue: day => day.nutrition.PN.givenMl, zeroFillType: 'PN' },
  pnEnergy: { getValue: day => day.nutrition.PN.givenKcal, zeroFillType: 'PN' },
  EN: { getValue: day => day.nutrition.EN.givenMl, zeroFillType: 'EN' },
  enEnergy: { getValue: day => day.nutrition.EN.givenKcal, zeroFillType: 'EN' },
  IV: { getValue: day => day.nutrition.IV.givenMl },
  drink: { getValue: day => day.totals.drink.volumeMl },
  urine: { getValue: day => day.totals.urine.volumeMl },
  stool: { getValue: day => day.totals.stool.volumeMl },
  stoolCount: { getValue: day => day.totals.stool.entryCount || null },
  vomit: { getValue: day => day.totals.vomit.volumeMl },
  nappy: { getValue: day => day.totals.nappy.volumeMl },
  qol: { getValue: day => day.qolEntry?.score ?? null },
} satisfies Record<string, MetricDefinition>;

/** A figure that has one value a day. Each category is also the key of its main metric. */
export type DailyMetric = keyof typeof METRIC_DEFINITIONS;

/** Returns null when nothing was recorded, which is a gap in a chart. */
export function getMetricValue(
  day: DailySummary,
  metric: DailyMetric,
): number | null {
  return METRIC_DEFINITIONS[metric].getValue(day);
}

export function getZeroFillType(
  metric: DailyMetric,
): MetricDefinition['zeroFillType'] {
  const definition: MetricDefinition = METRIC_DEFINITIONS[metric];
  return definition.zeroFillType;
}
