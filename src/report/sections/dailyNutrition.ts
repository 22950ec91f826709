import {
  NUTRITION_TYPES,
  type NutritionType,
} from '../../domain/entities/category';
import { listMissingPrescriptions } from '../../domain/report/reportExceptions';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { PeriodSummary } from '../../domain/summary/periodSummary';
import type { Section } from '../layout/block.type';
import { type Cell, type Column, createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';
import {
  createDateColumn,
  dropLeadingDays,
  formatOptionalValue,
} from './commonColumns';

const STYLE_BY_STATE = {
  recorded: 'plain',
  skipped: 'strong',
  running: 'incomplete',
  due: 'incomplete',
  notRecorded: 'incomplete',
  notPrescribed: 'muted',
} as const;

function usesType(day: DailySummary, type: NutritionType): boolean {
  return day.nutrition[type].state !== 'notPrescribed';
}

function hasStartedType(
  day: DailySummary,
  type: NutritionType,
  { firstEntryDates }: PeriodSummary,
): boolean {
  const firstEntryDate = type === 'IV' ? null : firstEntryDates[type];
  return (
    usesType(day, type) ||
    (firstEntryDate !== null && firstEntryDate < day.date)
  );
}

/** The volume or the day's state, then why the volume may be incomplete. */
function getGivenCell(
  day: DailySummary,
  type: NutritionType,
  context: ReportContext,
): Cell {
  const { t } = context;
  const { state, givenMl, runningCount } = day.nutrition[type];
  // IV fluids are often prescribed as needed, so "Not prescribed" would be false.
  if (type === 'IV' && state === 'notPrescribed') {
    return null;
  }
  const hasEntries = givenMl !== null;
  const missingCount = listMissingPrescriptions(day, type).length;
  const remarks = [
    hasEntries &&
      missingCount > 0 &&
      t('report.pdf.unrecordedCount', { count: missingCount }),
    hasEntries &&
      runningCount > 0 &&
      t('report.pdf.nutrition.runningCount', { running: runningCount }),
    hasEntries && !day.isPastDay && t('report.pdf.dayInProgress'),
  ].filter(Boolean);
  const text =
    state === 'recorded'
      ? formatOptionalValue(givenMl, context)
      : t(`charts.states.${state}`);
  return {
    text: [text, ...remarks].join('\n'),
    style: remarks.length > 0 ? 'incomplete' : STYLE_BY_STATE[state],
  };
}

function listTypeColumns(
  type: NutritionType,
  context: ReportContext,
): Column<DailySummary>[] {
  const { t, formatPercent } = context;
  const labelValues = { type: t(`report.pdf.abbreviations.${type}`) };
  const givenColumn: Column<DailySummary> = {
    label: t('report.pdf.nutrition.given', labelValues),
    getCell: day => getGivenCell(day, type, context),
  };
  if (type === 'IV') {
    return [givenColumn];
  }
  return [
    {
      label: t('report.pdf.nutrition.prescribed', labelValues),
      getCell: day =>
        formatOptionalValue(day.nutrition[type].prescribedMl, context),
    },
    givenColumn,
    {
      label: t('report.pdf.nutrition.adherence', labelValues),
      getCell: day => {
        const { adherencePercent } = day.nutrition[type];
        return adherencePercent === null
          ? null
          : formatPercent(adherencePercent);
      },
    },
    {
      label: t('report.pdf.nutrition.energy', labelValues),
      getCell: day =>
        formatOptionalValue(day.nutrition[type].givenKcal, context),
    },
  ];
}

export function createDailyNutritionSection(context: ReportContext): Section {
  const { t, period, widthPx } = context;
  const types = NUTRITION_TYPES.filter(type =>
    period.days.some(day => usesType(day, type)),
  );
  const days = dropLeadingDays(period.days, day =>
    types.some(type => hasStartedType(day, type, period)),
  );
  const columns = [
    createDateColumn(context),
    ...types.flatMap(type => listTypeColumns(type, context)),
  ];
  return {
    title: t('report.pdf.nutrition.title'),
    contents: [createTable(days, columns, widthPx)],
    footnote: createFootnote([t('report.pdf.nutrition.legend')], widthPx),
  };
}
