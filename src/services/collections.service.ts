import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type CollectionsService = Record<never, never>;

export function createCollectionsService(
  _context: ServiceContext,
  _reminders: RemindersService,
): CollectionsService {
  return {};
}
