import { NUTRITION_TYPES, type NutritionType } from '../entities/category';
import type { RangeFlag } from '../parameters/rangeFlag';
import {
  type DailyMetric,
  getMetricValue,
  getZeroFillType,
} from '../summary/dailyMetrics';
import type { DailySummary } from '../summary/dailySummary';
import { listCountedDays } from '../summary/metricStatistics';
import type { NutritionSummary } from '../summary/nutritionSummary';
import type { PeriodSummary } from '../summary/periodSummary';
import type { TargetStatus } from '../summary/targetStatus';
import type { LocalDate } from '../time/localDate';

export type DayMarker = 'skipped' | 'notRecorded';

/** What a bar chart draws for one day. */
export type DayBar = {
  date: LocalDate;
  /** The solid bar. */
  value: number | null;
  /** The pale bar behind it: the prescription, or the total of which `value` is a part. */
  backgroundValue: number | null;
  /** A line across the bar, which stays visible when more was given. */
  prescribedValue: number | null;
  flag: RangeFlag | null;
  marker: DayMarker | null;
  isPartial: boolean;
};

type BarParts = Partial<Omit<DayBar, 'date'>>;

export function getNutritionType(
  metric: DailyMetric,
): NutritionType | undefined {
  return (
    NUTRITION_TYPES.find(type => type === metric) ?? getZeroFillType(metric)
  );
}

export function isEnergyMetric(metric: DailyMetric): boolean {
  return metric === 'pnEnergy' || metric === 'enEnergy';
}

export function getTargetStatus(
  day: DailySummary,
  metric: DailyMetric,
): TargetStatus | null {
  const hasTarget =
    metric === 'urine' || metric === 'stool' || metric === 'drink';
  return hasTarget ? day.targets[metric] : null;
}

function getMarker(
  summary: NutritionSummary,
  isPastDay: boolean,
): DayMarker | null {
  if (summary.state === 'skipped') {
    return 'skipped';
  }
  return isPastDay && summary.unrecordedPrescriptions.length > 0
    ? 'notRecorded'
    : null;
}

/** The volume that a target applies to starts at zero, so that it can be read against the line. */
function getTargetParts(
  metric: DailyMetric,
  value: number | null,
  { countedMl, flag }: TargetStatus,
): BarParts {
  if (countedMl === value) {
    return { flag };
  }
  // The drink limit excludes rehydration solution, and the output targets include nappies.
  return metric === 'drink'
    ? { flag, value: countedMl, backgroundValue: value }
    : { flag, backgroundValue: countedMl };
}

function getBarParts(day: DailySummary, metric: DailyMetric): BarParts {
  const nutritionType = getNutritionType(metric);
  if (nutritionType) {
    const summary = day.nutrition[nutritionType];
    const prescribedValue =
      (isEnergyMetric(metric)
        ? summary.prescribedKcal
        : summary.prescribedMl) || null;
    return {
      prescribedValue,
      backgroundValue: prescribedValue,
      marker: getMarker(summary, day.isPastDay),
    };
  }
  if (metric === 'balance') {
    return { isPartial: !!day.balance?.partialReasons.length };
  }
  const target = getTargetStatus(day, metric);
  return target
    ? getTargetParts(metric, getMetricValue(day, metric), target)
    : {};
}

export function createDayBar(day: DailySummary, metric: DailyMetric): DayBar {
  return {
    date: day.date,
    value: getMetricValue(day, metric),
    backgroundValue: null,
    prescribedValue: null,
    flag: null,
    marker: null,
    isPartial: false,
    ...getBarParts(day, metric),
  };
}

/** Also marks today's bar as partial when the average leaves it out. */
export function listDayBars(
  period: PeriodSummary,
  metric: DailyMetric,
): DayBar[] {
  const countsToday = listCountedDays(period, metric).some(
    ({ day }) => !day.isPastDay,
  );
  return period.days.map(day => {
    const bar = createDayBar(day, metric);
    const isUnfinished = !day.isPastDay && !countsToday && bar.value !== null;
    return isUnfinished ? { ...bar, isPartial: true } : bar;
  });
}

export function isBarVisible({
  value,
  backgroundValue,
  marker,
}: DayBar): boolean {
  return value !== null || backgroundValue !== null || marker !== null;
}

/** Returns the value furthest from zero, 0 for a marker alone, or null for a gap. */
export function getBarExtent(bar: DayBar): number | null {
  const value = bar.value ?? 0;
  return isBarVisible(bar)
    ? Math.max(value, bar.backgroundValue ?? value)
    : null;
}
