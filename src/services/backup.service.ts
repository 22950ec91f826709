import type { StoredFilesService } from './storedFiles.service';
import type { ServiceContext } from './serviceContext';

export type BackupService = Record<never, never>;

export function createBackupService(
  _context: ServiceContext,
  _storedFiles: StoredFilesService,
): BackupService {
  return {};
}
