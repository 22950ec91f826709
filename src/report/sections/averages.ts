import type { ReportSection } from '../../domain/entities/report';
import {
  type DailyMetric,
  getMetricValue,
} from '../../domain/summary/dailyMetrics';
import {
  computeMetricStatistics,
  type MetricStatistics,
} from '../../domain/summary/metricStatistics';
import type { Section } from '../layout/block.type';
import { type Column, createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';

type AverageDefinition = {
  metric: DailyMetric;
  section: ReportSection;
  unit: 'mL' | 'kcal' | '/\u00a0100' | '';
};

type AverageRow = AverageDefinition & {
  current: MetricStatistics | null;
  previous: MetricStatistics | null;
};

const DEFINITIONS: AverageDefinition[] = [
  { metric: 'PN', section: 'nutrition', unit: 'mL' },
  { metric: 'pnEnergy', section: 'nutrition', unit: 'kcal' },
  { metric: 'EN', section: 'nutrition', unit: 'mL' },
  { metric: 'enEnergy', section: 'nutrition', unit: 'kcal' },
  { metric: 'IV', section: 'nutrition', unit: 'mL' },
  { metric: 'drink', section: 'fluids', unit: 'mL' },
  { metric: 'urine', section: 'fluids', unit: 'mL' },
  { metric: 'stool', section: 'fluids', unit: 'mL' },
  { metric: 'stoolCount', section: 'fluids', unit: '' },
  { metric: 'vomit', section: 'fluids', unit: 'mL' },
  { metric: 'nappy', section: 'fluids', unit: 'mL' },
  { metric: 'balance', section: 'fluids', unit: 'mL' },
  { metric: 'qol', section: 'qol', unit: '/\u00a0100' },
];

/** Keeps a metric recorded only in the previous period, because stopping PN is a finding. */
function listAverageRows({
  period,
  previousPeriod,
  includesSection,
}: ReportContext): AverageRow[] {
  const days = [...period.days, ...previousPeriod.days];
  return DEFINITIONS.filter(({ section }) => includesSection(section))
    .filter(({ metric }) =>
      days.some(day => getMetricValue(day, metric) !== null),
    )
    .map(definition => ({
      ...definition,
      current: computeMetricStatistics(period, definition.metric),
      previous: computeMetricStatistics(previousPeriod, definition.metric),
    }))
    .filter(({ current, previous }) => current !== null || previous !== null);
}

function formatAverage(
  { metric, unit }: AverageRow,
  average: number,
  { format }: ReportContext,
): string {
  return metric === 'balance'
    ? format.signedVolume(average)
    : format.quantity(average, unit, metric === 'stoolCount' ? 1 : 0);
}

function formatPerKg(
  { metric, unit, current }: AverageRow,
  { format }: ReportContext,
): string | null {
  const averagePerKg = current?.averagePerKg ?? null;
  const isDoseOrLoss =
    metric !== 'balance' && (unit === 'mL' || unit === 'kcal');
  return isDoseOrLoss && averagePerKg !== null
    ? format.quantity(averagePerKg, unit, 0)
    : null;
}

/** A dash beside a sign is hard to read, so a signed range uses a word. */
function formatExtremes(
  { metric, current }: AverageRow,
  { t, format }: ReportContext,
): string | null {
  if (current === null) {
    return null;
  }
  return metric === 'balance'
    ? t('report.pdf.averages.signedRange', {
        lowest: format.signedNumber(current.lowest),
        highest: format.signedNumber(current.highest),
      })
    : `${format.number(current.lowest)}–${format.number(current.highest)}`;
}

function listColumns(context: ReportContext): Column<AverageRow>[] {
  const { t, period } = context;
  return [
    {
      label: '',
      isText: true,
      getCell: ({ metric }) => t(`report.pdf.metrics.${metric}`),
    },
    {
      label: t('report.pdf.averages.thisPeriod'),
      getCell: row =>
        row.current && {
          text: formatAverage(row, row.current.average, context),
          style: 'strong',
        },
    },
    {
      label: t('report.pdf.averages.perKg'),
      getCell: row => formatPerKg(row, context),
    },
    {
      label: t('report.pdf.averages.extremes'),
      getCell: row => formatExtremes(row, context),
    },
    {
      label: t('report.pdf.averages.dayCount'),
      getCell: ({ current }) => `${current?.dayCount ?? 0}`,
    },
    {
      label: t('report.pdf.averages.previousPeriod', {
        count: period.days.length,
      }),
      getCell: row =>
        row.previous && formatAverage(row, row.previous.average, context),
    },
    {
      label: t('report.pdf.averages.dayCount'),
      getCell: ({ previous }) => previous && `${previous.dayCount}`,
    },
  ];
}

export function createAveragesSection(context: ReportContext): Section {
  const { t, widthPx } = context;
  return {
    title: t('report.pdf.averages.title'),
    contents: [
      createTable(listAverageRows(context), listColumns(context), widthPx),
    ],
    footnote: createFootnote(t('report.pdf.averages.method'), widthPx),
  };
}
