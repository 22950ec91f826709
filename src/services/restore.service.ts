import type { StoredFilesService } from './storedFiles.service';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type RestoreService = Record<never, never>;

export function createRestoreService(
  _context: ServiceContext,
  _storedFiles: StoredFilesService,
  _reminders: RemindersService,
): RestoreService {
  return {};
}
