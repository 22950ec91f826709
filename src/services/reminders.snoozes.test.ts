import {
  deliverTriggersAt,
  listPendingTimes,
} from '../../test/agenda/reminderDriver';
import {
  buildActiveInfusion,
  buildCollectionPeriod,
  buildEvent,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const series = buildEvent({
  at: '2027-01-31T22:00',
  repeat: 'daily',
  endDate: '2027-02-02',
  reminderMin: 0,
});
const snoozedKey = { eventId: series.id, occurrenceAt: '2027-02-01T22:00' };
const editedValues = { ...series, at: snoozedKey.occurrenceAt };

/** Snoozes the reminder of 1 February at 22:00 until 22:10. */
async function snoozeReminder(records = { events: [series] }) {
  const app = await createTestServices({
    now: '2027-02-01T12:00:00+01:00',
    ...records,
  });
  const [notification] = deliverTriggersAt(app, '2027-02-01T22:00:00+01:00');
  await app.reminders.pressAction(notification.id, 'snooze');
  return app;
}

it('survives a force stop and a launch', async () => {
  const app = await snoozeReminder();

  app.reminders.forceStopApp();
  await app.restartServices();

  expect(listPendingTimes(app)).toEqual([
    '2027-02-01T21:10Z',
    '2027-02-02T21:00Z',
  ]);
});

it('can be snoozed again', async () => {
  const app = await snoozeReminder();
  const [snoozed] = deliverTriggersAt(app, '2027-02-01T22:12:00+01:00');

  await app.reminders.pressAction(snoozed.id, 'snooze');

  expect(listPendingTimes(app)).toEqual([
    '2027-02-01T21:22Z',
    '2027-02-02T21:00Z',
  ]);
});

it('is dropped when its occurrence is done', async () => {
  const app = await snoozeReminder();

  await app.services.agenda.setOutcome(snoozedKey, 'done');

  expect(listPendingTimes(app)).toEqual(['2027-02-02T21:00Z']);
});

it('is dropped when its event is deleted', async () => {
  const app = await snoozeReminder();

  await app.services.agenda.deleteEvent(snoozedKey);

  expect(listPendingTimes(app)).toEqual([]);
});

it('is deleted from the database an hour after it has fired', async () => {
  const app = await snoozeReminder();
  deliverTriggersAt(app, '2027-02-01T23:11:00+01:00');

  await app.services.reminders.reconcileReminders();

  expect(await app.database.executeSql('select id from snoozes')).toEqual([]);
});

it.each([
  ['Done', agenda => agenda.setOutcome(snoozedKey, 'done')],
  ['a deletion', agenda => agenda.deleteEvent(snoozedKey)],
  ['an edit', agenda => agenda.editEvent(snoozedKey, editedValues)],
])('is restored by undoing %s', async (_, changeAgenda) => {
  const app = await snoozeReminder();
  const undo = await changeAgenda(app.services.agenda);

  await undo();

  expect(listPendingTimes(app)).toEqual([
    '2027-02-01T21:10Z',
    '2027-02-02T21:00Z',
  ]);
});

describe('after an edit of its series', () => {
  async function editSnoozedOccurrence(changes) {
    const app = await snoozeReminder();
    await app.services.agenda.editEvent(snoozedKey, {
      ...editedValues,
      ...changes,
    });
    return app;
  }

  it('fires with the new title', async () => {
    const app = await editSnoozedOccurrence({ title: 'Flush' });

    expect(deliverTriggersAt(app, '2027-02-01T22:10:00+01:00')).toMatchObject([
      { title: 'Flush' },
    ]);
  });

  it('fires for an occurrence that moved earlier', async () => {
    const app = await editSnoozedOccurrence({ at: '2027-02-01T21:00' });

    expect(deliverTriggersAt(app, '2027-02-01T22:10:00+01:00')).toMatchObject([
      { body: 'Today at 21:00' },
    ]);
  });

  it.each([
    ['is still ahead', { at: '2027-02-01T23:00' }],
    ['moved to another day', { at: '2027-02-02T22:00' }],
    ['was removed', { reminderMin: null }],
  ])('is dropped when the reminder %s', async (_, changes) => {
    const app = await editSnoozedOccurrence(changes);

    expect(deliverTriggersAt(app, '2027-02-01T22:10:00+01:00')).toEqual([]);
  });
});

it('is dropped when the reminder of a single event is removed', async () => {
  const event = { ...editedValues, repeat: 'none', endDate: null };
  const app = await snoozeReminder({ events: [event] });

  await app.services.agenda.editEvent(snoozedKey, {
    ...event,
    reminderMin: null,
  });

  expect(listPendingTimes(app)).toEqual([]);
});

describe('after a change of its prescription from today', () => {
  async function changeSnoozedPrescription(changes) {
    const before = buildPrescription({
      hoursStart: '22:00',
      reminderMin: 0,
      startDate: '2027-01-01',
      endDate: '2027-02-01',
    });
    const app = await snoozeReminder({ prescriptions: [before] });
    await app.services.prescriptions.changePrescription(
      { before, after: { ...before, ...changes } },
      '2027-02-01',
    );
    return app;
  }

  it('survives a new volume', async () => {
    const app = await changeSnoozedPrescription({ volumeMl: 1500 });

    expect(listPendingTimes(app)).toEqual(['2027-02-01T21:10Z']);
  });

  it('is dropped when the reminder was removed', async () => {
    const app = await changeSnoozedPrescription({ reminderMin: null });

    expect(listPendingTimes(app)).toEqual([]);
  });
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
  const app = await snoozeReminder(records);

  expect(listPendingTimes(app)).toEqual(['2027-02-01T21:10Z']);
});
