import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type PrescriptionsService = Record<never, never>;

export function createPrescriptionsService(
  _context: ServiceContext,
  _reminders: RemindersService,
): PrescriptionsService {
  return {};
}
