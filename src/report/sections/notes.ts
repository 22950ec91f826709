import type { ReportSection } from '../../domain/entities/report';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { joinDetails } from '../../helpers/text.helper';
import { formatIntakeOutputName } from '../../i18n/text/intakeOutputText';
import type { Section } from '../layout/block.type';
import { createTable } from '../layout/createTable';
import { createUserTextBlocks } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';
import { createDateColumn } from './commonColumns';
import { MAX_HEADER_DIAGNOSIS_LENGTH } from './profileHeader';

type NoteRow = {
  date: LocalDate;
  section: ReportSection;
  subject: string;
  notes: string | null;
};

function listNoteRows({
  t,
  format,
  period,
  intakeOutputsWithNotes,
}: ReportContext): NoteRow[] {
  const nutritionEntries = period.days
    .flatMap(day => day.nutritionEntries)
    .filter(entry => entry.notes);
  const qolEntries = period.days
    .flatMap(day => day.qolEntry ?? [])
    .filter(entry => entry.notes);
  return [
    ...nutritionEntries.map(({ date, type, product, notes }): NoteRow => ({
      date,
      section: 'nutrition',
      subject: joinDetails([t(`report.pdf.abbreviations.${type}`), product]),
      notes,
    })),
    ...intakeOutputsWithNotes.map((entry): NoteRow => ({
      date: getDatePart(entry.at),
      section: 'fluids',
      subject: joinDetails([
        formatIntakeOutputName(entry, t),
        format.time(getTimePart(entry.at)),
      ]),
      notes: entry.notes,
    })),
    ...qolEntries.map(({ date, notes }): NoteRow => ({
      date,
      section: 'qol',
      subject: t('report.sections.qol'),
      notes,
    })),
  ];
}

export function createNotesSection(context: ReportContext): Section {
  const { t, includesSection, widthPx } = context;
  const rows = listNoteRows(context)
    .filter(row => includesSection(row.section))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  const table = createTable(
    rows,
    [
      createDateColumn(context),
      {
        label: t('report.pdf.notes.subject'),
        isText: true,
        getCell: row => row.subject,
      },
      {
        label: t('report.pdf.notes.note'),
        isText: true,
        getCell: row => row.notes,
      },
    ],
    widthPx,
  );
  return { title: t('report.sections.notes'), contents: [table] };
}

function createTextSection(
  title: string,
  text: string | null,
  widthPx: number,
): Section {
  return { title, contents: text ? createUserTextBlocks(text, widthPx) : [] };
}

export function createQuestionsSection({
  t,
  questions,
  widthPx,
}: ReportContext): Section {
  return createTextSection(t('report.questions'), questions, widthPx);
}

export function createDoctorNotesSection({
  t,
  profile,
  widthPx,
}: ReportContext): Section {
  return createTextSection(
    t('report.pdf.profile.doctorNotes'),
    profile.doctorNotes,
    widthPx,
  );
}

/** Empty unless the header had to shorten the diagnosis. */
export function createDiagnosisSection({
  t,
  profile: { diagnosis },
  widthPx,
}: ReportContext): Section {
  const isTruncated =
    diagnosis !== null && diagnosis.length > MAX_HEADER_DIAGNOSIS_LENGTH;
  return createTextSection(
    t('report.pdf.profile.diagnosis'),
    isTruncated ? diagnosis : null,
    widthPx,
  );
}
