import type {
  Occurrence,
  OccurrenceStatus,
} from '../../domain/agenda/occurrences';
import { addDaysToDate, type DateRange } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import { groupByKey } from '../../helpers/array.helper';
import type { Section } from '../layout/block.type';
import { createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';

type TreatmentRow = {
  title: string;
  occurrencesByStatus: Map<OccurrenceStatus, Occurrence[]>;
};

const COUNTED_STATUSES = ['done', 'missed', 'skipped'] as const;

/** Merges the dates of `occurrences`, which are in order, into runs of consecutive days. */
function listDateRuns(occurrences: Occurrence[]): DateRange[] {
  const runs: DateRange[] = [];
  for (const { at } of occurrences) {
    const date = getDatePart(at);
    const lastRun = runs[runs.length - 1];
    if (lastRun && date <= addDaysToDate(lastRun.to, 1)) {
      lastRun.to = date;
    } else {
      runs.push({ from: date, to: date });
    }
  }
  return runs;
}

function formatMissedDates(
  { occurrencesByStatus }: TreatmentRow,
  { formatDate }: ReportContext,
): string | null {
  const runs = listDateRuns(occurrencesByStatus.get('missed') ?? []).map(
    ({ from, to }) =>
      from === to
        ? formatDate(from)
        : `${formatDate(from)} – ${formatDate(to)}`,
  );
  return runs.join(', ') || null;
}

export function createTreatmentsSection(context: ReportContext): Section {
  const { t, occurrences, widthPx } = context;
  const pastTreatments = occurrences.filter(
    ({ event, status }) => event.kind === 'treatment' && status !== 'planned',
  );
  // Editing a series splits it into two events, so the title identifies a treatment.
  const rows = [...groupByKey(pastTreatments, ({ event }) => event.title)].map(
    ([title, group]) => ({
      title,
      occurrencesByStatus: groupByKey(group, ({ status }) => status),
    }),
  );

  const table = createTable(
    rows,
    [
      {
        label: t('report.pdf.treatments.treatment'),
        isText: true,
        getCell: row => row.title,
      },
      ...COUNTED_STATUSES.map(status => ({
        label: t(`report.pdf.treatments.${status}`),
        getCell: (row: TreatmentRow) =>
          `${row.occurrencesByStatus.get(status)?.length ?? 0}`,
      })),
      {
        label: t('report.pdf.treatments.missedDates'),
        isText: true,
        getCell: row => formatMissedDates(row, context),
      },
    ],
    widthPx,
  );
  return {
    title: t('report.sections.treatments'),
    contents: [table],
    footnote: createFootnote([t('report.pdf.treatments.legend')], widthPx),
  };
}
