import type { ReminderTarget } from '../domain/entities/reminderTarget';

export type ReminderButton = { action: 'done' | 'snooze'; label: string };

/** A one-shot local notification. */
export type ReminderTrigger = {
  /** Scheduling an id that is already pending replaces that trigger. */
  id: string;
  /** Milliseconds since the epoch. Must be in the future. */
  fireAt: number;
  title: string;
  body: string;
  /** The notification channel's name in Android's settings. */
  channelName: string;
  buttons: ReminderButton[];
  target: ReminderTarget;
};

export type DisplayedNotification = Pick<ReminderTrigger, 'id' | 'target'>;

/** A tap on a notification (`open`) or on one of its buttons. */
export type ReminderAction = {
  type: 'open' | ReminderButton['action'];
  notificationId: string;
  target: ReminderTarget;
};

/** A notification has appeared. iOS reports this only in the foreground. */
type ReminderDelivery = { type: 'delivery' };

export type ReminderListener = (
  action: ReminderAction | ReminderDelivery,
) => Promise<void>;

export type ReminderPermissionStatus = {
  notifications: 'granted' | 'denied' | 'undetermined';
  /** `notRequired` on iOS. While `denied`, triggers are scheduled as inexact. */
  exactAlarms: 'granted' | 'denied' | 'notRequired';
};

export type Reminders = {
  /** Returns the scheduled ids: none when notifications are not granted. */
  scheduleReminder(trigger: ReminderTrigger): Promise<string[]>;
  /** Cancels pending triggers. Displayed notifications stay. */
  cancelReminders(ids: string[]): Promise<void>;
  /** Removes displayed notifications: those in `ids`, or all when it is omitted. */
  dismissNotifications(ids?: string[]): Promise<void>;
  listDisplayedNotifications(): Promise<DisplayedNotification[]>;
  /** After a force stop, Android still lists ids whose alarms it has dropped. */
  listPendingIds(): Promise<string[]>;
  getPermissionStatus(): Promise<ReminderPermissionStatus>;
  requestPermission(): Promise<void>;
  openSettings(permission: keyof ReminderPermissionStatus): Promise<void>;
  /**
   * Sets the one listener for foreground, background and launch actions, and for deliveries.
   * The process stays alive until the listener's promise settles.
   */
  subscribeToActions(listener: ReminderListener): void;
};
