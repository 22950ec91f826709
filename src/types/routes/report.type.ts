import type { Report } from '../../domain/entities/report';
import type { DateRange } from '../../domain/time/localDate';

export type ReportParamList = {
  Report: undefined;
  /** A report never changes, so the record itself is the parameter. */
  ReportDetail: Report;
  CsvExport: DateRange;
};
