import notifee, { EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { buildNotificationData, subscribeToActions } from './notifeeActions';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const target = {
  kind: 'occurrence',
  eventId: 'event-1',
  occurrenceAt: '2027-02-01T20:00',
};
const listener = jest.fn();

function buildPressEvent(actionId) {
  return {
    type: actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS,
    detail: {
      notification: { id: 'reminder-1', data: buildNotificationData(target) },
      pressAction: { id: actionId },
    },
  };
}

function launchApp(initialNotification = null) {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  subscribeToActions(listener);
  return {
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall[0],
    emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall[0],
  };
}

beforeEach(() => {
  listener.mockReset().mockResolvedValue();
});

it.each(['done', 'snooze'])(
  'dispatches the %s button from the background',
  async type => {
    await launchApp().emitBackgroundEvent(buildPressEvent(type));

    expect(listener).toHaveBeenCalledWith({
      type,
      notificationId: 'reminder-1',
      target,
    });
  },
);

it('dispatches a foreground tap as open', async () => {
  await launchApp().emitForegroundEvent(buildPressEvent('default'));

  expect(listener).toHaveBeenCalledWith({
    type: 'open',
    notificationId: 'reminder-1',
    target,
  });
});

it('dispatches an initial notification without a press action as open', async () => {
  const { notification } = buildPressEvent('default').detail;

  launchApp({ notification });
  await flushPromises();

  expect(listener).toHaveBeenCalledWith({
    type: 'open',
    notificationId: 'reminder-1',
    target,
  });
});

it('dispatches a press once when it arrives by every route', async () => {
  const event = buildPressEvent('snooze');

  const app = launchApp(event.detail);
  await Promise.all([
    app.emitBackgroundEvent(event),
    app.emitForegroundEvent(event),
    flushPromises(),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a handled press that returns as the initial notification', async () => {
  const event = buildPressEvent('snooze');
  await launchApp().emitBackgroundEvent(event);

  launchApp(event.detail);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('dispatches a press on a later notification with the same id', async () => {
  const app = launchApp();

  await app.emitBackgroundEvent(buildPressEvent('snooze'));
  await app.emitBackgroundEvent(buildPressEvent('snooze'));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('keeps the background task running until the listener settles', async () => {
  const onListenerSettled = jest.fn();
  listener.mockImplementation(() => flushPromises().then(onListenerSettled));

  await launchApp().emitBackgroundEvent(buildPressEvent('done'));

  expect(onListenerSettled).toHaveBeenCalledTimes(1);
});

it('resolves the background task when the listener rejects', async () => {
  listener.mockRejectedValue(new Error('Failed query'));

  const task = launchApp().emitBackgroundEvent(buildPressEvent('done'));

  await expect(task).resolves.toBeUndefined();
});

it('dispatches a delivery', async () => {
  await launchApp().emitBackgroundEvent({
    type: EventType.DELIVERED,
    detail: {},
  });

  expect(listener).toHaveBeenCalledWith({ type: 'delivery' });
});

it('ignores a dismissal', async () => {
  const { notification } = buildPressEvent('default').detail;

  await launchApp().emitBackgroundEvent({
    type: EventType.DISMISSED,
    detail: { notification },
  });

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a notification with an invalid target', async () => {
  const event = buildPressEvent('done');
  event.detail.notification.data.target = { kind: 'occurrence' };

  await launchApp().emitBackgroundEvent(event);

  expect(listener).not.toHaveBeenCalled();
});
