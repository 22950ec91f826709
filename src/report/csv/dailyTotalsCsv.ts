import type { NutritionType } from '../../domain/entities/category';
import { listMissingPrescriptions } from '../../domain/report/reportExceptions';
import {
  type DailyMetric,
  getMetricValue,
} from '../../domain/summary/dailyMetrics';
import type { DailySummary } from '../../domain/summary/dailySummary';
import { type CsvRow, type CsvValue, formatCsv } from './formatCsv';

type ValueGetter = (day: DailySummary) => CsvValue;

function selectMetric(metric: DailyMetric): ValueGetter {
  return day => getMetricValue(day, metric);
}

function selectUnrecordedCount(type: NutritionType): ValueGetter {
  return day => listMissingPrescriptions(day, type).length || null;
}

/** Spreadsheets may refer to columns by position, so add new ones at the end. */
const COLUMNS: Record<string, ValueGetter> = {
  date: day => day.date,
  pn_prescribed_ml: day => day.nutrition.PN.prescribedMl,
  pn_given_ml: selectMetric('PN'),
  pn_adherence_percent: day => day.nutrition.PN.adherencePercent,
  en_prescribed_ml: day => day.nutrition.EN.prescribedMl,
  en_given_ml: selectMetric('EN'),
  en_adherence_percent: day => day.nutrition.EN.adherencePercent,
  drinks_ml: selectMetric('drink'),
  urine_ml: selectMetric('urine'),
  stool_count: selectMetric('stoolCount'),
  stool_ml: selectMetric('stool'),
  balance_ml: selectMetric('balance'),
  qol_score: selectMetric('qol'),
  balance_partial_reasons: day => day.balance?.partialReasons.join(' ') ?? null,
  pn_state: day => day.nutrition.PN.state,
  pn_unrecorded_count: selectUnrecordedCount('PN'),
  pn_given_kcal: selectMetric('pnEnergy'),
  en_state: day => day.nutrition.EN.state,
  en_unrecorded_count: selectUnrecordedCount('EN'),
  en_given_kcal: selectMetric('enEnergy'),
  iv_given_ml: selectMetric('IV'),
  vomit_drain_ml: selectMetric('vomit'),
  nappy_count: day => day.totals.nappy.entryCount || null,
  nappy_ml: selectMetric('nappy'),
};

function toRow(day: DailySummary): CsvRow<string> {
  return Object.fromEntries(
    Object.entries(COLUMNS).map(([column, getValue]) => [
      column,
      getValue(day),
    ]),
  );
}

export function formatDailyTotalsCsv(days: DailySummary[]): string {
  return formatCsv(Object.keys(COLUMNS), days.map(toRow));
}
