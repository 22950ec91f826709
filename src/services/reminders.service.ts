import { Mutex } from 'async-mutex';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { OccurrenceKey } from '../domain/agenda/occurrences';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import {
  createReconciler,
  type ReminderStatus,
} from '../notifications/reconciler';
import { SNOOZE_MINUTES } from '../notifications/reminderTrigger';
import { storeSnooze } from '../notifications/snoozes';
import type { Connection } from '../storage/database';
import { upsertOutcome } from '../storage/repositories/eventOutcome.repository';
import { findOccurrence } from '../storage/repositories/occurrence.repository';
import type { ReminderAction, ReminderListener } from '../types/reminders.type';
import type { ServiceContext } from './serviceContext';

/** Long enough to lock the phone and see the reminder arrive there. */
export const TEST_REMINDER_DELAY_SECONDS = 5;

export type RemindersService = {
  /** Makes the notifications match the database. It never rejects: `getStatus` reports a failure. */
  reconcileReminders(): Promise<void>;
  /** Shows the system prompt if it has never been answered, then reconciles. It never rejects. */
  requestPermissionIfUndetermined(): Promise<void>;
  /** Cancels every pending trigger and dismisses every displayed notification. */
  clearReminders(): Promise<void>;
  sendTestReminder(): Promise<void>;
  handleAction: ReminderListener;
  /** Returns the same object until the status changes. */
  getStatus(): ReminderStatus;
  /** Returns the function that unsubscribes, as does `subscribeToTaps`. */
  subscribeToStatus(listener: () => void): () => void;
  /** Sets the one listener for taps on a notification. A tap that preceded it is dispatched at once. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
};

export function createRemindersService({
  database,
  dependencies,
  preferences,
}: ServiceContext): RemindersService {
  const { reminders, getCurrentTime } = dependencies;
  const reconcile = createReconciler(database, dependencies);
  const mutex = new Mutex();
  const statusListeners = new Set<() => void>();
  let status: ReminderStatus = {
    permissions: null,
    nextReminder: null,
    hasFailed: false,
  };
  let tapListener: ((target: ReminderTarget) => void) | null = null;
  let queuedTap: ReminderTarget | null = null;

  function publishStatus(newStatus: ReminderStatus): void {
    if (JSON.stringify(newStatus) !== JSON.stringify(status)) {
      status = newStatus;
      statusListeners.forEach(listener => listener());
    }
  }

  function publishFailure(): void {
    publishStatus({ ...status, hasFailed: true });
  }

  function reconcileReminders(): Promise<void> {
    return mutex.runExclusive(() =>
      reconcile(
        preferences.getLocalization(),
        preferences.getPreferences().isAppLockEnabled,
      ).then(publishStatus, publishFailure),
    );
  }

  async function requestPermission(): Promise<void> {
    const { notifications } = await reminders.getPermissionStatus();
    if (notifications === 'undetermined') {
      await reminders.requestPermission();
      await reconcileReminders();
    }
  }

  function dispatchTap(): void {
    const target = queuedTap;
    if (target && tapListener) {
      queuedTap = null;
      tapListener(target);
    }
  }

  async function markDone(
    connection: Connection,
    { eventId, occurrenceAt }: OccurrenceKey,
  ): Promise<void> {
    const key = { eventId, occurrenceAt };
    if (await findOccurrence(connection, key, getCurrentTime())) {
      await upsertOutcome(connection, { ...key, status: 'done' });
    }
  }

  /** Holds the mutex, or a running reconciliation could delete the new snooze as the expired one it replaces. */
  function addSnooze(target: ReminderTarget, delayMs: number): Promise<void> {
    return mutex.runExclusive(() =>
      database.runTransaction(connection =>
        storeSnooze(connection, target, getCurrentTime().getTime() + delayMs),
      ),
    );
  }

  async function handlePress({
    type,
    notificationId,
    target,
  }: ReminderAction): Promise<void> {
    if (type === 'open') {
      queuedTap = target;
      dispatchTap();
    } else if (type === 'snooze') {
      await addSnooze(target, SNOOZE_MINUTES * millisecondsInMinute);
    } else if (target.kind === 'occurrence') {
      await database.runTransaction(connection => markDone(connection, target));
    }
    await reconcileReminders();
    await reminders.dismissNotifications([notificationId]);
  }

  // The wording depends on the language and on the app lock.
  preferences.subscribeToPreferences(() => void reconcileReminders());

  return {
    reconcileReminders,
    requestPermissionIfUndetermined: () =>
      requestPermission().catch(publishFailure),

    clearReminders: () =>
      mutex.runExclusive(async () => {
        await reminders.cancelReminders(await reminders.listPendingIds());
        await reminders.dismissNotifications();
        publishStatus({ ...status, nextReminder: null });
      }),

    async sendTestReminder() {
      await requestPermission();
      if (status.permissions?.notifications !== 'denied') {
        await addSnooze(
          { kind: 'app' },
          TEST_REMINDER_DELAY_SECONDS * millisecondsInSecond,
        );
        await reconcileReminders();
      }
    },

    // A delivery can be the only time that code runs after travel, or before the pending triggers run out.
    handleAction: action =>
      action.type === 'delivery' ? reconcileReminders() : handlePress(action),

    getStatus: () => status,

    subscribeToStatus(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      dispatchTap();
      return () => {
        tapListener = null;
      };
    },
  };
}
