import {
  deliverTriggersAt,
  listPendingTimes,
  listStatuses,
} from '../../test/agenda/reminderDriver';
import { buildEvent } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const series = buildEvent({
  at: '2027-02-01T22:00',
  repeat: 'daily',
  endDate: '2027-02-02',
  reminderMin: 0,
});
const firstKey = { eventId: series.id, occurrenceAt: series.at };

/** Displays the reminder of 1 February at 22:00. */
async function displayReminder() {
  const app = await createTestServices({
    now: '2027-02-01T12:00:00+01:00',
    events: [series],
  });
  const [notification] = deliverTriggersAt(app, '2027-02-01T22:00:00+01:00');
  return {
    ...app,
    notification,
    pressAction: type => app.reminders.pressAction(notification.id, type),
  };
}

describe('Done pressed the next morning', () => {
  async function pressDoneNextMorning() {
    const app = await displayReminder();
    app.clock.setTime('2027-02-02T07:00:00+01:00');
    await app.pressAction('done');
    return app;
  }

  it('marks the occurrence that the reminder was for', async () => {
    const app = await pressDoneNextMorning();

    expect(await listStatuses(app, '2027-02-01', '2027-02-02')).toEqual([
      '2027-02-01T22:00 done',
      '2027-02-02T22:00 planned',
    ]);
  });

  it('keeps the next trigger pending', async () => {
    expect(listPendingTimes(await pressDoneNextMorning())).toEqual([
      '2027-02-02T21:00Z',
    ]);
  });
});

it('ignores Done for an event that was deleted', async () => {
  const { services, notification } = await displayReminder();
  await services.agenda.deleteEvent(firstKey);

  const result = services.reminders.handleAction({
    type: 'done',
    notificationId: notification.id,
    target: notification.target,
  });

  await expect(result).resolves.toBeUndefined();
});

describe('a displayed notification', () => {
  it('is dismissed when its occurrence is marked done in the app', async () => {
    const { services, reminders } = await displayReminder();

    await services.agenda.setOutcome(firstKey, 'done');

    expect(reminders.displayedNotifications).toEqual([]);
  });

  it('stays while its occurrence is not done', async () => {
    const { services, reminders } = await displayReminder();

    await services.reminders.reconcileReminders();

    expect(reminders.displayedNotifications).toHaveLength(1);
  });
});

it('clears pending and displayed notifications', async () => {
  const { services, reminders } = await displayReminder();

  await services.reminders.clearReminders();

  expect(reminders).toMatchObject({
    pendingTriggers: [],
    displayedNotifications: [],
  });
});
