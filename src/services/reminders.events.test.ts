import {
  listPendingTimes,
  listStatuses,
} from '../../test/agenda/reminderDriver';
import { buildEvent } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const now = '2027-02-01T07:00:00+01:00';

function buildDailySeries(at, reminderMin = 0) {
  return buildEvent({ at, repeat: 'daily', reminderMin });
}

describe('daily at 20:00 from 1 February, 30 minutes before', () => {
  const series = buildDailySeries('2027-02-01T20:00', 30);
  const events = [series];

  it('stays pending day after day without the app being opened', async () => {
    const app = await createTestServices({ now, events });

    expect(listPendingTimes(app).slice(0, 3)).toEqual([
      '2027-02-01T18:30Z',
      '2027-02-02T18:30Z',
      '2027-02-03T18:30Z',
    ]);
  });

  it('has missed 1 to 4 February when first opened on 6 February', async () => {
    const app = await createTestServices({
      now: '2027-02-06T10:00:00+01:00',
      events,
    });

    expect(await listStatuses(app, '2027-02-01', '2027-02-05')).toEqual([
      '2027-02-01T20:00 missed',
      '2027-02-02T20:00 missed',
      '2027-02-03T20:00 missed',
      '2027-02-04T20:00 missed',
      '2027-02-05T20:00 planned',
    ]);
  });

  it('keeps no past trigger when first opened on 6 February', async () => {
    const app = await createTestServices({ now, events });

    app.clock.setTime('2027-02-06T10:00:00+01:00');
    await app.restartServices();

    expect(listPendingTimes(app)[0]).toBe('2027-02-06T18:30Z');
  });

  it('drops only the reminder of a skipped occurrence', async () => {
    const app = await createTestServices({ now, events });

    await app.services.agenda.setOutcome(
      { eventId: series.id, occurrenceAt: '2027-02-02T20:00' },
      'skipped',
    );

    expect(listPendingTimes(app).slice(0, 2)).toEqual([
      '2027-02-01T18:30Z',
      '2027-02-03T18:30Z',
    ]);
  });

  it('follows the wall clock after travel', async () => {
    const app = await createTestServices({ now, events });

    setTimeZone('America/New_York');
    await app.restartServices();

    expect(listPendingTimes(app).slice(0, 2)).toEqual([
      '2027-02-02T00:30Z',
      '2027-02-03T00:30Z',
    ]);
  });
});

describe('daylight saving', () => {
  it('keeps 20:00 at 20:00', async () => {
    const app = await createTestServices({
      now,
      events: [buildDailySeries('2027-03-27T20:00')],
    });

    expect(listPendingTimes(app).slice(0, 2)).toEqual([
      '2027-03-27T19:00Z',
      '2027-03-28T18:00Z',
    ]);
  });

  it('fires once for a time that is skipped', async () => {
    const app = await createTestServices({
      now,
      events: [buildDailySeries('2027-03-28T02:30')],
    });

    expect(listPendingTimes(app).slice(0, 2)).toEqual([
      '2027-03-28T01:30Z',
      '2027-03-29T00:30Z',
    ]);
  });

  it('fires once for a time that is repeated', async () => {
    const app = await createTestServices({
      now,
      events: [buildDailySeries('2027-10-31T02:30')],
    });

    expect(listPendingTimes(app).slice(0, 2)).toEqual([
      '2027-10-31T00:30Z',
      '2027-11-01T01:30Z',
    ]);
  });
});

it('schedules nothing before a series starts', async () => {
  const app = await createTestServices({ now });

  await app.services.agenda.addEvent(
    'event',
    buildDailySeries('2027-02-04T17:00'),
  );

  expect(listPendingTimes(app)[0]).toBe('2027-02-04T16:00Z');
});

it.each([
  ['whose reminder time has passed', 60],
  ['without a reminder', null],
])('schedules nothing for an event %s', async (_, reminderMin) => {
  const app = await createTestServices({
    now,
    events: [buildEvent({ at: '2027-02-01T07:30', reminderMin })],
  });

  expect(listPendingTimes(app)).toEqual([]);
});

describe('the limit of 50 triggers', () => {
  const events = [
    ...['08:00', '12:00', '16:00', '20:00'].map(time =>
      buildDailySeries(`2027-02-01T${time}`),
    ),
    buildEvent({
      kind: 'appointment',
      title: 'Clinic',
      at: '2027-04-15T10:00',
      reminderMin: 0,
    }),
  ];
  const listTitles = app =>
    app.reminders.pendingTriggers.map(({ title }) => title);

  it('leaves room for a distant appointment and a notice', async () => {
    const app = await createTestServices({ now, events });

    expect(listTitles(app)).toEqual([
      ...Array(48).fill('Line lock'),
      'Open Steadyline to keep your reminders coming',
      'Clinic',
    ]);
  });

  it('fires the notice at the time of the first reminder left out', async () => {
    const app = await createTestServices({ now, events });

    expect(listPendingTimes(app)[48]).toBe('2027-02-13T07:00Z');
  });

  it('adds no notice to exactly 50 reminders', async () => {
    const series = {
      ...buildDailySeries('2027-02-01T20:00'),
      endDate: '2027-03-22',
    };
    const app = await createTestServices({ now, events: [series] });

    expect(listTitles(app)).toEqual(Array(50).fill('Line lock'));
  });
});
