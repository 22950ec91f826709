import type { Database } from '../storage/database';
import type { RemindersService } from './reminders.service';

/** Returns a `bindTransaction` that reconciles the reminders after each commit. */
export function createReconcilingBinder(
  database: Database,
  reminders: RemindersService,
): Database['bindTransaction'] {
  return operation =>
    async (...args) => {
      const result = await database.bindTransaction(operation)(...args);
      await reminders.reconcileReminders();
      return result;
    };
}
