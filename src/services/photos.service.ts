import type { StoredFilesService } from './storedFiles.service';
import type { ServiceContext } from './serviceContext';

export type PhotosService = Record<never, never>;

export function createPhotosService(
  _context: ServiceContext,
  _storedFiles: StoredFilesService,
): PhotosService {
  return {};
}
