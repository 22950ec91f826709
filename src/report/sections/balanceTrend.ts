import { createTrendChart } from '../charts/createTrendChart';
import { createTrendLegend } from '../charts/createTrendLegend';
import { createVolumeTrend } from '../charts/trends';
import type { Section } from '../layout/block.type';
import type { ReportContext } from '../reportContext';
import { hasFluidEntries } from './dailyFluids';

export function createBalanceTrendSection(context: ReportContext): Section {
  const { t, period } = context;
  const trends = [
    createVolumeTrend('drink', context),
    createVolumeTrend('balance', context),
  ];
  return {
    title: t('report.pdf.metrics.balance'),
    contents: [
      period.days.some(hasFluidEntries) && createTrendChart(trends, context),
    ],
    footnote: createTrendLegend(trends, context),
  };
}
