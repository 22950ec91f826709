import { createRoot } from 'react-dom/client';
import type {
  ReminderPermissionStatus,
  Reminders,
} from '../../src/types/reminders.type';
import {
  createFakeReminders,
  type FakeReminders,
} from '../../test/fakes/fakeReminders';
import { NotificationList } from '../phone/NotificationList';
import {
  showSettingsDialog,
  showSystemDialog,
} from '../phone/showSystemDialog';
import type { PreviewOptions } from '../previewOptions';
import type { PreviewStorage } from './previewStorage';

export const NOTIFICATION_PERMISSION_KEY = 'notificationPermission';

const TRIGGERS_KEY = 'triggers';
const POLL_INTERVAL_MS = 1000;
const PERMISSION_LABELS = {
  notifications: 'notifications',
  exactAlarms: 'alarms and reminders',
};

/** A permission set in the URL takes precedence and is not stored. */
function restoreScheduler(
  storage: PreviewStorage,
  options: PreviewOptions,
): FakeReminders {
  const scheduler = createFakeReminders(() => new Date());
  scheduler.permissionStatus = {
    notifications:
      options.notifications ??
      storage.getValue(NOTIFICATION_PERMISSION_KEY) ??
      'undetermined',
    exactAlarms: options.exactAlarms ?? 'granted',
  };
  return Object.assign(scheduler, storage.getValue(TRIGGERS_KEY));
}

/** Adds persistence, a timer and on-screen notifications to the in-memory scheduler. */
export function createBrowserReminders(
  storage: PreviewStorage,
  options: PreviewOptions,
): Reminders {
  const scheduler = restoreScheduler(storage, options);
  const root = createRoot(
    document.body.appendChild(document.createElement('div')),
  );

  async function publishState(): Promise<void> {
    const { pendingTriggers, displayedNotifications } = scheduler;
    root.render(
      <NotificationList
        notifications={displayedNotifications}
        onPress={(id, type) =>
          Promise.all([scheduler.pressAction(id, type), publishState()])
        }
        onDismiss={id =>
          scheduler.dismissNotifications([id]).then(publishState)
        }
      />,
    );
    await storage.setValue(TRIGGERS_KEY, {
      pendingTriggers,
      displayedNotifications,
    });
  }

  async function setPermission(
    permission: keyof ReminderPermissionStatus,
    status: 'granted' | 'denied',
  ): Promise<void> {
    scheduler.permissionStatus[permission] = status;
    if (permission === 'notifications') {
      await storage.setValue(NOTIFICATION_PERMISSION_KEY, status);
    }
  }

  setInterval(async () => {
    if (scheduler.deliverDueTriggers().length > 0) {
      await publishState();
    }
  }, POLL_INTERVAL_MS);
  void publishState();

  return {
    scheduleReminder: trigger =>
      scheduler.scheduleReminder(trigger).finally(publishState),
    cancelReminders: ids => scheduler.cancelReminders(ids).then(publishState),
    dismissNotifications: ids =>
      scheduler.dismissNotifications(ids).then(publishState),
    listDisplayedNotifications: scheduler.listDisplayedNotifications,
    listPendingIds: scheduler.listPendingIds,
    getPermissionStatus: scheduler.getPermissionStatus,
    subscribeToActions: scheduler.subscribeToActions,
    async requestPermission() {
      if (scheduler.permissionStatus.notifications !== 'undetermined') {
        return;
      }
      const isAllowed = await showSystemDialog({
        title: 'Notifications',
        message: 'Allow Steadyline to send you notifications?',
        confirmLabel: 'Allow',
        cancelLabel: 'Deny',
      });
      await setPermission('notifications', isAllowed ? 'granted' : 'denied');
    },
    openSettings: permission =>
      showSettingsDialog(PERMISSION_LABELS[permission], () =>
        setPermission(permission, 'granted'),
      ),
  };
}
