import type { LocalDate } from '../../domain/time/localDate';
import type { Block } from '../layout/block.type';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';
import type { Trend } from './trend.type';
import { DAY_MARKERS } from './trends';

/** Explains only the marks that the chart has. */
export function createTrendLegend(
  trends: Trend[],
  { t, formatDate, widthPx }: ReportContext,
  changeDates: LocalDate[] = [],
): Block | null {
  const points = trends.flatMap(trend => trend.points);
  const sentences = [
    changeDates.length > 0 &&
      t('report.pdf.trends.changes', {
        dates: changeDates.map(formatDate).join(', '),
      }),
    trends.some(
      trend => trend.points.length > 0 && trend.referenceValues?.length,
    ) && t('report.pdf.trends.limit'),
    points.some(point => point.marker === DAY_MARKERS.skipped) &&
      t('report.pdf.trends.skipped'),
    points.some(point => point.marker === DAY_MARKERS.notRecorded) &&
      t('report.pdf.trends.notRecorded'),
    points.some(point => point.isIncomplete) &&
      t('report.pdf.trends.incomplete'),
  ];
  return createFootnote(sentences, widthPx);
}
