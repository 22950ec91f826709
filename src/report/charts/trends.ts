import { createDayBar, type DayMarker } from '../../domain/charts/dayBar';
import { getLineAxisBounds } from '../../domain/charts/linePoints';
import type { Parameter } from '../../domain/entities/parameter';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import type { ParameterSeries } from '../../domain/report/parameterSeries';
import { differsFromTotal } from '../../domain/report/targetVolumes';
import {
  type DailyMetric,
  getMetricValue,
} from '../../domain/summary/dailyMetrics';
import type { DailySummary } from '../../domain/summary/dailySummary';
import { getDatePart } from '../../domain/time/wallClock';
import { joinWithCommas } from '../../helpers/text.helper';
import { formatParameterName } from '../../i18n/text/parameterText';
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

export const DAY_MARKERS: Record<DayMarker, string> = {
  skipped: '×',
  notRecorded: '?',
};

/** These bars are read against a target line, so they include the nappies that the target counts. */
function isOutputTarget(metric: VolumeMetric): metric is 'urine' | 'stool' {
  return metric === 'urine' || metric === 'stool';
}

function createVolumePoint(
  day: DailySummary,
  dayIndex: number,
  metric: VolumeMetric,
): TrendPoint | null {
  const countedMl = isOutputTarget(metric)
    ? day.targets[metric]?.countedMl
    : null;
  const value = countedMl ?? getMetricValue(day, metric);
  const { flag, marker, isPartial } = createDayBar(day, metric);
  if (value === null && marker === null) {
    return null;
  }
  return {
    dayIndex,
    value: value ?? 0,
    isFlagged: flag !== null,
    isIncomplete: isPartial || !day.isPastDay || marker === 'notRecorded',
    marker: flag ? FLAG_ARROWS[flag] : marker && DAY_MARKERS[marker],
  };
}

/** Has no points unless a volume of `metric` was recorded. */
export function createVolumeTrend(
  metric: VolumeMetric,
  { t, trendDays: days }: ReportContext,
): Trend {
  const points = days.flatMap(
    (day, dayIndex) => createVolumePoint(day, dayIndex, metric) ?? [],
  );
  const target = isOutputTarget(metric) ? days[0]!.targets[metric] : null;
  const includesNappies =
    isOutputTarget(metric) && days.some(day => differsFromTotal(day, metric));
  const hasVolume =
    includesNappies || days.some(day => getMetricValue(day, metric) !== null);
  const name = t(`report.pdf.metrics.${metric}`);
  return {
    label: `${includesNappies ? t('report.pdf.withNappies', { name }) : name}, mL`,
    shape: 'bar',
    color: COLOR_BY_METRIC[metric],
    points: hasVolume ? points : [],
    referenceValues: target ? [target.targetMl] : [],
  };
}

export function createQolTrend({ t, trendDays }: ReportContext): Trend {
  return {
    label: t('report.pdf.qol.score'),
    shape: 'line',
    color: PRINT_COLORS.violet,
    points: trendDays.flatMap(({ qolEntry }, dayIndex) =>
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
  return joinWithCommas([
    formatParameterName(parameter, context),
    parameter.unit,
  ]);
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
    axisValues: getLineAxisBounds(values.map(({ value }) => value)),
  };
}
