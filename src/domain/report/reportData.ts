import type { Occurrence } from '../agenda/occurrences';
import type { CollectionResult } from '../care/collection';
import type { IntakeOutput } from '../entities/intakeOutput';
import type { Photo } from '../entities/photo';
import type { Prescription } from '../entities/prescription';
import type { Profile } from '../entities/profile';
import type { PeriodSummary } from '../summary/periodSummary';
import type { LocalDate } from '../time/localDate';
import type { ParameterSeries } from './parameterSeries';
import type { ReportOptions } from './reportOptions';

export type BristolCount = { bristol: number; stoolCount: number };

/** The records of a report's range that its period summary does not hold. */
export type ReportRecords = {
  profile: Profile;
  /** Includes those that start after the range. */
  prescriptions: Prescription[];
  parameterSeries: ParameterSeries[];
  intakeOutputsWithNotes: IntakeOutput[];
  bristolCounts: BristolCount[];
  collectionResults: CollectionResult[];
  occurrences: Occurrence[];
  photos: Photo[];
};

/** `dataUri` is null when the photo's file could not be read. */
export type EmbeddedPhoto = Photo & { dataUri: string | null };

export type ReportData = ReportOptions &
  ReportRecords & {
    today: LocalDate;
    period: PeriodSummary;
    /** The same number of days, ending on the day before `range`. */
    previousPeriod: PeriodSummary;
    embeddedPhotos: EmbeddedPhoto[];
  };
