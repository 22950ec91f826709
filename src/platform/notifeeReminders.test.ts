import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifeeReminders } from './notifeeReminders';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const reminder = {
  id: 'reminder-1',
  fireAt: 1_801_506_600_000,
  title: 'Connect',
  body: '20:00',
  channelName: 'Reminders',
  buttons: [
    { action: 'done', label: 'Done' },
    { action: 'snooze', label: 'Snooze' },
  ],
  target: { kind: 'app' },
};

async function scheduleReminder(overrides = {}) {
  await notifeeReminders.scheduleReminder({ ...reminder, ...overrides });
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => jest.clearAllMocks());

it('returns the id of the scheduled reminder', async () => {
  expect(await notifeeReminders.scheduleReminder(reminder)).toEqual([
    'reminder-1',
  ]);
});

it('schedules nothing when notifications are denied', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
    android: { alarm: AndroidNotificationSetting.ENABLED },
  });

  expect(await notifeeReminders.scheduleReminder(reminder)).toEqual([]);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('rejects when Notifee throws synchronously', async () => {
  notifee.createTriggerNotification.mockImplementationOnce(() => {
    throw new Error('date must be in the future');
  });

  await expect(notifeeReminders.scheduleReminder(reminder)).rejects.toThrow(
    'date must be in the future',
  );
});

it('cancels the triggers of the given ids', async () => {
  await notifeeReminders.cancelReminders(['reminder-1']);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith([
    'reminder-1',
  ]);
});

it('dismisses the displayed notifications of the given ids', async () => {
  await notifeeReminders.dismissNotifications(['reminder-1']);

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([
    'reminder-1',
  ]);
});

it('lists the pending trigger ids', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder-1']);

  expect(await notifeeReminders.listPendingIds()).toEqual(['reminder-1']);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('sets a one-shot exact alarm', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 1_801_506_600_000,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('falls back to an inexact alarm when exact alarms are denied', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });

    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  it('posts to an audible channel of high importance', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android.channelId).toBe('reminders');
    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'reminders',
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  it('opens the app on a tap', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android.pressAction).toEqual({ id: 'default' });
  });

  it('adds buttons that do not open the app', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android.actions).toEqual([
      { title: 'Done', pressAction: { id: 'done' } },
      { title: 'Snooze', pressAction: { id: 'snooze' } },
    ]);
  });

  it('escapes markup in the title', async () => {
    const { notification } = await scheduleReminder({ title: 'Flush <port>' });

    expect(notification.title).toBe('Flush &lt;port&gt;');
  });
});

describe('on iOS', () => {
  const expectedCategory = {
    id: 'reminder-done-snooze',
    actions: [
      { id: 'done', title: 'Done' },
      { id: 'snooze', title: 'Snooze' },
    ],
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('posts an audible, time-sensitive notification', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  it('leaves the title as typed', async () => {
    const { notification } = await scheduleReminder({ title: 'Flush <port>' });

    expect(notification.title).toBe('Flush <port>');
  });

  it('adds the buttons through a category', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.ios.categoryId).toBe('reminder-done-snooze');
    expect(notifee.setNotificationCategories).toHaveBeenCalledWith(
      expect.arrayContaining([expectedCategory]),
    );
  });

  it('replaces the labels of a category after a language change', async () => {
    notifee.getNotificationCategories.mockResolvedValueOnce([
      { id: 'reminder-done-snooze', actions: [{ id: 'done', title: 'Fait' }] },
    ]);

    await scheduleReminder();

    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      expectedCategory,
    ]);
  });

  it('keeps the actions of other categories as plain buttons', async () => {
    notifee.getNotificationCategories.mockResolvedValueOnce([
      {
        id: 'reminder-done',
        actions: [{ id: 'done', title: 'Done', input: false }],
      },
    ]);

    await scheduleReminder();

    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      { id: 'reminder-done', actions: [{ id: 'done', title: 'Done' }] },
      expectedCategory,
    ]);
  });
});

it('lists only the displayed notifications that have a target', async () => {
  const target = { kind: 'infusion', infusionId: 'infusion-1' };
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { notification: { id: 'reminder-1', data: { target } } },
    { notification: { id: 'group-summary' } },
  ]);

  expect(await notifeeReminders.listDisplayedNotifications()).toEqual([
    { id: 'reminder-1', target },
  ]);
});
