import type { ReportSection } from '../domain/entities/report';
import type { ReportData } from '../domain/report/reportData';
import { countDaysBetween, type LocalDate } from '../domain/time/localDate';
import { memoizeFunction } from '../helpers/memoize.helper';
import type { Localization } from '../i18n/localization';

/** What every section is built from. */
export type ReportContext = ReportData &
  Localization & {
    widthPx: number;
    includesSection(section: ReportSection): boolean;
    getDayIndex(date: LocalDate): number;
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
  return {
    ...data,
    ...localization,
    widthPx,
    includesSection: section => data.sections.includes(section),
    // Each date recurs in several tables, and Intl formatting is slow on Hermes.
    getDayIndex: memoizeFunction(date =>
      countDaysBetween(data.range.from, date),
    ),
    formatDate: memoizeFunction(
      showsYear ? format.shortDateWithYear : format.shortDate,
    ),
    formatRowDate: memoizeFunction(
      showsYear ? format.shortDateWithYear : format.shortDateWithWeekday,
    ),
  };
}
