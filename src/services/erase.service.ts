import type { StoredFilesService } from './storedFiles.service';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type EraseService = Record<never, never>;

export function createEraseService(
  _context: ServiceContext,
  _storedFiles: StoredFilesService,
  _reminders: RemindersService,
): EraseService {
  return {};
}
