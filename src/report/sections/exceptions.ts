import type { RangeFlag } from '../../domain/parameters/rangeFlag';
import {
  listReportExceptions,
  type ReportException,
} from '../../domain/report/reportExceptions';
import type { LocalDate } from '../../domain/time/localDate';
import { groupByKey } from '../../helpers/array.helper';
import { joinDetails } from '../../helpers/text.helper';
import {
  formatParameterBounds,
  formatParameterName,
  formatParameterValue,
} from '../../i18n/text/parameterText';
import type { Section, Table } from '../layout/block.type';
import { type Cell, createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import { truncateText } from '../layout/textMetrics';
import type { ReportContext } from '../reportContext';
import { createDateColumn, createFlaggedCell } from './commonColumns';

type Description = {
  /** Equal for exceptions of the same kind, which page one counts together. */
  groupLabel: string;
  finding: Cell;
  detail: string;
};

type ExceptionRow = Description & { date: LocalDate };

const RECENT_EXCEPTION_COUNT = 5;
/** The whole note is in the notes section. */
const MAX_NOTE_LENGTH = 80;
const SOURCE_SECTIONS = ['nutrition', 'fluids', 'parameters'] as const;

function describeException(
  exception: ReportException,
  context: ReportContext,
): Description {
  const { t, format } = context;

  function describeValue(
    name: string,
    value: string,
    flag: RangeFlag,
    limit: string,
  ): Description {
    const flagName = t(`common.${flag}`);
    return {
      groupLabel: `${name} (${flagName.toLowerCase()})`,
      finding: createFlaggedCell(`${name} ${value}`, flag),
      detail: joinDetails([flagName, limit]),
    };
  }

  switch (exception.kind) {
    case 'parameter': {
      const { parameter, value, flag } = exception;
      return describeValue(
        formatParameterName(parameter, context),
        formatParameterValue(value, parameter, context),
        flag,
        t('report.pdf.exceptions.range', {
          bounds: formatParameterBounds(parameter, context) ?? '',
        }),
      );
    }
    case 'target': {
      const { target, countedMl, targetMl, flag } = exception;
      return describeValue(
        t(`report.pdf.exceptions.targetNames.${target}`),
        format.volume(countedMl),
        flag,
        t(`report.pdf.exceptions.targets.${target}`, {
          volume: format.volume(targetMl),
        }),
      );
    }
    case 'skipped': {
      const { type, product, notes } = exception.entry;
      const text = t(`report.pdf.exceptions.skipped.${type}`);
      const quotation =
        context.includesSection('notes') &&
        notes &&
        t('report.pdf.quotation', {
          text: truncateText(notes, MAX_NOTE_LENGTH),
        });
      return {
        groupLabel: text,
        finding: { text, style: 'strong' },
        detail: joinDetails([product, quotation]),
      };
    }
    case 'notRecorded': {
      const { type, product, volumeMl } = exception.prescription;
      const text = t(`report.pdf.exceptions.notRecorded.${type}`);
      const schedule = t('report.pdf.exceptions.scheduled', {
        volume: format.volume(volumeMl),
      });
      return {
        groupLabel: text,
        finding: { text, style: 'incomplete' },
        detail: joinDetails([product, schedule]),
      };
    }
  }
}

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
  const { t, period, parameterSeries, sections, widthPx } = context;
  const rows = listReportExceptions(period.days, parameterSeries, sections).map(
    exception => ({
      date: exception.date,
      ...describeException(exception, context),
    }),
  );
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
