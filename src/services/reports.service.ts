import type { Photo } from '../domain/entities/photo';
import type { Report } from '../domain/entities/report';
import type { EmbeddedPhoto } from '../domain/report/reportData';
import {
  assertValidRange,
  MAX_REPORT_DAY_COUNT,
  MAX_REPORT_PHOTO_COUNT,
  type ReportOptions,
} from '../domain/report/reportOptions';
import {
  addDaysToDate,
  countRangeDays,
  createRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../domain/time/localDate';
import { toTimestamp } from '../domain/time/timestamp';
import { getDatePart } from '../domain/time/wallClock';
import { formatExportBaseName } from '../i18n/text/reportText';
import { renderReport } from '../report/renderReport';
import { findLastAppointment } from '../storage/repositories/occurrence.repository';
import { countPhotosInRange } from '../storage/repositories/photo.repository';
import {
  deleteReport,
  insertReport,
  listReports,
} from '../storage/repositories/report.repository';
import {
  countRecordedDays,
  loadReportRecords,
} from '../storage/repositories/reportRecords.repository';
import type { ExportFile, ProgressListener } from '../types/files.type';
import { discardPath } from './cleanup';
import { getExportPath, prepareExportPath } from './exportPath';
import { PDF_MIME_TYPE, type PdfService } from './pdf.service';
import type { ServiceContext } from './serviceContext';
import type { StoredFilesService } from './storedFiles.service';
import type { SummaryService } from './summary.service';

type RangeOverview = { recordedDayCount: number; photoCount: number };

export type ReportsService = {
  /** Returns null when there is none, or when a report cannot reach back to it. */
  findLastAppointmentDate(): Promise<LocalDate | null>;
  getRangeOverview(range: DateRange): Promise<RangeOverview>;
  buildReportHtml(
    options: ReportOptions,
    onProgress?: ProgressListener,
  ): Promise<string>;
  /** Stores nothing unless the conversion succeeds. */
  createReport(
    options: ReportOptions,
    onProgress?: ProgressListener,
  ): Promise<Report>;
  listReports(): Promise<Report[]>;
  /** Returns a named copy of the report's file, to share or save. */
  exportReport(report: Report): Promise<ExportFile>;
  deleteReport(report: Report): Promise<void>;
};

/** About 250 dots per inch at the appendix's print size. */
const PHOTO_ENCODING = { maxDimensionPx: 900, quality: 0.7 };

/** The converter reports no progress, so it accounts for the rest of the bar. */
const PROGRESS_AFTER_LOADING = 0.2;
const PROGRESS_FOR_PHOTOS = 0.5;

function getPreviousRange(range: DateRange): DateRange {
  return createRangeEndingOn(
    addDaysToDate(range.from, -1),
    countRangeDays(range),
  );
}

export function createReportsService(
  { database, dependencies, preferences, getToday }: ServiceContext,
  summaries: SummaryService,
  storedFiles: StoredFilesService,
  pdf: PdfService,
): ReportsService {
  const { fileSystem, imageProcessor } = dependencies;

  /** Encodes one photo at a time to bound memory. An unreadable file does not fail the report. */
  async function embedPhotos(
    photos: Photo[],
    onProgress?: ProgressListener,
  ): Promise<EmbeddedPhoto[]> {
    const embeddedPhotos: EmbeddedPhoto[] = [];
    for (const photo of photos) {
      onProgress?.(
        PROGRESS_AFTER_LOADING +
          (PROGRESS_FOR_PHOTOS * embeddedPhotos.length) / photos.length,
      );
      const path = storedFiles.getAbsolutePath(photo.fileUri);
      const dataUri = await imageProcessor
        .encodeJpegDataUri(path, PHOTO_ENCODING)
        .catch(() => null);
      embeddedPhotos.push({ ...photo, dataUri });
    }
    onProgress?.(PROGRESS_AFTER_LOADING + PROGRESS_FOR_PHOTOS);
    return embeddedPhotos;
  }

  async function buildReportHtml(
    options: ReportOptions,
    onProgress?: ProgressListener,
  ): Promise<string> {
    const { range, sections } = options;
    const today = getToday();
    assertValidRange(range, today);
    const period = await summaries.getPeriodSummary(range);
    const previousPeriod = await summaries.getPeriodSummary(
      getPreviousRange(range),
    );
    const records = await database.runQuery(connection =>
      loadReportRecords(connection, range, dependencies.getCurrentTime()),
    );
    const embeddedPhotos = await embedPhotos(
      sections.includes('photos')
        ? records.photos.slice(-MAX_REPORT_PHOTO_COUNT)
        : [],
      onProgress,
    );
    return renderReport(
      { ...options, ...records, today, period, previousPeriod, embeddedPhotos },
      preferences.getLocalization(),
      pdf.getPageFormat(),
    );
  }

  function getExportFileName(report: Report): string {
    return `${formatExportBaseName('report', report, preferences.getLocalization())}.pdf`;
  }

  return {
    buildReportHtml,
    listReports: database.bindQuery(listReports),

    findLastAppointmentDate: database.bindQuery(async connection => {
      const today = getToday();
      const { from } = createRangeEndingOn(today, MAX_REPORT_DAY_COUNT);
      const appointment = await findLastAppointment(connection, today, from);
      return appointment && getDatePart(appointment.at);
    }),

    getRangeOverview: database.bindQuery(async (connection, range) => ({
      recordedDayCount: await countRecordedDays(connection, range),
      photoCount: await countPhotosInRange(connection, range),
    })),

    async createReport(options, onProgress) {
      const replacementCount = storedFiles.getReplacementCount();
      const temporaryPath = await pdf.convertHtml(
        await buildReportHtml(options, onProgress),
      );
      return storedFiles.storeFile(
        temporaryPath,
        'reports',
        (connection, fileUri) => {
          if (storedFiles.getReplacementCount() !== replacementCount) {
            throw new Error('The diary was replaced during PDF conversion');
          }
          return insertReport(connection, {
            ...options.range,
            id: dependencies.generateId(),
            sections: options.sections,
            createdAt: toTimestamp(dependencies.getCurrentTime()),
            fileUri,
          });
        },
      );
    },

    async exportReport(report) {
      const path = await prepareExportPath(
        fileSystem,
        getExportFileName(report),
      );
      await fileSystem.copyFile(
        storedFiles.getAbsolutePath(report.fileUri),
        path,
      );
      return { path, mimeType: PDF_MIME_TYPE };
    },

    async deleteReport(report) {
      await storedFiles.deleteFile(report.fileUri, connection =>
        deleteReport(connection, report.id),
      );
      await discardPath(
        fileSystem,
        getExportPath(fileSystem, getExportFileName(report)),
      );
    },
  };
}
