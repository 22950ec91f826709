import { listReportExceptions } from '../../domain/report/reportExceptions';
import type { LocalDate } from '../../domain/time/localDate';
import { groupByKey } from '../../helpers/array.helper';
import type { Section, Table } from '../layout/block.type';
import { createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';
import { createDateColumn } from './commonColumns';
import { describeException, type Description } from './describeException';

type ExceptionRow = Description & { date: LocalDate };

const SUMMARY_ROW_COUNT = 5;
const SOURCE_SECTIONS = ['nutrition', 'fluids', 'parameters'] as const;

function createExceptionTable(
  rows: ExceptionRow[],
  context: ReportContext,
): Table | null {
  const { t, widthPx } = context;
  return createTable(
    rows,
    [
      createDateColumn(context),
      {
        label: t('report.pdf.exceptions.finding'),
        isText: true,
        getCell: row => row.finding,
      },
      {
        label: t('report.pdf.exceptions.detail'),
        isText: true,
        getCell: row => row.detail,
      },
    ],
    widthPx,
  );
}

/** Takes the latest row of each kind first, so that a week of low urine cannot hide an earlier fever. */
function selectSummaryRows(rows: ExceptionRow[]): ExceptionRow[] {
  const groups = groupByKey(rows, row => row.groupLabel);
  const latestRows = [...groups.values()].map(group => group[0]!);
  const selectedRows = [...new Set([...latestRows, ...rows])].slice(
    0,
    Math.max(SUMMARY_ROW_COUNT, groups.size),
  );
  return rows.filter(row => selectedRows.includes(row));
}

/** `Urine (low) × 5, Weight (low) × 1` */
function formatRowCounts(rows: ExceptionRow[]): string {
  return [...groupByKey(rows, row => row.groupLabel)]
    .map(([groupLabel, group]) => `${groupLabel}\u00a0×\u00a0${group.length}`)
    .join(', ');
}

/** `summary` is for page one. `all` is empty unless `summary` leaves some out. */
export function createExceptionSections(context: ReportContext): {
  summary: Section;
  all: Section;
} {
  const { t, widthPx } = context;
  const rows = listReportExceptions(context).map(exception => ({
    date: exception.date,
    ...describeException(exception, context),
  }));
  const summaryRows = selectSummaryRows(rows);
  const hasMoreRows = rows.length > summaryRows.length;
  const remarks = [
    rows.length === 0 && t('report.pdf.exceptions.none'),
    hasMoreRows &&
      t('report.pdf.exceptions.summary', {
        total: rows.length,
        counts: formatRowCounts(rows),
      }),
    !SOURCE_SECTIONS.every(context.includesSection) &&
      t('report.pdf.exceptions.includedSectionsOnly'),
  ];

  return {
    summary: {
      title: t('report.pdf.exceptions.title'),
      contents: [
        createExceptionTable(summaryRows, context),
        createFootnote(remarks, widthPx),
      ],
    },
    all: {
      title: t('report.pdf.exceptions.fullListTitle'),
      contents: [hasMoreRows && createExceptionTable(rows, context)],
    },
  };
}
