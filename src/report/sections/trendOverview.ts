import { isWeightSeries } from '../../domain/report/parameterSeries';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import { createTrendChart } from '../charts/createTrendChart';
import type { Trend } from '../charts/trend.type';
import {
  createParameterTrend,
  createVolumeTrend,
  DAY_MARKERS,
} from '../charts/trends';
import type { Section } from '../layout/block.type';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';

const NUTRITION_METRICS = ['PN', 'EN'] as const;
const OUTPUT_METRICS = ['urine', 'stool', 'nappy'] as const;

/** Returns the dates whose prescriptions differ from those of the day before. Entering the first one is no change. */
function listPrescriptionChangeDates({
  prescriptions,
  range,
  period,
  previousPeriod,
}: ReportContext): LocalDate[] {
  const firstPrescribedDate = [...previousPeriod.days, ...period.days].find(
    day => day.prescriptions.length > 0,
  )?.date;
  const dates = prescriptions.flatMap(({ startDate, endDate, status }) => {
    if (endDate === null) {
      return [startDate];
    }
    // "End" takes effect on its own date, whereas an end date is inclusive.
    return [
      startDate,
      status === 'ended' ? endDate : addDaysToDate(endDate, 1),
    ];
  });
  return [...new Set(dates)]
    .filter(date => date > range.from && date <= range.to)
    .filter(date => date !== firstPrescribedDate)
    .sort();
}

function listTrends(context: ReportContext): Trend[] {
  const { includesSection, parameterSeries } = context;
  const weightSeries = includesSection('parameters')
    ? parameterSeries.filter(isWeightSeries)
    : [];
  const metrics = [
    ...(includesSection('nutrition') ? NUTRITION_METRICS : []),
    ...(includesSection('fluids') ? OUTPUT_METRICS : []),
  ];
  return [
    ...weightSeries.map(series => createParameterTrend(series, context)),
    ...metrics.map(metric => createVolumeTrend(metric, context)),
  ];
}

/** Explains only the marks that the chart has. */
function formatLegend(
  trends: Trend[],
  changeDates: LocalDate[],
  { t, formatDate }: ReportContext,
): string {
  const points = trends.flatMap(trend => trend.points);
  return [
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
  ]
    .filter(Boolean)
    .join(' ');
}

export function createTrendOverview(context: ReportContext): Section {
  const { t, includesSection, widthPx } = context;
  const trends = listTrends(context);
  const changeDates = includesSection('nutrition')
    ? listPrescriptionChangeDates(context)
    : [];
  const legend = formatLegend(trends, changeDates, context);
  return {
    title: t('report.pdf.trends.title'),
    contents: [createTrendChart(trends, context, changeDates)],
    footnote: legend !== '' && createFootnote(legend, widthPx),
  };
}
