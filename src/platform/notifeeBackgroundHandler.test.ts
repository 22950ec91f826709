import notifee, { EventType } from '@notifee/react-native';
import { buildEvent } from '../../test/builders';
import { launchServices, seedRecords } from '../../test/createTestServices';
import { createFakeDependencies } from '../../test/fakes/createFakeDependencies';
import { registerReminderHandler } from '../services/loadServices';
import { notifeeReminders } from './notifeeReminders';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

/** Schedules a reminder, then presses its button in a new process that renders nothing. */
async function pressWhileClosed(actionId) {
  const fakes = createFakeDependencies({ now: '2027-02-10T10:00:00+01:00' });
  const dependencies = { ...fakes.dependencies, reminders: notifeeReminders };
  await seedRecords(dependencies, {
    events: [
      buildEvent({ id: 'event', at: '2027-02-10T20:00', reminderMin: 0 }),
    ],
  });
  await launchServices(dependencies);
  const [notification] = notifee.createTriggerNotification.mock.lastCall;

  fakes.clock.setTime('2027-02-10T20:01:00+01:00');
  registerReminderHandler({ ...dependencies });
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: actionId } },
  });
  return { ...fakes, notification };
}

it('stores the outcome of Done before the background task ends', async () => {
  const { database } = await pressWhileClosed('done');

  expect(await database.executeSql('select * from event_outcomes')).toEqual([
    ['event', '2027-02-10T20:00', 'done'],
  ]);
});

it('schedules a snooze before the background task ends', async () => {
  await pressWhileClosed('snooze');

  expect(notifee.createTriggerNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Line lock' }),
    expect.objectContaining({
      timestamp: Date.parse('2027-02-10T20:11:00+01:00'),
    }),
  );
});

it('dismisses the notification whose button was pressed', async () => {
  const { notification } = await pressWhileClosed('snooze');

  expect(notifee.cancelDisplayedNotifications).toHaveBeenLastCalledWith([
    notification.id,
  ]);
});
