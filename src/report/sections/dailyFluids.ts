import { getTargetStatus } from '../../domain/charts/dayBar';
import type { IntakeOutputKind } from '../../domain/entities/category';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { VolumeTotal } from '../../domain/summary/intakeOutputTotals';
import { createTrendChart } from '../charts/createTrendChart';
import { createVolumeTrend } from '../charts/trends';
import type { Section } from '../layout/block.type';
import { type Cell, type Column, createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';
import {
  createDateColumn,
  createFlaggedCell,
  dropLeadingDays,
  formatWholeNumber,
} from './commonColumns';

/** `5 (3)` when only three of five entries have a volume. */
function formatEntryCount({
  entryCount,
  measuredCount,
}: VolumeTotal): string | null {
  if (entryCount === 0) {
    return null;
  }
  const isPartlyMeasured = measuredCount > 0 && measuredCount < entryCount;
  return isPartlyMeasured
    ? `${entryCount}\u00a0(${measuredCount})`
    : `${entryCount}`;
}

function getBalanceCell(
  { balance }: DailySummary,
  { format }: ReportContext,
): Cell {
  return (
    balance && {
      text: format.signedNumber(balance.balanceMl),
      style: balance.partialReasons.length > 0 ? 'incomplete' : 'strong',
    }
  );
}

function getPartialReasonCell(
  { balance }: DailySummary,
  { t }: ReportContext,
): Cell {
  if (!balance?.partialReasons.length) {
    return null;
  }
  const reasons = balance.partialReasons.map(reason =>
    t(`report.pdf.fluids.partialReasons.${reason}`),
  );
  return {
    text: t('report.pdf.fluids.partial', { reasons: reasons.join(', ') }),
    style: 'incomplete',
  };
}

function listColumns(context: ReportContext): Column<DailySummary>[] {
  const { t } = context;

  function createVolumeColumn(kind: IntakeOutputKind): Column<DailySummary> {
    return {
      label: t(`report.pdf.fluids.volumes.${kind}`),
      getCell: day =>
        createFlaggedCell(
          formatWholeNumber(day.totals[kind].volumeMl, context),
          getTargetStatus(day, kind)?.flag,
        ),
    };
  }

  function createCountColumn(
    kind: 'stool' | 'vomit' | 'nappy',
  ): Column<DailySummary> {
    return {
      label: t(`report.pdf.fluids.counts.${kind}`),
      getCell: ({ totals }) => formatEntryCount(totals[kind]),
    };
  }

  return [
    createDateColumn(context),
    createVolumeColumn('drink'),
    {
      label: t('report.pdf.fluids.totalIn'),
      getCell: ({ balance }) =>
        formatWholeNumber(balance?.inMl ?? null, context),
    },
    createVolumeColumn('urine'),
    createCountColumn('stool'),
    createVolumeColumn('stool'),
    createCountColumn('nappy'),
    createVolumeColumn('nappy'),
    createCountColumn('vomit'),
    createVolumeColumn('vomit'),
    {
      label: t('report.pdf.fluids.balance'),
      getCell: day => getBalanceCell(day, context),
    },
    {
      label: '',
      isText: true,
      getCell: day => getPartialReasonCell(day, context),
    },
  ];
}

function hasFluidEntries(day: DailySummary): boolean {
  return day.subtotals.length > 0;
}

export function createBalanceTrendSection(context: ReportContext): Section {
  const { t, period, widthPx } = context;
  const trends = [
    createVolumeTrend('drink', context),
    createVolumeTrend('balance', context),
  ];
  return {
    title: t('report.pdf.metrics.balance'),
    contents: [
      period.days.some(hasFluidEntries) && createTrendChart(trends, context),
    ],
    footnote: createFootnote(t('report.pdf.trends.incomplete'), widthPx),
  };
}

export function createDailyFluidsSection(context: ReportContext): Section {
  const { t, period, widthPx } = context;
  const days = dropLeadingDays(
    period.days,
    day => hasFluidEntries(day) || day.balance !== null,
  );
  return {
    title: t('report.pdf.fluids.title'),
    contents: [
      days.some(hasFluidEntries) &&
        createTable(days, listColumns(context), widthPx),
    ],
    footnote: createFootnote(t('report.pdf.fluids.legend'), widthPx),
  };
}
