import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { reminderTargetSchema } from '../domain/entities/reminderTarget';
import type { Reminders } from '../types/reminders.type';
import { subscribeToActions } from './notifeeActions';
import { prepareNotification } from './notifeeNotification';
import {
  getPermissionStatus,
  openSettings,
  requestPermission,
} from './notifeePermissions';

export const notifeeReminders: Reminders = {
  async scheduleReminder(trigger) {
    const { notifications, exactAlarms } = await getPermissionStatus();
    if (notifications !== 'granted') {
      return [];
    }

    // Without the permission, Notifee drops an exact trigger and reports no error.
    const alarmType =
      exactAlarms === 'denied'
        ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    const notification = await prepareNotification(trigger);
    const id = await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: trigger.fireAt,
      alarmManager: { type: alarmType },
    });
    return [id];
  },

  async listDisplayedNotifications() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ notification: { id, data } }) => {
      // Android also lists the summary that it adds to a group, which has no target.
      const target = reminderTargetSchema.safeParse(data?.target);
      return id && target.success ? [{ id, target: target.data }] : [];
    });
  },

  cancelReminders: ids => notifee.cancelTriggerNotifications(ids),
  dismissNotifications: ids => notifee.cancelDisplayedNotifications(ids),
  listPendingIds: () => notifee.getTriggerNotificationIds(),
  getPermissionStatus,
  requestPermission,
  openSettings,
  subscribeToActions,
};
