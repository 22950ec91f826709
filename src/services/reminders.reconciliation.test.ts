import {
  deliverTriggersAt,
  listPendingTimes,
  listStatuses,
} from '../../test/agenda/reminderDriver';
import { buildEvent } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const now = '2027-02-10T10:00:00+01:00';
const series = buildEvent({
  at: '2027-02-10T20:00',
  repeat: 'daily',
  endDate: '2027-02-11',
  reminderMin: 0,
});
const firstKey = { eventId: series.id, occurrenceAt: series.at };
const bothTimes = ['2027-02-10T19:00Z', '2027-02-11T19:00Z'];

const startWithSeries = () => createTestServices({ now, events: [series] });

async function getStoredIds({ services }) {
  return (await services.agenda.findOccurrence(firstKey)).event.notificationIds;
}

it('re-creates every trigger once after a force stop', async () => {
  const app = await startWithSeries();
  app.reminders.forceStopApp();

  await app.restartServices();
  await app.restartServices();

  expect(listPendingTimes(app)).toEqual(bothTimes);
});

describe('when nothing has changed', () => {
  it.each(['scheduleReminder', 'cancelReminders'])(
    'does not call %s',
    async operation => {
      const app = await startWithSeries();
      const spy = jest.spyOn(app.reminders, operation);

      await app.services.reminders.reconcileReminders();

      expect(spy).not.toHaveBeenCalled();
    },
  );

  it('does not write to the database', async () => {
    const { services } = await startWithSeries();
    const onChange = jest.fn();
    services.subscribeToChanges(onChange);

    await services.reminders.reconcileReminders();

    expect(onChange).not.toHaveBeenCalled();
  });
});

it('schedules each trigger once when calls overlap', async () => {
  const { services, reminders } = await startWithSeries();
  reminders.pendingTriggers = [];
  const spy = jest.spyOn(reminders, 'scheduleReminder');

  await Promise.all([
    services.reminders.reconcileReminders(),
    services.reminders.reconcileReminders(),
  ]);

  expect(spy).toHaveBeenCalledTimes(2);
});

describe('notificationIds', () => {
  it('holds the ids of the pending triggers', async () => {
    const app = await startWithSeries();

    expect(await getStoredIds(app)).toEqual([
      `occurrence:${series.id}:2027-02-10T20:00:2027-02-10T20:00@1802286000000`,
      `occurrence:${series.id}:2027-02-11T20:00:2027-02-11T20:00@1802372400000`,
    ]);
  });

  it('is emptied after the last reminder has fired', async () => {
    const app = await startWithSeries();
    deliverTriggersAt(app, '2027-03-01T10:00:00+01:00');

    await app.services.reminders.reconcileReminders();

    expect(await getStoredIds(app)).toEqual([]);
  });

  it('is emptied when notifications are denied', async () => {
    const app = await startWithSeries();
    app.reminders.permissionStatus.notifications = 'denied';

    await app.services.reminders.reconcileReminders();

    expect(await getStoredIds(app)).toEqual([]);
  });
});

describe('with exact alarms denied', () => {
  async function addInexactReminder() {
    const app = await createTestServices({ now });
    app.reminders.permissionStatus.exactAlarms = 'denied';
    await app.services.agenda.addEvent('event', { ...series, repeat: 'none' });
    return app;
  }

  it('schedules an inexact trigger', async () => {
    const { reminders } = await addInexactReminder();

    expect(reminders.pendingTriggers).toMatchObject([{ isExact: false }]);
  });

  it('replaces it with one exact trigger once they are granted', async () => {
    const { services, reminders } = await addInexactReminder();

    reminders.permissionStatus.exactAlarms = 'granted';
    await services.reminders.reconcileReminders();

    expect(reminders.pendingTriggers).toMatchObject([{ isExact: true }]);
  });

  it('keeps a trigger that the system is late to deliver', async () => {
    const app = await addInexactReminder();

    app.clock.setTime('2027-02-10T20:20:00+01:00');
    await app.restartServices();

    expect(listPendingTimes(app)).toEqual(['2027-02-10T19:00Z']);
  });
});

it('cancels a trigger whose time an edit moves into the past', async () => {
  const app = await startWithSeries();
  app.clock.setTime('2027-02-10T19:45:00+01:00');

  await app.services.agenda.editEvent(firstKey, { ...series, reminderMin: 30 });

  expect(listPendingTimes(app)).toEqual(['2027-02-11T18:30Z']);
});

describe('when one trigger fails', () => {
  async function addSeriesWithFailure() {
    const app = await createTestServices({ now });
    jest
      .spyOn(app.reminders, 'scheduleReminder')
      .mockRejectedValueOnce(new Error('Alarm limit reached'));
    await app.services.agenda.addEvent(series.id, series);
    return app;
  }

  it('keeps the event', async () => {
    expect(
      await listStatuses(await addSeriesWithFailure(), '2027-02-10'),
    ).toEqual(['2027-02-10T20:00 planned']);
  });

  it('schedules the others', async () => {
    expect(listPendingTimes(await addSeriesWithFailure())).toEqual([
      '2027-02-11T19:00Z',
    ]);
  });

  it('reports the failure', async () => {
    const { services } = await addSeriesWithFailure();

    expect(services.reminders.getStatus().hasFailed).toBe(true);
  });

  it('schedules it on the next reconciliation', async () => {
    const app = await addSeriesWithFailure();

    await app.services.reminders.reconcileReminders();

    expect(listPendingTimes(app)).toEqual(bothTimes);
  });
});

it('keeps the pending triggers when the database cannot be read', async () => {
  const app = await startWithSeries();
  app.database.failStatements(/select/);

  await app.services.reminders.reconcileReminders();

  expect(listPendingTimes(app)).toEqual(bothTimes);
});
