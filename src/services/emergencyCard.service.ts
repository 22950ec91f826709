import type { PdfService } from './pdf.service';
import type { ServiceContext } from './serviceContext';

export type EmergencyCardService = Record<never, never>;

export function createEmergencyCardService(
  _context: ServiceContext,
  _pdf: PdfService,
): EmergencyCardService {
  return {};
}
