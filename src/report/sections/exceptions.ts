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

const RECENT_EXCEPTION_COUNT = 5;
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

/** Tells the reader of page one what the older exceptions are. */
function formatRowCounts(rows: ExceptionRow[], { t }: ReportContext): string {
  const counts = [...groupByKey(rows, row => row.groupLabel)].map(
    ([groupLabel, group]) => `${groupLabel}\u00a0×\u00a0${group.length}`,
  );
  return t('report.pdf.exceptions.summary', {
    shown: RECENT_EXCEPTION_COUNT,
    total: rows.length,
    counts: counts.join(', '),
  });
}

/** `recent` is for page one. `all` is empty unless `recent` leaves some out. */
export function createExceptionSections(context: ReportContext): {
  recent: Section;
  all: Section;
} {
  const { t, widthPx } = context;
  const rows = listReportExceptions(context).map(exception => ({
    date: exception.date,
    ...describeException(exception, context),
  }));
  const hasOlderRows = rows.length > RECENT_EXCEPTION_COUNT;
  const remark = [
    rows.length === 0 && t('report.pdf.exceptions.none'),
    hasOlderRows && formatRowCounts(rows, context),
    !SOURCE_SECTIONS.every(context.includesSection) &&
      t('report.pdf.exceptions.includedSectionsOnly'),
  ]
    .filter(Boolean)
    .join(' ');

  return {
    recent: {
      title: t('report.pdf.exceptions.title'),
      contents: [
        createExceptionTable(rows.slice(0, RECENT_EXCEPTION_COUNT), context),
        remark !== '' && createFootnote(remark, widthPx),
      ],
    },
    all: {
      title: t('report.pdf.exceptions.fullListTitle'),
      contents: [hasOlderRows && createExceptionTable(rows, context)],
    },
  };
}
