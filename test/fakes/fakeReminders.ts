import type {
  ReminderAction,
  ReminderPermissionStatus,
  Reminders,
  ReminderTrigger,
} from '../../src/types/reminders.type';

type ScheduledTrigger = ReminderTrigger & { isExact: boolean };

export type FakeReminders = Reminders & {
  /** Triggers whose alarm is set, ordered by `fireAt`. */
  pendingTriggers: ScheduledTrigger[];
  displayedNotifications: ScheduledTrigger[];
  permissionStatus: ReminderPermissionStatus;
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptResponse: 'granted' | 'denied';
  openedSettings: (keyof ReminderPermissionStatus)[];
  /** Drops alarms and notifications, while `listPendingIds` keeps the ids, as on Android. */
  forceStopApp(): void;
  /** Displays the triggers that are due on the clock, and returns them. */
  deliverDueTriggers(): ScheduledTrigger[];
  /** Presses a displayed notification or one of its buttons, and awaits the app's listener. */
  pressAction(
    notificationId: string,
    type: ReminderAction['type'],
  ): Promise<void>;
};

function excludeIds(
  triggers: ScheduledTrigger[],
  ids: string[],
): ScheduledTrigger[] {
  return triggers.filter(trigger => !ids.includes(trigger.id));
}

function listIds(triggers: ScheduledTrigger[]): string[] {
  return triggers.map(trigger => trigger.id);
}

export function createFakeReminders(getCurrentTime: () => Date): FakeReminders {
  let droppedTriggers: ScheduledTrigger[] = [];
  let actionListener: ((action: ReminderAction) => Promise<void>) | undefined;

  function removeTriggers(ids: string[]): void {
    fake.pendingTriggers = excludeIds(fake.pendingTriggers, ids);
    droppedTriggers = excludeIds(droppedTriggers, ids);
  }

  const fake: FakeReminders = {
    pendingTriggers: [],
    displayedNotifications: [],
    permissionStatus: { notifications: 'granted', exactAlarms: 'granted' },
    promptResponse: 'granted',
    openedSettings: [],

    async scheduleReminder(trigger) {
      if (fake.permissionStatus.notifications !== 'granted') {
        return [];
      }
      if (!(trigger.fireAt > getCurrentTime().getTime())) {
        throw new Error(
          `fireAt ${trigger.fireAt} of trigger ${trigger.id} is not in the future`,
        );
      }
      removeTriggers([trigger.id]);
      const isExact = fake.permissionStatus.exactAlarms !== 'denied';
      fake.pendingTriggers.push({ ...trigger, isExact });
      fake.pendingTriggers.sort(
        (first, second) => first.fireAt - second.fireAt,
      );
      return [trigger.id];
    },
    cancelReminders: async ids => removeTriggers(ids),
    async dismissNotifications(ids) {
      fake.displayedNotifications = ids
        ? excludeIds(fake.displayedNotifications, ids)
        : [];
    },
    listDisplayedNotifications: async () => fake.displayedNotifications,
    listPendingIds: async () =>
      listIds([...fake.pendingTriggers, ...droppedTriggers]),
    getPermissionStatus: async () => ({ ...fake.permissionStatus }),
    async requestPermission() {
      if (fake.permissionStatus.notifications === 'undetermined') {
        fake.permissionStatus.notifications = fake.promptResponse;
      }
    },
    async openSettings(permission) {
      fake.openedSettings.push(permission);
    },
    subscribeToActions(listener) {
      actionListener = listener;
    },

    forceStopApp() {
      droppedTriggers.push(...fake.pendingTriggers);
      fake.pendingTriggers = [];
      fake.displayedNotifications = [];
    },
    deliverDueTriggers() {
      const dueTriggers = fake.pendingTriggers.filter(
        trigger => trigger.fireAt <= getCurrentTime().getTime(),
      );
      removeTriggers(listIds(dueTriggers));
      fake.displayedNotifications = [
        ...excludeIds(fake.displayedNotifications, listIds(dueTriggers)),
        ...dueTriggers,
      ];
      return dueTriggers;
    },
    async pressAction(notificationId, type) {
      const notification = fake.displayedNotifications.find(
        ({ id, buttons }) =>
          id === notificationId &&
          (type === 'open' || buttons.some(button => button.action === type)),
      );
      if (!notification) {
        throw new Error(
          `No displayed notification has id ${notificationId} and action ${type}`,
        );
      }
      if (!actionListener) {
        throw new Error('subscribeToActions has not been called');
      }
      fake.displayedNotifications = excludeIds(fake.displayedNotifications, [
        notificationId,
      ]);
      await actionListener({
        type,
        notificationId,
        target: notification.target,
      });
    },
  };
  return fake;
}
