import type { RangeFlag } from '../../domain/parameters/rangeFlag';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { LocalDate } from '../../domain/time/localDate';
import type { Cell, Column } from '../layout/createTable';
import type { ReportContext } from '../reportContext';

export const FLAG_ARROWS: Record<RangeFlag, string> = { low: '▼', high: '▲' };

/** The arrow carries the flag in greyscale. */
export function createFlaggedCell(
  text: string | null,
  flag: RangeFlag | null | undefined,
): Cell {
  return text !== null && flag
    ? { text: `${FLAG_ARROWS[flag]}\u00a0${text}`, style: 'flagged' }
    : text;
}

export function formatOptionalValue(
  value: number | null,
  { formatValue }: ReportContext,
): string | null {
  return value === null ? null : formatValue(value);
}

export function createDateColumn({
  t,
  formatRowDate,
}: ReportContext): Column<{ date: LocalDate }> {
  return {
    label: t('common.date'),
    isText: true,
    getCell: ({ date }) => formatRowDate(date),
  };
}

/** Drops the days before the first match, so that a new diary does not print pages of empty rows. */
export function dropLeadingDays(
  days: DailySummary[],
  hasContent: (day: DailySummary) => boolean,
): DailySummary[] {
  const firstIndex = days.findIndex(hasContent);
  return firstIndex === -1 ? [] : days.slice(firstIndex);
}
