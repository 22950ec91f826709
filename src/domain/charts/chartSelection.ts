import { CATEGORIES, type Category } from '../entities/category';
import type { Parameter, ParameterValue } from '../entities/parameter';
import { type DailyMetric, getMetricValue } from '../summary/dailyMetrics';
import type { PeriodSummary } from '../summary/periodSummary';
import { createDayBar, isBarVisible } from './dayBar';

/** Everything that any chart of one range needs. */
export type ChartData = {
  period: PeriodSummary;
  parameters: Parameter[];
  /** Of every parameter, oldest first. */
  parameterValues: ParameterValue[];
};

export type MetricGroup = 'balance' | Category;

export type MetricSelection = {
  kind: 'metric';
  group: MetricGroup;
  metric: DailyMetric;
  /** The group's metrics that have something to draw. */
  availableMetrics: DailyMetric[];
};

export type ParameterSelection = {
  kind: 'parameter';
  parameter: Parameter;
  values: ParameterValue[];
};

export type ChartSelection = MetricSelection | ParameterSelection;

const METRIC_GROUPS: MetricGroup[] = ['balance', ...CATEGORIES];

const SECONDARY_METRICS: Partial<Record<MetricGroup, DailyMetric>> = {
  PN: 'pnEnergy',
  EN: 'enEnergy',
  stool: 'stoolCount',
};

function listAvailableMetrics(
  { days }: PeriodSummary,
  group: MetricGroup,
): DailyMetric[] {
  const metrics: DailyMetric[] = [];
  if (days.some(day => isBarVisible(createDayBar(day, group)))) {
    metrics.push(group);
  }
  const secondaryMetric = SECONDARY_METRICS[group];
  if (
    secondaryMetric &&
    days.some(day => getMetricValue(day, secondaryMetric) !== null)
  ) {
    metrics.push(secondaryMetric);
  }
  return metrics;
}

/** The prefix keeps an imported id such as `urine` distinct from the `DailyMetric` of that name. */
export function getParameterChartKey(parameterId: string): string {
  return `parameter:${parameterId}`;
}

/** `key` is a `DailyMetric` or a parameter's chart key. Any other key selects the balance. */
export function resolveChartSelection(
  key: string | undefined,
  { period, parameters, parameterValues }: ChartData,
): ChartSelection {
  const matchingGroup = METRIC_GROUPS.find(
    group => key === group || (!!key && key === SECONDARY_METRICS[group]),
  );
  const parameter = parameters.find(
    ({ id }) => getParameterChartKey(id) === key,
  );
  if (parameter) {
    const values = parameterValues.filter(
      ({ parameterId }) => parameterId === parameter.id,
    );
    return { kind: 'parameter', parameter, values };
  }
  const group = matchingGroup ?? 'balance';
  const availableMetrics = listAvailableMetrics(period, group);
  const metric =
    availableMetrics.find(candidate => candidate === key) ??
    availableMetrics[0] ??
    group;
  return { kind: 'metric', group, metric, availableMetrics };
}

/** A hidden category is offered while it has something to draw, because its entries still count. */
export function listMetricGroups(
  period: PeriodSummary,
  enabledCategories: Category[],
  selection: ChartSelection,
): MetricGroup[] {
  return METRIC_GROUPS.filter(
    group =>
      group === 'balance' ||
      enabledCategories.includes(group) ||
      (selection.kind === 'metric' && selection.group === group) ||
      listAvailableMetrics(period, group).length > 0,
  );
}
