import type { DateRange } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';

export const REPORT_SECTIONS = [
  'nutrition',
  'fluids',
  'qol',
  'parameters',
  'outOfRange',
  'treatments',
  'notes',
  'photos',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** A generated PDF. Reports are not part of a backup. */
export type Report = DateRange & {
  id: string;
  sections: ReportSection[];
  createdAt: Timestamp;
  /** Relative to the app's data directory. */
  fileUri: string;
};
