import type { ReminderAction } from '../types/reminders.type';
import type { ServiceContext } from './serviceContext';

export type RemindersService = {
  /** Makes the pending notifications match the database. It never rejects. */
  reconcileReminders(): Promise<void>;
  handleAction(action: ReminderAction): Promise<void>;
};

export function createRemindersService(
  _context: ServiceContext,
): RemindersService {
  return { reconcileReminders: async () => {}, handleAction: async () => {} };
}
