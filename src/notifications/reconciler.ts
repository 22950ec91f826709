import {
  createZoneConverter,
  launchZoneConverter,
  type ZoneConverter,
} from '../domain/time/zoneConverter';
import { groupByKey } from '../helpers/array.helper';
import type { Localization } from '../i18n/localization';
import type { Connection, Database } from '../storage/database';
import {
  listEventsWithNotifications,
  updateNotificationIds,
} from '../storage/repositories/event.repository';
import { deleteSnoozes } from '../storage/repositories/snooze.repository';
import type { AppDependencies } from '../types/dependencies.type';
import type {
  DisplayedNotification,
  ReminderPermissionStatus,
} from '../types/reminders.type';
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

/** After travel, `Date` keeps the launch zone until the app reloads, which it cannot do in the background. */
function getSystemZoneConverter({
  getLocaleSettings,
  launchTimeZone,
}: AppDependencies): ZoneConverter {
  const { timeZone } = getLocaleSettings();
  return timeZone === launchTimeZone
    ? launchZoneConverter
    : createZoneConverter(timeZone);
}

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
    expiredSnoozeIds: string[],
  ): Promise<void> {
    const idsByEvent = await database.runQuery(connection =>
      findChangedNotificationIds(connection, scheduled),
    );
    // Every transaction refreshes the screens.
    if (idsByEvent.size === 0 && expiredSnoozeIds.length === 0) {
      return;
    }
    await database.runTransaction(async connection => {
      for (const [eventId, ids] of idsByEvent) {
        await updateNotificationIds(connection, eventId, ids);
      }
      await deleteSnoozes(connection, expiredSnoozeIds);
    });
  }

  async function dismissObsoleteNotifications(
    displayed: DisplayedNotification[],
    now: Date,
  ): Promise<void> {
    for (const { id, target } of displayed) {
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
    const displayed = await reminders.listDisplayedNotifications();
    const now = getCurrentTime();
    const zone = getSystemZoneConverter(dependencies);
    const { sequences, expiredSnoozeIds } = await database.runQuery(
      connection => loadReminderSources(connection, now, zone),
    );
    // Android can report a delivery while its trigger is still listed as pending.
    const undeliveredIds = pendingIds.filter(
      pendingId => !displayed.some(({ id }) => id === pendingId),
    );
    const plan = planReminders(sequences, undeliveredIds, now);
    const { upcoming, late } =
      permissions.notifications === 'granted'
        ? plan
        : { upcoming: [], late: [] };

    const { scheduledIds, hasFailed } = await scheduler.updateTriggers({
      triggers: upcoming.map(reminder =>
        buildTrigger(reminder, zone, localization, isAppLockEnabled),
      ),
      lateIds: late.map(({ id }) => id),
      pendingIds,
      exactAlarms: permissions.exactAlarms,
    });
    await storeChanges(
      [...late, ...upcoming].filter(({ id }) => scheduledIds.includes(id)),
      expiredSnoozeIds,
    );
    await dismissObsoleteNotifications(displayed, now);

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
