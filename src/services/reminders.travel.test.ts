import {
  deliverTriggersAt,
  listPendingTimes,
} from '../../test/agenda/reminderDriver';
import {
  buildActiveInfusion,
  buildEvent,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

/** Schedules the reminders in Montreal on 1 February, then opens the app in Paris at `arrivalTime`. */
async function travelEast(arrivalTime, records) {
  setTimeZone('America/Montreal');
  const app = await createTestServices({
    now: '2027-02-01T10:00:00-05:00',
    ...records,
  });
  deliverTriggersAt(app, arrivalTime);
  setTimeZone('Europe/Paris');
  await app.restartServices();
  return app;
}

describe('a reminder at 08:00 when the clock jumps from 03:00 to 09:00', () => {
  const arrivalTime = '2027-02-02T09:00:00+01:00';
  const events = [buildEvent({ at: '2027-02-02T08:00', reminderMin: 0 })];

  it('fires on arrival', async () => {
    const app = await travelEast(arrivalTime, { events });

    expect(listPendingTimes(app)).toEqual(['2027-02-02T08:00Z']);
  });

  it('survives a second reconciliation', async () => {
    const app = await travelEast(arrivalTime, { events });

    await app.restartServices();

    expect(listPendingTimes(app)).toEqual(['2027-02-02T08:00Z']);
  });

  it('fires only once', async () => {
    const app = await travelEast(arrivalTime, { events });
    deliverTriggersAt(app, '2027-02-02T09:01:00+01:00');

    await app.restartServices();

    expect(listPendingTimes(app)).toEqual([]);
  });
});

it('does not repeat a reminder that fired during the flight', async () => {
  const app = await travelEast('2027-02-02T09:00:00+01:00', {
    events: [buildEvent({ at: '2027-02-01T22:00', reminderMin: 0 })],
  });

  expect(listPendingTimes(app)).toEqual([]);
});

it('reminds of a bag when the clock jumps past its start and midnight', async () => {
  const app = await travelEast('2027-02-02T01:30:00+01:00', {
    prescriptions: [
      buildPrescription({
        hoursStart: '20:00',
        reminderMin: 0,
        endDate: '2027-02-01',
      }),
    ],
  });

  expect(listPendingTimes(app)).toEqual(['2027-02-02T00:30Z']);
});

it('keeps the instant at which a running infusion ends', async () => {
  const app = await travelEast('2027-02-02T01:30:00+01:00', {
    activeInfusions: [
      buildActiveInfusion({
        startAt: '2027-02-01T09:00:00-05:00',
        expectedDurationMin: 720,
      }),
    ],
  });

  expect(listPendingTimes(app)).toEqual(['2027-02-02T02:00Z']);
});

describe('a process that survives the flight from Paris to Montreal', () => {
  /** `Date` stays in Paris. The reminder of 20:00 appears at 14:00 in Montreal. */
  async function displayAfterFlight() {
    const app = await createTestServices({
      now: '2027-02-01T08:00:00+01:00',
      events: [
        buildEvent({
          at: '2027-02-01T20:00',
          repeat: 'daily',
          endDate: '2027-02-02',
          reminderMin: 0,
        }),
      ],
    });
    app.localeSettings.timeZone = 'America/Montreal';
    deliverTriggersAt(app, '2027-02-01T14:00:00-05:00');
    return app;
  }

  async function pressAfterFlight(actionType) {
    const app = await displayAfterFlight();
    const [{ id }] = app.reminders.displayedNotifications;
    await app.reminders.pressAction(id, actionType);
    return app;
  }

  it('schedules at Montreal’s 20:00 once a delivery is reported', async () => {
    const app = await displayAfterFlight();

    await app.services.reminders.handleAction({ type: 'delivery' });

    expect(listPendingTimes(app)).toEqual([
      '2027-02-02T01:00Z',
      '2027-02-03T01:00Z',
    ]);
  });

  it('schedules at Montreal’s 20:00 after Done', async () => {
    expect(listPendingTimes(await pressAfterFlight('done'))).toEqual([
      '2027-02-03T01:00Z',
    ]);
  });

  it('words the notification in Montreal’s time', async () => {
    const { reminders } = await pressAfterFlight('done');

    expect(reminders.pendingTriggers).toMatchObject([
      { body: 'Today at 20:00' },
    ]);
  });

  it('snoozes for ten minutes', async () => {
    expect(listPendingTimes(await pressAfterFlight('snooze'))[0]).toBe(
      '2027-02-01T19:10Z',
    );
  });
});

it('does not repeat a displayed reminder that is still listed as pending', async () => {
  const app = await createTestServices({
    now: '2027-02-01T08:00:00+01:00',
    events: [buildEvent({ at: '2027-02-01T20:00', reminderMin: 0 })],
  });
  app.localeSettings.timeZone = 'Europe/Athens';
  app.reminders.pendingTriggers = deliverTriggersAt(
    app,
    '2027-02-01T21:00:00+02:00',
  );

  await app.services.reminders.reconcileReminders();

  expect(listPendingTimes(app)).toEqual([]);
});
