import { isWeightSeries } from '../../domain/report/parameterSeries';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import { createTrendChart } from '../charts/createTrendChart';
import { createTrendLegend } from '../charts/createTrendLegend';
import type { Trend } from '../charts/trend.type';
import { createParameterTrend, createVolumeTrend } from '../charts/trends';
import type { Section } from '../layout/block.type';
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

export function createTrendOverview(context: ReportContext): Section {
  const { t, includesSection } = context;
  const trends = listTrends(context);
  const changeDates = includesSection('nutrition')
    ? listPrescriptionChangeDates(context)
    : [];
  const chart = createTrendChart(trends, context, changeDates);
  return {
    title: t('report.pdf.trends.title'),
    contents: [chart],
    footnote: createTrendLegend(trends, context, changeDates),
    // Without trends, as in a report of photos alone, page one would be nearly blank.
    endsFirstPage: chart !== null,
  };
}
