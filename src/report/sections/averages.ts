import type { ReportSection } from '../../domain/entities/report';
import { hasSeveralDoses } from '../../domain/nutrition/doses';
import { computeAverageWeeklyVolume } from '../../domain/report/weeklyVolume';
import {
  type DailyMetric,
  getMetricValue,
} from '../../domain/summary/dailyMetrics';
import {
  computeMetricStatistics,
  countUnknownEnergyDays,
  listZeroFilledDays,
  type MetricStatistics,
} from '../../domain/summary/metricStatistics';
import {
  formatMetricNumber,
  formatMetricPerKg,
  getMetricUnit,
} from '../../i18n/text/metricText';
import type { Section } from '../layout/block.type';
import { type Cell, type Column, createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';

type AverageDefinition = {
  metric: DailyMetric;
  section: ReportSection;
};

type AverageRow = AverageDefinition & {
  current: MetricStatistics | null;
  previous: MetricStatistics | null;
  unknownEnergyDayCount: number;
};

const DEFINITIONS: AverageDefinition[] = [
  { metric: 'PN', section: 'nutrition' },
  { metric: 'pnEnergy', section: 'nutrition' },
  { metric: 'EN', section: 'nutrition' },
  { metric: 'enEnergy', section: 'nutrition' },
  { metric: 'IV', section: 'nutrition' },
  { metric: 'drink', section: 'fluids' },
  { metric: 'urine', section: 'fluids' },
  { metric: 'stool', section: 'fluids' },
  { metric: 'stoolCount', section: 'fluids' },
  { metric: 'vomit', section: 'fluids' },
  { metric: 'nappy', section: 'fluids' },
  { metric: 'balance', section: 'fluids' },
  { metric: 'qol', section: 'qol' },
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
      unknownEnergyDayCount: countUnknownEnergyDays(period, definition.metric),
    }))
    .filter(
      row => row.current || row.previous || row.unknownEnergyDayCount > 0,
    );
}

function formatAverage(
  { metric }: AverageRow,
  average: number,
  context: ReportContext,
): string {
  return [formatMetricNumber(average, metric, context), getMetricUnit(metric)]
    .filter(Boolean)
    .join('\u00a0');
}

function getCurrentAverageCell(row: AverageRow, context: ReportContext): Cell {
  const { current, unknownEnergyDayCount: count } = row;
  if (current) {
    return {
      text: formatAverage(row, current.average, context),
      style: 'strong',
    };
  }
  return count === 0
    ? null
    : {
        text: context.t('report.pdf.averages.unknownEnergy', { count }),
        style: 'incomplete',
      };
}

function formatExtremes(
  { metric, current }: AverageRow,
  context: ReportContext,
): string | null {
  if (current === null) {
    return null;
  }
  const lowest = formatMetricNumber(current.lowest, metric, context);
  const highest = formatMetricNumber(current.highest, metric, context);
  if (lowest === highest) {
    return lowest;
  }
  // A dash beside a sign is hard to read.
  return metric === 'balance'
    ? context.t('report.pdf.averages.signedRange', { lowest, highest })
    : `${lowest}–${highest}`;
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
      getCell: row => getCurrentAverageCell(row, context),
    },
    {
      label: t('report.pdf.averages.perKg'),
      getCell: ({ metric, current }) =>
        current && formatMetricPerKg(current.averagePerKg, metric, context),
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

/** True when a day without an entry counts as 0, because its bag started after midnight. */
function countsUnrecordedDay({ period }: ReportContext): boolean {
  return (['PN', 'EN'] as const).some(type =>
    listZeroFilledDays(period, type).some(
      day => day.nutrition[type].state === 'notRecorded',
    ),
  );
}

export function createAveragesSection(context: ReportContext): Section {
  const { t, period, prescriptions, includesSection, widthPx } = context;
  const methods = [
    t('report.pdf.averages.method'),
    includesSection('nutrition') &&
      countsUnrecordedDay(context) &&
      t('report.pdf.averages.lateStartMethod'),
    includesSection('nutrition') &&
      !!computeAverageWeeklyVolume(period) &&
      t('report.pdf.averages.weeklyMethod'),
    includesSection('nutrition') &&
      prescriptions.some(hasSeveralDoses) &&
      t('report.pdf.averages.doseMethod'),
  ];
  return {
    title: t('report.pdf.averages.title'),
    contents: [
      createTable(listAverageRows(context), listColumns(context), widthPx),
    ],
    footnote: createFootnote(methods, widthPx),
  };
}
