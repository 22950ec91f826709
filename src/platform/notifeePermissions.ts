import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { ReminderPermissionStatus } from '../types/reminders.type';
import { asyncStorageFlagStore } from './asyncStorageFlagStore';
import { CHANNEL_ID } from './notifeeNotification';

const PERMISSION_REQUESTED_FLAG = 'notifee.permissionRequested';

/** Android reports DENIED both before the first request and after a refusal. */
async function isAndroidPermissionUndetermined(): Promise<boolean> {
  const flag = await asyncStorageFlagStore.getFlag(PERMISSION_REQUESTED_FLAG);
  // An existing channel shows that the permission was granted and then revoked.
  return flag === null && !(await notifee.isChannelCreated(CHANNEL_ID));
}

async function getNotificationStatus(
  authorizationStatus: AuthorizationStatus,
): Promise<ReminderPermissionStatus['notifications']> {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return Platform.OS === 'android' &&
        (await isAndroidPermissionUndetermined())
        ? 'undetermined'
        : 'denied';
    default:
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
  }
}

function getExactAlarmStatus(
  setting: AndroidNotificationSetting,
): ReminderPermissionStatus['exactAlarms'] {
  if (Platform.OS === 'ios') {
    return 'notRequired';
  }
  return setting === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
}

export async function getPermissionStatus(): Promise<ReminderPermissionStatus> {
  const settings = await notifee.getNotificationSettings();
  return {
    notifications: await getNotificationStatus(settings.authorizationStatus),
    exactAlarms: getExactAlarmStatus(settings.android.alarm),
  };
}

export async function requestPermission(): Promise<void> {
  await notifee.requestPermission();
  await asyncStorageFlagStore.setFlag(PERMISSION_REQUESTED_FLAG, 'true');
}

export async function openSettings(
  permission: keyof ReminderPermissionStatus,
): Promise<void> {
  if (Platform.OS === 'ios') {
    // Notifee's `openNotificationSettings` does nothing on iOS.
    await Linking.openSettings();
  } else if (permission === 'exactAlarms') {
    await notifee.openAlarmPermissionSettings();
  } else {
    // This page has the switches of both the app and its channel.
    await notifee.openNotificationSettings();
  }
}
