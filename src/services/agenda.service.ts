import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type AgendaService = Record<never, never>;

export function createAgendaService(
  _context: ServiceContext,
  _reminders: RemindersService,
): AgendaService {
  return {};
}
