import type { ReportSection } from '../domain/entities/report';
import type { ReportData } from '../domain/report/reportData';
import { listTrendDays } from '../domain/report/trendDays';
import type { DailySummary } from '../domain/summary/dailySummary';
import { countDaysBetween, type LocalDate } from '../domain/time/localDate';
import { memoizeFunction } from '../helpers/memoize.helper';
import type { Localization } from '../i18n/localization';
import { VALUE_FRACTION_DIGITS } from '../i18n/text/parameterText';

/** What every section is built from. */
export type ReportContext = ReportData &
  Localization & {
    widthPx: number;
    includesSection(section: ReportSection): boolean;
    /** The days on the date axis of every trend. */
    trendDays: DailySummary[];
    /** Returns the index of `date` in `trendDays`. */
    getDayIndex(date: LocalDate): number;
    /** A recorded value or a sum of them, with all its decimals. */
    formatValue(value: number): string;
    formatPercent(percentage: number): string;
    /** `8 Jan`, with the year in a long report. */
    formatDate(date: LocalDate): string;
    /** `Fri 8 Jan`, with the year instead of the weekday in a long report. */
    formatRowDate(date: LocalDate): string;
  };

const MAX_DAY_COUNT_WITHOUT_YEAR = 120;

export function createReportContext(
  data: ReportData,
  localization: Localization,
  widthPx: number,
): ReportContext {
  const { format } = localization;
  const showsYear = data.period.days.length > MAX_DAY_COUNT_WITHOUT_YEAR;
  const trendDays = listTrendDays(data);
  return {
    ...data,
    ...localization,
    widthPx,
    includesSection: section => data.sections.includes(section),
    trendDays,
    getDayIndex: date => countDaysBetween(trendDays[0]!.date, date),
    // Values and dates recur in the daily tables, and Intl formatting is slow on Hermes.
    formatValue: memoizeFunction(value =>
      format.number(value, VALUE_FRACTION_DIGITS),
    ),
    formatPercent: memoizeFunction(format.percent),
    formatDate: memoizeFunction(
      showsYear ? format.shortDateWithYear : format.shortDate,
    ),
    formatRowDate: memoizeFunction(
      showsYear ? format.shortDateWithYear : format.shortDateWithWeekday,
    ),
  };
}
