import {
  listPendingTimes,
  listStatuses,
} from '../../test/agenda/reminderDriver';
import { buildEvent } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const now = '2027-02-10T10:00:00+01:00';

function getKey(day) {
  return { eventId: 'event', occurrenceAt: `2027-02-${day}T08:00` };
}

function startWithDoneDays(event, doneDays) {
  const eventOutcomes = doneDays.map(day => ({
    ...getKey(day),
    status: 'done',
  }));
  return createTestServices({ now, events: [event], eventOutcomes });
}

const listFebruary = app => listStatuses(app, '2027-02-01', '2027-02-28');

describe('a daily series from 8 to 11 February', () => {
  const series = buildEvent({
    id: 'event',
    at: '2027-02-08T08:00',
    repeat: 'daily',
    endDate: '2027-02-11',
    reminderMin: 0,
  });
  const eveningValues = { ...series, at: '2027-02-10T21:00' };

  it('is edited from the chosen occurrence onward', async () => {
    const app = await startWithDoneDays(series, ['08']);

    await app.services.agenda.editEvent(getKey('10'), eveningValues);

    expect(await listFebruary(app)).toEqual([
      '2027-02-08T08:00 done',
      '2027-02-09T08:00 missed',
      '2027-02-10T21:00 planned',
      '2027-02-11T21:00 planned',
    ]);
  });

  it('does not remind again on a day that was done before the edit', async () => {
    const app = await startWithDoneDays(series, ['10']);

    await app.services.agenda.editEvent(getKey('10'), eveningValues);

    expect(listPendingTimes(app)).toEqual(['2027-02-11T20:00Z']);
  });

  it('is restored by undoing an edit', async () => {
    const app = await startWithDoneDays(series, ['08', '10']);
    const undo = await app.services.agenda.editEvent(
      getKey('10'),
      eveningValues,
    );

    await undo();

    expect(await listFebruary(app)).toEqual([
      '2027-02-08T08:00 done',
      '2027-02-09T08:00 missed',
      '2027-02-10T08:00 done',
      '2027-02-11T08:00 planned',
    ]);
  });

  it('is deleted from the chosen occurrence onward', async () => {
    const app = await startWithDoneDays(series, ['08']);

    await app.services.agenda.deleteEvent(getKey('10'));

    expect(await listFebruary(app)).toEqual([
      '2027-02-08T08:00 done',
      '2027-02-09T08:00 missed',
    ]);
  });

  it('keeps care that was done after the deleted occurrence', async () => {
    const app = await startWithDoneDays(series, ['10']);

    await app.services.agenda.deleteEvent(getKey('08'));

    expect(await listFebruary(app)).toEqual(['2027-02-10T08:00 done']);
  });

  it('keeps a past skip after the deleted occurrence', async () => {
    const app = await startWithDoneDays(series, []);
    await app.services.agenda.setOutcome(getKey('09'), 'skipped');

    await app.services.agenda.deleteEvent(getKey('08'));

    expect(await listFebruary(app)).toEqual(['2027-02-09T08:00 skipped']);
  });

  it('gets its reminders back by undoing a deletion', async () => {
    const app = await startWithDoneDays(series, ['10']);
    const undo = await app.services.agenda.deleteEvent(getKey('08'));

    await undo();

    expect(listPendingTimes(app)).toEqual(['2027-02-11T07:00Z']);
  });

  it('stays unchanged when the write of an edit fails', async () => {
    const app = await startWithDoneDays(series, ['10']);
    app.database.failStatements(/insert into "event_outcomes"/);

    await expect(
      app.services.agenda.editEvent(getKey('10'), eveningValues),
    ).rejects.toThrow('Simulated failure');

    expect(await listStatuses(app, '2027-02-10')).toEqual([
      '2027-02-10T08:00 done',
    ]);
  });
});

describe('a single event done on 8 February', () => {
  const event = buildEvent({ id: 'event', at: '2027-02-08T08:00' });

  it('stays done when its date is corrected', async () => {
    const app = await startWithDoneDays(event, ['08']);

    await app.services.agenda.editEvent(getKey('08'), {
      ...event,
      at: '2027-02-05T09:00',
    });

    expect(await listFebruary(app)).toEqual(['2027-02-05T09:00 done']);
  });

  it('stays in the history when it is planned again', async () => {
    const app = await startWithDoneDays(event, ['08']);

    await app.services.agenda.editEvent(getKey('08'), {
      ...event,
      at: '2027-02-20T09:00',
    });

    expect(await listFebruary(app)).toEqual([
      '2027-02-08T08:00 done',
      '2027-02-20T09:00 planned',
    ]);
  });

  it('is deleted with its outcome', async () => {
    const app = await startWithDoneDays(event, ['08']);

    await app.services.agenda.deleteEvent(getKey('08'));

    expect(await listFebruary(app)).toEqual([]);
  });
});

it('reminds of a skipped single event that is moved to later that day', async () => {
  const event = buildEvent({
    id: 'event',
    at: '2027-02-10T08:00',
    reminderMin: 0,
  });
  const app = await startWithDoneDays(event, []);
  await app.services.agenda.setOutcome(getKey('10'), 'skipped');

  await app.services.agenda.editEvent(getKey('10'), {
    ...event,
    at: '2027-02-10T15:00',
  });

  expect(listPendingTimes(app)).toEqual(['2027-02-10T14:00Z']);
});
