import type { ChartSelection } from '../../domain/charts/chartSelection';
import {
  createDayBar,
  getNutritionType,
  getTargetStatus,
  isEnergyMetric,
} from '../../domain/charts/dayBar';
import { listPartialReasonKeys } from '../../domain/summary/partialReasonKeys';
import type { NutritionType } from '../../domain/entities/category';
import { groupValuesByDate } from '../../domain/parameters/parameterStatistics';
import type { RangeFlag } from '../../domain/parameters/rangeFlag';
import {
  type DailyMetric,
  getMetricValue,
} from '../../domain/summary/dailyMetrics';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { LocalDate } from '../../domain/time/localDate';
import type { Localization } from '../localization';
import { formatMetricNumber, formatMetricValue } from './metricText';
import { describeParameterDay } from './parameterDayText';

/** One day of a chart in words, for its tooltip and its row. */
export type ChartDayText = {
  date: LocalDate;
  /** The value, or why there is none. */
  summary: string;
  hasValue: boolean;
  flag: RangeFlag | null;
  /** True for a past day whose scheduled nutrition has no entry. */
  isUnrecorded?: boolean;
  notes: string[];
};

function describeNutritionDay(
  day: DailySummary,
  metric: DailyMetric,
  type: NutritionType,
  localization: Localization,
): Pick<ChartDayText, 'summary' | 'notes'> {
  const { t, format } = localization;
  const { state, adherencePercent, unrecordedPrescriptions } =
    day.nutrition[type];
  const { value, prescribedValue } = createDayBar(day, metric);
  if (value === null) {
    const key = state === 'recorded' ? 'unknownEnergy' : state;
    return { summary: t(`charts.states.${key}`), notes: [] };
  }

  const notes: string[] = [];
  if (state === 'skipped') {
    notes.push(t('charts.states.skipped'));
  }
  if (adherencePercent !== null && !isEnergyMetric(metric)) {
    notes.push(format.percent(adherencePercent));
  }
  if (unrecordedPrescriptions.length > 0) {
    const key = day.isPastDay ? 'unrecordedCount' : 'dueCount';
    notes.push(
      t(`charts.day.${key}`, { count: unrecordedPrescriptions.length }),
    );
  }
  const summary =
    prescribedValue === null
      ? formatMetricValue(value, metric, localization)
      : t('charts.fraction', {
          part: formatMetricNumber(value, metric, localization),
          total: formatMetricValue(prescribedValue, metric, localization),
        });
  return { summary, notes };
}

function listNotes(
  day: DailySummary,
  metric: DailyMetric,
  localization: Localization,
): string[] {
  const { t, format } = localization;
  const notes: string[] = [];
  const { entryCount: stoolCount, volumeMl: stoolMl } = day.totals.stool;
  const partialReasons = listPartialReasonKeys(day);
  const countedMl = getTargetStatus(day, metric)?.countedMl ?? null;

  if (metric === 'balance' && partialReasons.length > 0) {
    const reasons = partialReasons.map(reason =>
      t(`charts.partialReasons.${reason}`),
    );
    notes.push(t('charts.day.partial', { reasons: reasons.join(', ') }));
  }
  if (metric === 'stool' && stoolCount > 0) {
    notes.push(formatMetricValue(stoolCount, 'stoolCount', localization));
  }
  if (metric === 'stoolCount' && stoolMl !== null) {
    notes.push(format.volume(stoolMl));
  }
  if (countedMl !== null && countedMl !== getMetricValue(day, metric)) {
    const key = metric === 'drink' ? 'otherDrinks' : 'withNappies';
    notes.push(t(`charts.day.${key}`, { volume: format.volume(countedMl) }));
  }
  return notes;
}

function describeMetricDay(
  day: DailySummary,
  metric: DailyMetric,
  localization: Localization,
): ChartDayText {
  const value = getMetricValue(day, metric);
  const nutritionType = getNutritionType(metric);
  const common = {
    date: day.date,
    hasValue: value !== null,
    flag: getTargetStatus(day, metric)?.flag ?? null,
  };
  if (nutritionType) {
    return {
      ...common,
      ...describeNutritionDay(day, metric, nutritionType, localization),
      isUnrecorded: day.nutrition[nutritionType].state === 'notRecorded',
    };
  }
  const notes = listNotes(day, metric, localization);
  if (value !== null) {
    return {
      ...common,
      notes,
      summary: formatMetricValue(value, metric, localization),
    };
  }
  const nappyMl = getTargetStatus(day, metric)?.countedMl ?? null;
  if (nappyMl !== null) {
    const summary = localization.format.volume(nappyMl);
    return {
      ...common,
      summary,
      hasValue: true,
      notes: [localization.t('charts.day.inNappies')],
    };
  }
  const hasEntry = day.subtotals.some(({ kind }) => kind === metric);
  const key = hasEntry ? 'notMeasured' : 'noEntry';
  return { ...common, notes, summary: localization.t(`charts.states.${key}`) };
}

export function describeChartDays(
  days: DailySummary[],
  selection: ChartSelection,
  localization: Localization,
): ChartDayText[] {
  if (selection.kind === 'metric') {
    return days.map(day =>
      describeMetricDay(day, selection.metric, localization),
    );
  }
  const valuesByDate = groupValuesByDate(selection.values);
  return days.map(({ date }) =>
    describeParameterDay(
      date,
      valuesByDate.get(date) ?? [],
      selection.parameter,
      localization,
    ),
  );
}
