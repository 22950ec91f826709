import type { IntakeOutputKind } from '../../domain/entities/category';
import {
  differsFromTotal,
  TARGET_KINDS,
} from '../../domain/report/targetVolumes';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { VolumeTotal } from '../../domain/summary/intakeOutputTotals';
import type { TargetStatuses } from '../../domain/summary/targetStatus';
import type { Block, Section } from '../layout/block.type';
import { type Cell, type Column, createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';
import { createBalanceColumn, listBalanceLegends } from './balanceColumn';
import {
  createDateColumn,
  createFlaggedCell,
  dropLeadingDays,
  formatOptionalValue,
} from './commonColumns';

const COUNTED_KINDS = ['stool', 'nappy', 'vomit'] as const;

function isPartlyMeasured({ entryCount, measuredCount }: VolumeTotal): boolean {
  return measuredCount > 0 && measuredCount < entryCount;
}

/** `5 (3)` when only three of five entries have a volume. */
function formatEntryCount(total: VolumeTotal): string | null {
  if (total.entryCount === 0) {
    return null;
  }
  return isPartlyMeasured(total)
    ? `${total.entryCount}\u00a0(${total.measuredCount})`
    : `${total.entryCount}`;
}

function createCountColumn(
  kind: (typeof COUNTED_KINDS)[number],
  { t }: ReportContext,
): Column<DailySummary> {
  return {
    label: t(`report.pdf.fluids.counts.${kind}`),
    getCell: ({ totals }) => formatEntryCount(totals[kind]),
  };
}

function createVolumeColumn(
  kind: IntakeOutputKind,
  context: ReportContext,
): Column<DailySummary> {
  return {
    label: context.t(`report.pdf.fluids.volumes.${kind}`),
    getCell: ({ totals }) =>
      formatOptionalValue(totals[kind].volumeMl, context),
  };
}

/** Adds a second column when the target applies to another volume than the day's total. */
function listTargetColumns(
  kind: keyof TargetStatuses,
  context: ReportContext,
): Column<DailySummary>[] {
  const { t, period } = context;
  const totalColumn = createVolumeColumn(kind, context);
  const hasTarget = period.days[0]!.targets[kind] !== null;
  if (!hasTarget) {
    return [totalColumn];
  }
  const getCell = ({ targets }: DailySummary): Cell => {
    const { countedMl, flag } = targets[kind]!;
    return createFlaggedCell(formatOptionalValue(countedMl, context), flag);
  };
  return period.days.some(day => differsFromTotal(day, kind))
    ? [
        totalColumn,
        { label: t(`report.pdf.fluids.targetVolumes.${kind}`), getCell },
      ]
    : [{ ...totalColumn, getCell }];
}

function listColumns(context: ReportContext): Column<DailySummary>[] {
  const { t } = context;
  return [
    createDateColumn(context),
    ...listTargetColumns('drink', context),
    {
      label: t('report.pdf.fluids.totalIn'),
      getCell: ({ balance }) =>
        formatOptionalValue(balance?.inMl ?? null, context),
    },
    ...listTargetColumns('urine', context),
    createCountColumn('stool', context),
    ...listTargetColumns('stool', context),
    createCountColumn('nappy', context),
    createVolumeColumn('nappy', context),
    createCountColumn('vomit', context),
    createVolumeColumn('vomit', context),
    createBalanceColumn(context),
  ];
}

/** Explains only the marks and columns that the table has. */
function createLegend(context: ReportContext): Block | null {
  const { t, widthPx } = context;
  const { days } = context.period;
  const hasTargetColumn = (kind: keyof TargetStatuses): boolean =>
    days.some(day => differsFromTotal(day, kind));
  const sentences = [
    ...listBalanceLegends(context),
    t('report.pdf.fluids.legend.totalIn'),
    ...TARGET_KINDS.filter(hasTargetColumn).map(kind =>
      t(`report.pdf.fluids.legend.${kind}`),
    ),
    days.some(day => TARGET_KINDS.some(kind => day.targets[kind]?.flag)) &&
      t('report.pdf.fluids.legend.flag'),
    days.some(day =>
      COUNTED_KINDS.some(kind => isPartlyMeasured(day.totals[kind])),
    ) && t('report.pdf.fluids.legend.partlyMeasured'),
  ];
  return createFootnote(sentences, widthPx);
}

export function hasFluidEntries(day: DailySummary): boolean {
  return day.subtotals.length > 0;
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
    footnote: createLegend(context),
  };
}
