import { REPORT_SECTIONS, type ReportSection } from '../entities/report';
import {
  countRangeDays,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

export const MAX_REPORT_DAY_COUNT = 366;

/** Photos are embedded in the HTML, which the converter must hold in memory. */
export const MAX_REPORT_PHOTO_COUNT = 24;

export const DEFAULT_REPORT_SECTIONS = REPORT_SECTIONS.filter(
  section => section !== 'photos',
);

export type ReportOptions = {
  range: DateRange;
  sections: ReportSection[];
  questions: string | null;
};

export const CSV_KINDS = ['dailyTotals', 'allEntries'] as const;
export type CsvKind = (typeof CSV_KINDS)[number];

type RangeErrorCode = 'reversed' | 'future' | 'tooLong';

export function findRangeError(
  range: DateRange,
  today: LocalDate,
): RangeErrorCode | null {
  if (range.to < range.from) {
    return 'reversed';
  }
  if (countRangeDays(range) > MAX_REPORT_DAY_COUNT) {
    return 'tooLong';
  }
  return range.to > today ? 'future' : null;
}

export function assertValidRange(range: DateRange, today: LocalDate): void {
  const errorCode = findRangeError(range, today);
  if (errorCode !== null) {
    throw new RangeError(
      `Invalid range ${range.from} to ${range.to}: ${errorCode}`,
    );
  }
}
