import type { SummaryService } from './summary.service';
import type { ServiceContext } from './serviceContext';

export type CsvService = Record<never, never>;

export function createCsvService(
  _context: ServiceContext,
  _summaries: SummaryService,
): CsvService {
  return {};
}
