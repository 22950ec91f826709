import { isEnergyMetric } from '../../domain/charts/dayBar';
import type { DailyMetric } from '../../domain/summary/dailyMetrics';
import type { Localization } from '../localization';

/** A count has no unit. */
export function getMetricUnit(metric: DailyMetric): string {
  if (metric === 'qol') {
    return '/\u00a0100';
  }
  if (metric === 'stoolCount') {
    return '';
  }
  return isEnergyMetric(metric) ? 'kcal' : 'mL';
}

/** `1,124`, or `+800` for a balance. */
export function formatMetricNumber(
  value: number,
  metric: DailyMetric,
  { format }: Localization,
  fractionDigits = metric === 'stoolCount' ? 1 : 0,
): string {
  const formatNumber =
    metric === 'balance' ? format.signedNumber : format.number;
  return formatNumber(value, fractionDigits);
}

/** `1,124 mL` or `3 stools` */
export function formatMetricValue(
  value: number,
  metric: DailyMetric,
  localization: Localization,
): string {
  return metric === 'stoolCount'
    ? localization.t('charts.day.stoolCount', { count: value })
    : `${formatMetricNumber(value, metric, localization)}\u00a0${getMetricUnit(metric)}`;
}

/** `23.4 mL/kg`. Returns null for a score or a count. */
export function formatMetricPerKg(
  valuePerKg: number | null,
  metric: DailyMetric,
  localization: Localization,
): string | null {
  return valuePerKg === null || metric === 'qol' || metric === 'stoolCount'
    ? null
    : `${formatMetricNumber(valuePerKg, metric, localization, 1)}\u00a0${getMetricUnit(metric)}/kg`;
}
