import { groupByKey } from '../helpers/array.helper';
import type { Localization } from '../i18n/localization';
import type { Connection, Database } from '../storage/database';
import {
  listEventsWithNotifications,
  updateNotificationIds,
} from '../storage/repositories/event.repository';
import { deleteSnoozes } from '../storage/repositories/snooze.repository';
import type { AppDependencies } from '../types/dependencies.type';
import type { ReminderPermissionStatus } from '../types/reminders.type';
import type { Reminder } from './reminder';
import { planReminders } from './reminderPlan';
import { findReminderSubject, loadReminderSources } from './reminderSources';
import { buildTrigger, formatReminderTitle } from './reminderTrigger';
import { createTriggerScheduler } from './triggerScheduler';

export type ReminderStatus = {
  /** Null until a reconciliation has completed. */
  permissions: ReminderPermissionStatus | null;
  /** The earliest planned reminder, whether or not notifications are granted. */
  nextReminder: { fireAt: number; title: string } | null;
  hasFailed: boolean;
};

type Reconcile = (
  localization: Localization,
  isAppLockEnabled: boolean,
) => Promise<ReminderStatus>;

/** Returns the new `notificationIds` of each event whose stored ones differ from `scheduled`. */
async function findChangedNotificationIds(
  connection: Connection,
  scheduled: Reminder[],
): Promise<Map<string, string[]>> {
  const idsByEvent = new Map<string, string[]>();
  const groups = groupByKey(scheduled, ({ subject: { target } }) =>
    target.kind === 'occurrence' ? target.eventId : null,
  );
  for (const [eventId, reminders] of groups) {
    if (eventId !== null) {
      idsByEvent.set(
        eventId,
        reminders.map(({ id }) => id),
      );
    }
  }
  for (const event of await listEventsWithNotifications(connection)) {
    const ids = idsByEvent.get(event.id) ?? [];
    if (ids.join() === event.notificationIds.join()) {
      idsByEvent.delete(event.id);
    } else {
      idsByEvent.set(event.id, ids);
    }
  }
  return idsByEvent;
}

/** Returns the function that makes notifications match the database. Its calls must not overlap. */
export function createReconciler(
  database: Database,
  dependencies: AppDependencies,
): Reconcile {
  const { reminders, getCurrentTime } = dependencies;
  const scheduler = createTriggerScheduler(dependencies);

  async function storeChanges(
    scheduled: Reminder[],
    obsoleteSnoozeIds: string[],
  ): Promise<void> {
    const idsByEvent = await database.runQuery(connection =>
      findChangedNotificationIds(connection, scheduled),
    );
    // Every transaction refreshes the screens.
    if (idsByEvent.size === 0 && obsoleteSnoozeIds.length === 0) {
      return;
    }
    await database.runTransaction(async connection => {
      for (const [eventId, ids] of idsByEvent) {
        await updateNotificationIds(connection, eventId, ids);
      }
      await deleteSnoozes(connection, obsoleteSnoozeIds);
    });
  }

  async function dismissObsoleteNotifications(now: Date): Promise<void> {
    for (const { id, target } of await reminders.listDisplayedNotifications()) {
      const subject = await database.runQuery(connection =>
        findReminderSubject(connection, target, now),
      );
      if (!subject) {
        await reminders.dismissNotifications([id]);
      }
    }
  }

  return async (localization, isAppLockEnabled) => {
    const permissions = await reminders.getPermissionStatus();
    const pendingIds = await reminders.listPendingIds();
    const now = getCurrentTime();
    const { sequences, obsoleteSnoozeIds } = await database.runQuery(
      connection => loadReminderSources(connection, now),
    );
    const plan = planReminders(sequences, pendingIds, now);
    const { upcoming, late } =
      permissions.notifications === 'granted'
        ? plan
        : { upcoming: [], late: [] };

    const { scheduledIds, hasFailed } = await scheduler.updateTriggers({
      triggers: upcoming.map(reminder =>
        buildTrigger(reminder, localization, isAppLockEnabled),
      ),
      lateIds: late.map(({ id }) => id),
      pendingIds,
      exactAlarms: permissions.exactAlarms,
    });
    await storeChanges(
      [...late, ...upcoming].filter(({ id }) => scheduledIds.includes(id)),
      obsoleteSnoozeIds,
    );
    await dismissObsoleteNotifications(now);

    const [next] = plan.upcoming;
    const nextReminder = next
      ? {
          fireAt: next.fireAt,
          title: formatReminderTitle(next.subject, localization),
        }
      : null;
    return { permissions, nextReminder, hasFailed };
  };
}
