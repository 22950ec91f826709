import {
  deliverTriggersAt,
  listPendingTimes,
  listStatuses,
} from '../../test/agenda/reminderDriver';
import {
  buildActiveInfusion,
  buildCollectionPeriod,
  buildEvent,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const series = buildEvent({
  at: '2027-02-01T22:00',
  repeat: 'daily',
  endDate: '2027-02-02',
  reminderMin: 0,
});
const firstKey = { eventId: series.id, occurrenceAt: series.at };

/** Displays the reminder of 1 February at 22:00. */
async function displayReminder(records = { events: [series] }) {
  const app = await createTestServices({
    now: '2027-02-01T12:00:00+01:00',
    ...records,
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

describe('a snooze', () => {
  it('survives a force stop and a launch', async () => {
    const app = await displayReminder();
    await app.pressAction('snooze');

    app.reminders.forceStopApp();
    await app.restartServices();

    expect(listPendingTimes(app)).toEqual([
      '2027-02-01T21:10Z',
      '2027-02-02T21:00Z',
    ]);
  });

  it('can be snoozed again', async () => {
    const app = await displayReminder();
    await app.pressAction('snooze');
    const [snoozed] = deliverTriggersAt(app, '2027-02-01T22:12:00+01:00');

    await app.reminders.pressAction(snoozed.id, 'snooze');

    expect(listPendingTimes(app)).toEqual([
      '2027-02-01T21:22Z',
      '2027-02-02T21:00Z',
    ]);
  });

  it('is dropped when its occurrence is done', async () => {
    const app = await displayReminder();
    await app.pressAction('snooze');

    await app.services.agenda.setOutcome(firstKey, 'done');

    expect(listPendingTimes(app)).toEqual(['2027-02-02T21:00Z']);
  });

  it('is deleted with its event', async () => {
    const app = await displayReminder();
    await app.pressAction('snooze');

    await app.services.agenda.deleteEvent(firstKey);

    expect(await app.database.executeSql('select id from snoozes')).toEqual([]);
  });

  it.each([
    [
      'a prescription',
      {
        prescriptions: [
          buildPrescription({
            hoursStart: '22:00',
            reminderMin: 0,
            endDate: '2027-02-01',
          }),
        ],
      },
    ],
    [
      'an infusion',
      {
        activeInfusions: [
          buildActiveInfusion({
            startAt: '2027-02-01T10:00:00+01:00',
            expectedDurationMin: 720,
          }),
        ],
      },
    ],
    [
      'a collection',
      {
        collectionPeriods: [
          buildCollectionPeriod({
            startAt: '2027-01-31T22:00:00+01:00',
            durationHours: 24,
          }),
        ],
      },
    ],
  ])('repeats the reminder of %s', async (_, records) => {
    const app = await displayReminder(records);

    await app.pressAction('snooze');

    expect(listPendingTimes(app)).toEqual(['2027-02-01T21:10Z']);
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
