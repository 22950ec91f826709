import type { SummaryService } from './summary.service';
import type { StoredFilesService } from './storedFiles.service';
import type { PdfService } from './pdf.service';
import type { ServiceContext } from './serviceContext';

export type ReportsService = Record<never, never>;

export function createReportsService(
  _context: ServiceContext,
  _summaries: SummaryService,
  _storedFiles: StoredFilesService,
  _pdf: PdfService,
): ReportsService {
  return {};
}
