import type { AppDependencies } from '../types/dependencies.type';
import type {
  ReminderPermissionStatus,
  ReminderTrigger,
} from '../types/reminders.type';

type TriggerUpdate = {
  triggers: ReminderTrigger[];
  /** Pending ids to leave as they are. */
  lateIds: string[];
  pendingIds: string[];
  exactAlarms: ReminderPermissionStatus['exactAlarms'];
};

type UpdateResult = { scheduledIds: string[]; hasFailed: boolean };

type TriggerScheduler = {
  /** Makes the system's triggers match. A failed call does not prevent the others. */
  updateTriggers(update: TriggerUpdate): Promise<UpdateResult>;
};

export function createTriggerScheduler({
  reminders,
  getCurrentTime,
}: Pick<AppDependencies, 'reminders' | 'getCurrentTime'>): TriggerScheduler {
  // Not persisted: after a force stop, listed ids have no alarm, so a new process re-creates them all.
  let signaturesById = new Map<string, string>();

  return {
    async updateTriggers({ triggers, lateIds, pendingIds, exactAlarms }) {
      const previousSignatures = signaturesById;
      signaturesById = new Map();
      let hasFailed = false;

      const plannedIds = [...lateIds, ...triggers.map(({ id }) => id)];
      const obsoleteIds = pendingIds.filter(id => !plannedIds.includes(id));
      if (obsoleteIds.length > 0) {
        await reminders.cancelReminders(obsoleteIds).catch(() => {
          hasFailed = true;
        });
      }

      for (const trigger of triggers) {
        const signature = JSON.stringify([trigger, exactAlarms]);
        const isUpToDate =
          pendingIds.includes(trigger.id) &&
          previousSignatures.get(trigger.id) === signature;
        try {
          const ids = isUpToDate
            ? [trigger.id]
            : await reminders.scheduleReminder(trigger);
          ids.forEach(id => signaturesById.set(id, signature));
        } catch {
          // A trigger that became due during this update is rejected, which a retry cannot fix.
          hasFailed ||= trigger.fireAt > getCurrentTime().getTime();
        }
      }
      return {
        scheduledIds: [...lateIds, ...signaturesById.keys()],
        hasFailed,
      };
    },
  };
}
