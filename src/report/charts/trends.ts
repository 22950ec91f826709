import type { Parameter } from '../../domain/entities/parameter';
import { getRangeFlag } from '../../domain/rangeFlag';
import type { ParameterSeries } from '../../domain/report/parameterSeries';
import {
  type DailyMetric,
  getMetricValue,
} from '../../domain/summary/dailyMetrics';
import type { DailySummary } from '../../domain/summary/dailySummary';
import { getDatePart } from '../../domain/time/wallClock';
import { formatParameterName } from '../../i18n/parameterText';
import { PRINT_COLORS } from '../document/renderDocument';
import type { ReportContext } from '../reportContext';
import { FLAG_ARROWS } from '../sections/commonColumns';
import type { Trend, TrendPoint } from './trend.type';

const COLOR_BY_METRIC = {
  PN: PRINT_COLORS.primary,
  EN: PRINT_COLORS.teal,
  drink: PRINT_COLORS.blue,
  urine: PRINT_COLORS.amber,
  nappy: PRINT_COLORS.amber,
  stool: PRINT_COLORS.brown,
  balance: PRINT_COLORS.muted,
} satisfies Partial<Record<DailyMetric, string>>;

type VolumeMetric = keyof typeof COLOR_BY_METRIC;

type PointDetails = Partial<TrendPoint>;

function getNutritionDetails(
  day: DailySummary,
  type: 'PN' | 'EN',
): PointDetails {
  const { state, givenMl, unrecordedPrescriptions } = day.nutrition[type];
  if (day.isPastDay && unrecordedPrescriptions.length > 0) {
    return { value: givenMl ?? 0, marker: '?', isIncomplete: true };
  }
  return state === 'skipped' ? { marker: '×' } : {};
}

function getPointDetails(
  day: DailySummary,
  metric: VolumeMetric,
): PointDetails {
  switch (metric) {
    case 'PN':
    case 'EN':
      return getNutritionDetails(day, metric);
    case 'urine':
    case 'stool':
    case 'drink': {
      const flag = day.targets[metric]?.flag;
      return flag ? { isFlagged: true, marker: FLAG_ARROWS[flag] } : {};
    }
    case 'balance':
      return day.balance?.partialReasons.length ? { isIncomplete: true } : {};
    case 'nappy':
      return {};
  }
}

/** Has no points unless a volume of `metric` was recorded. */
export function createVolumeTrend(
  metric: VolumeMetric,
  { t, period: { days }, profile }: ReportContext,
): Trend {
  const points = days.flatMap((day, dayIndex) => {
    const { value = getMetricValue(day, metric), ...details } = getPointDetails(
      day,
      metric,
    );
    return value === null
      ? []
      : { dayIndex, value, isIncomplete: !day.isPastDay, ...details };
  });
  const targetMlByMetric: Partial<Record<VolumeMetric, number | null>> = {
    urine: profile.minUrineMl,
    stool: profile.maxStoolMl,
  };
  const targetMl = targetMlByMetric[metric] ?? null;
  return {
    label: `${t(`report.pdf.metrics.${metric}`)}, mL`,
    shape: 'bar',
    color: COLOR_BY_METRIC[metric],
    points: days.some(day => getMetricValue(day, metric) !== null)
      ? points
      : [],
    referenceValues: targetMl === null ? [] : [targetMl],
  };
}

export function createQolTrend({ t, period }: ReportContext): Trend {
  return {
    label: t('report.pdf.qol.score'),
    shape: 'line',
    color: PRINT_COLORS.violet,
    points: period.days.flatMap(({ qolEntry }, dayIndex) =>
      qolEntry ? { dayIndex, value: qolEntry.score } : [],
    ),
    axisValues: [0, 100],
  };
}

/** `Weight, kg` */
export function formatParameterLabel(
  parameter: Parameter,
  context: ReportContext,
): string {
  return [formatParameterName(parameter, context), parameter.unit]
    .filter(Boolean)
    .join(', ');
}

export function createParameterTrend(
  { parameter, values }: ParameterSeries,
  context: ReportContext,
): Trend {
  const points = values.map(({ at, value }) => ({
    dayIndex: context.getDayIndex(getDatePart(at)),
    value,
    isFlagged: getRangeFlag(value, parameter) !== null,
  }));
  // A distant bound would flatten the line, so only a bound that a value crosses is drawn.
  const crossedBounds = (['low', 'high'] as const)
    .filter(flag =>
      values.some(({ value }) => getRangeFlag(value, parameter) === flag),
    )
    .flatMap(flag => parameter[flag] ?? []);
  return {
    label: formatParameterLabel(parameter, context),
    shape: 'line',
    color: PRINT_COLORS.teal,
    points,
    referenceValues: crossedBounds,
  };
}
