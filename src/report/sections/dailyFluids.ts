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

/** `850 [600]` when the day's total is 850 mL and the target is compared with 600 mL. */
function getVolumeCell(
  day: DailySummary,
  kind: IntakeOutputKind,
  context: ReportContext,
): Cell {
  const target = getTargetStatus(day, kind);
  const total = formatWholeNumber(day.totals[kind].volumeMl, context);
  const counted = formatWholeNumber(target?.countedMl ?? null, context);
  const text =
    counted === null || counted === total
      ? total
      : `${total ?? ''} [${counted}]`.trim();
  return createFlaggedCell(text, target?.flag);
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

function getRemarkCell(
  { balance, isPastDay }: DailySummary,
  { t }: ReportContext,
): Cell {
  if (balance === null) {
    return null;
  }
  if (balance.partialReasons.length === 0) {
    return isPastDay
      ? null
      : { text: t('report.pdf.fluids.unfinished'), style: 'incomplete' };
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
      getCell: day => getVolumeCell(day, kind, context),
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
      getCell: day => getRemarkCell(day, context),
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
  const legends: string[] = [t('report.pdf.fluids.legend')];
  if (days.some(day => Object.values(day.targets).some(Boolean))) {
    legends.push(t('report.pdf.fluids.targetLegend'));
  }
  return {
    title: t('report.pdf.fluids.title'),
    contents: [
      days.some(hasFluidEntries) &&
        createTable(days, listColumns(context), widthPx),
    ],
    footnote: createFootnote(legends.join(' '), widthPx),
  };
}
