import type { DailySummary } from '../summary/dailySummary';
import { getDatePart } from '../time/wallClock';
import type { ReportData } from './reportData';

const MIN_TREND_DAY_COUNT = 30;

/** Omits the empty days at the start of a long range, which would compress every trend into a corner. */
export function listTrendDays({
  period: { days },
  parameterSeries,
}: ReportData): DailySummary[] {
  const firstValueDates = parameterSeries.map(({ values }) =>
    getDatePart(values[0]!.at),
  );
  const firstIndex = days.findIndex(
    day =>
      day.prescriptions.length > 0 ||
      day.balance !== null ||
      day.qolEntry !== null ||
      firstValueDates.includes(day.date),
  );
  return days.slice(-Math.max(MIN_TREND_DAY_COUNT, days.length - firstIndex));
}
