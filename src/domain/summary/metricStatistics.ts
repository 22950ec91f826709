import { sumNumbers } from '../../helpers/array.helper';
import {
  type DailyMetric,
  getMetricValue,
  getZeroFillType,
} from './dailyMetrics';
import type { DailySummary } from './dailySummary';
import type { PeriodSummary } from './periodSummary';

export type Statistics = { average: number; lowest: number; highest: number };

export type MetricStatistics = Statistics & {
  /** The days in the average. */
  dayCount: number;
  /** The days with a recorded value, including those left out of the average. */
  recordedDayCount: number;
  /** Null unless every counted day has a weight. */
  averagePerKg: number | null;
};

type CountedDay = { day: DailySummary; value: number };

/** Returns null for an empty list. */
export function computeStatistics(values: number[]): Statistics | null {
  if (values.length === 0) {
    return null;
  }
  return {
    average: sumNumbers(values) / values.length,
    lowest: Math.min(...values),
    highest: Math.max(...values),
  };
}

function computePerKg(
  value: number | null,
  weightKg: number | null,
): number | null {
  return value === null || !weightKg ? null : value / weightKg;
}

/** Returns the days with no entry and nothing scheduled, from the type's first entry onward. */
export function listZeroFilledDays(
  period: PeriodSummary,
  metric: DailyMetric,
): DailySummary[] {
  const type = getZeroFillType(metric);
  const firstEntryDate = type && period.firstEntryDates[type];
  if (!firstEntryDate) {
    return [];
  }
  return period.days.filter(
    day =>
      day.date >= firstEntryDate &&
      day.nutrition[type].state === 'notPrescribed',
  );
}

/** True when volumes were given but none has a known energy, so that only zeros would be averaged. */
function hasOnlyUnknownValues(
  period: PeriodSummary,
  metric: DailyMetric,
): boolean {
  const type = getZeroFillType(metric);
  const givenDays = period.days.filter(
    day => type && day.nutrition[type].state === 'recorded',
  );
  return (
    givenDays.length > 0 &&
    givenDays.every(day => getMetricValue(day, metric) === null)
  );
}

function listRecordedDays(
  period: PeriodSummary,
  metric: DailyMetric,
): CountedDay[] {
  return period.days.flatMap(day => {
    const value = getMetricValue(day, metric);
    const isPartialBalance =
      metric === 'balance' && day.balance?.partialReasons.length !== 0;
    return value === null || isPartialBalance ? [] : [{ day, value }];
  });
}

function listCountedDays(
  period: PeriodSummary,
  metric: DailyMetric,
): CountedDay[] {
  if (hasOnlyUnknownValues(period, metric)) {
    return [];
  }
  const daysWithValue = [
    ...listRecordedDays(period, metric),
    ...listZeroFilledDays(period, metric).map(day => ({ day, value: 0 })),
  ];
  const pastDays = daysWithValue.filter(({ day }) => day.isPastDay);
  // A score is final once saved, whereas today's totals are still growing.
  const includesToday = metric === 'qol' || pastDays.length === 0;
  return includesToday ? daysWithValue : pastDays;
}

/** Returns null when no day of the period counts. */
export function computeMetricStatistics(
  period: PeriodSummary,
  metric: DailyMetric,
): MetricStatistics | null {
  const countedDays = listCountedDays(period, metric);
  const statistics = computeStatistics(countedDays.map(({ value }) => value));
  if (statistics === null) {
    return null;
  }
  const perKgValues = countedDays.map(({ day, value }) =>
    computePerKg(value, day.weightKg),
  );
  const averagePerKg = perKgValues.every(value => value !== null)
    ? sumNumbers(perKgValues) / perKgValues.length
    : null;
  const recordedDayCount = period.days.filter(
    day => getMetricValue(day, metric) !== null,
  ).length;
  return {
    ...statistics,
    dayCount: countedDays.length,
    recordedDayCount,
    averagePerKg,
  };
}
