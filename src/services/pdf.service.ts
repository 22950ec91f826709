import type { ServiceContext } from './serviceContext';

export type PdfService = Record<never, never>;

export function createPdfService(_context: ServiceContext): PdfService {
  return {};
}
