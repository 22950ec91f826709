import { sumNumbers } from '../../helpers/array.helper';
import {
  type DailyMetric,
  getMetricValue,
  getZeroFillType,
} from './dailyMetrics';
import type { DailySummary } from './dailySummary';
import { computeLateVolume } from './lateVolume';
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

/** Returns the days without a value on which nothing was given, from the type's first entry onward. */
export function listZeroFilledDays(
  { days, firstEntryDates }: PeriodSummary,
  metric: DailyMetric,
): DailySummary[] {
  const type = getZeroFillType(metric);
  const firstEntryDate = type && firstEntryDates[type];
  if (!firstEntryDate) {
    return [];
  }
  return days.filter((day, index) => {
    const { state } = day.nutrition[type];
    const isNothingGiven =
      state === 'notPrescribed' ||
      state === 'skipped' ||
      computeLateVolume(day, days[index + 1], type) > 0;
    return (
      isNothingGiven &&
      day.date >= firstEntryDate &&
      getMetricValue(day, metric) === null
    );
  });
}

/** Counts the past days on which a volume was given whose energy is unknown. It is 0 for other metrics. */
export function countUnknownEnergyDays(
  period: PeriodSummary,
  metric: DailyMetric,
): number {
  const type = getZeroFillType(metric);
  return period.days.filter(
    day =>
      type &&
      day.isPastDay &&
      day.nutrition[type].state === 'recorded' &&
      getMetricValue(day, metric) === null,
  ).length;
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

/** Returns the days that the average of `metric` counts. */
export function listCountedDays(
  period: PeriodSummary,
  metric: DailyMetric,
): CountedDay[] {
  const daysWithValue = [
    ...listRecordedDays(period, metric),
    ...listZeroFilledDays(period, metric).map(day => ({ day, value: 0 })),
  ];
  // Counting every day off but only some of the bags would understate the energy.
  const hasZeroValue = daysWithValue.some(({ value }) => value === 0);
  if (hasZeroValue && countUnknownEnergyDays(period, metric) > 0) {
    return [];
  }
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
    day.weightKg ? value / day.weightKg : null,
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
