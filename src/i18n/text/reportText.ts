import type { Report } from '../../domain/entities/report';
import type { CsvKind } from '../../domain/report/reportOptions';
import { countRangeDays, type DateRange } from '../../domain/time/localDate';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import type { Localization } from '../localization';

/** `10 December 2026 to 8 January 2027`, or one date for a single day. */
export function formatDateRange(
  { from, to }: DateRange,
  { t, format }: Localization,
  formatDate = format.dateWithYear,
): string {
  return from === to
    ? formatDate(to)
    : t('common.dateRange', { from: formatDate(from), to: formatDate(to) });
}

export function formatRangeLength(
  range: DateRange,
  { t }: Localization,
): string {
  return t('report.dayCount', { count: countRangeDays(range) });
}

/** `steadyline-report-2026-12-10_2027-01-08`. It omits the patient's name, because file names appear in other apps. */
export function formatExportBaseName(
  content: 'report' | CsvKind,
  { from, to }: DateRange,
  { t }: Localization,
): string {
  return `steadyline-${t(`report.fileNames.${content}`)}-${from}_${to}`;
}

export function formatCreationTime(
  { createdAt }: Report,
  { t, format }: Localization,
): string {
  return t('report.history.createdAt', {
    date: format.shortDateWithYear(getDatePart(createdAt)),
    time: format.time(getTimePart(createdAt)),
  });
}
