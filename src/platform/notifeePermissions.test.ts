import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import {
  getPermissionStatus,
  openSettings,
  requestPermission,
} from './notifeePermissions';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

function setSystemStatus(
  authorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setSystemStatus(AuthorizationStatus.AUTHORIZED);
  notifee.isChannelCreated.mockResolvedValue(false);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('reports granted permissions', async () => {
    expect(await getPermissionStatus()).toEqual({
      notifications: 'granted',
      exactAlarms: 'granted',
    });
  });

  it('reports undetermined before the first request', async () => {
    setSystemStatus(AuthorizationStatus.DENIED);

    expect((await getPermissionStatus()).notifications).toBe('undetermined');
  });

  it('reports denied after a refused request', async () => {
    setSystemStatus(AuthorizationStatus.DENIED);

    await requestPermission();

    expect((await getPermissionStatus()).notifications).toBe('denied');
  });

  it('reports denied when a permission granted without a request is revoked', async () => {
    notifee.isChannelCreated.mockResolvedValue(true);
    setSystemStatus(AuthorizationStatus.DENIED);

    expect((await getPermissionStatus()).notifications).toBe('denied');
  });

  it('reports denied when the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect((await getPermissionStatus()).notifications).toBe('denied');
  });

  it('reports denied exact alarms', async () => {
    setSystemStatus(
      AuthorizationStatus.AUTHORIZED,
      AndroidNotificationSetting.DISABLED,
    );

    expect((await getPermissionStatus()).exactAlarms).toBe('denied');
  });

  it('opens the notification settings', async () => {
    await openSettings('notifications');

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the exact alarm settings', async () => {
    // The published mock omits this method.
    notifee.openAlarmPermissionSettings = jest.fn();

    await openSettings('exactAlarms');

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
  ])('reports %s as %s', async (systemStatus, expectedStatus) => {
    setSystemStatus(AuthorizationStatus[systemStatus]);

    expect(await getPermissionStatus()).toEqual({
      notifications: expectedStatus,
      exactAlarms: 'notRequired',
    });
  });

  it('shows the system prompt', async () => {
    await requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('opens the app settings', async () => {
    await openSettings('notifications');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
