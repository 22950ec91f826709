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
