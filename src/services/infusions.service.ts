import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type InfusionsService = Record<never, never>;

export function createInfusionsService(
  _context: ServiceContext,
  _reminders: RemindersService,
): InfusionsService {
  return {};
}
