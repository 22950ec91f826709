import fc from 'fast-check';
import { buildEvent } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { addDaysToDate, toLocalDate } from '../domain/time/localDate';

// Sequences cross the change to summer time on 28 March.
const START_TIME = '2027-03-24T09:00:00+01:00';

const eventArbitrary = fc.record({
  dayOffset: fc.integer({ min: -5, max: 30 }),
  time: fc.constantFrom('00:10', '02:30', '09:00', '20:00', '23:55'),
  repeat: fc.constantFrom('none', 'daily', 'weekly'),
  repeatIntervalDays: fc.constantFrom(null, 3),
  repeatWeekdays: fc.constantFrom(null, [0], [1, 3, 5]),
  durationDays: fc.constantFrom(10, 70),
  reminderMin: fc.constantFrom(null, 0, 30, 1440),
});

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'create',
    'create',
    'edit',
    'done',
    'delete',
    'advance',
  ),
  event: eventArbitrary,
  occurrenceIndex: fc.nat(12),
  minuteCount: fc.integer({ min: 1, max: 5 * 1440 }),
});

function getRelativeDate({ clock }, dayOffset) {
  return addDaysToDate(toLocalDate(clock.getCurrentTime()), dayOffset);
}

function buildEventValues(app, { dayOffset, time, durationDays, ...fields }) {
  return buildEvent({
    ...fields,
    at: `${getRelativeDate(app, dayOffset)}T${time}`,
    endDate: getRelativeDate(app, dayOffset + durationDays),
  });
}

function listOccurrencesUntil(app, dayOffset) {
  return app.services.agenda.listOccurrences({
    from: getRelativeDate(app, -2),
    to: getRelativeDate(app, dayOffset),
  });
}

async function runStep(app, { type, event, occurrenceIndex, minuteCount }) {
  const { agenda, reminders } = app.services;
  const occurrences = await listOccurrencesUntil(app, 30);
  const occurrence = occurrences[occurrenceIndex % occurrences.length];
  const key = { eventId: occurrence?.event.id, occurrenceAt: occurrence?.at };

  if (type === 'advance') {
    app.clock.advanceMinutes(minuteCount);
    app.reminders.deliverDueTriggers();
    await reminders.reconcileReminders();
  } else if (type === 'create' || !occurrence) {
    await agenda.addEvent(
      app.dependencies.generateId(),
      buildEventValues(app, event),
    );
  } else if (type === 'edit') {
    await agenda.editEvent(key, buildEventValues(app, event));
  } else if (type === 'done') {
    await agenda.setOutcome(key, 'done');
  } else {
    await agenda.deleteEvent(key);
  }
}

/** Derives the future reminders from the agenda, without the planner. Every series ends within 100 days. */
async function listExpectedReminders(app) {
  return (await listOccurrencesUntil(app, 100))
    .filter(
      ({ event, status }) => status === 'planned' && event.reminderMin !== null,
    )
    .map(({ event, at }) => ({
      eventId: event.id,
      fireAt: Date.parse(at) - event.reminderMin * 60_000,
    }))
    .filter(({ fireAt }) => fireAt > app.clock.getCurrentTime().getTime());
}

const formatReminder = ({ eventId, fireAt }) => `${eventId} at ${fireAt}`;

async function assertInvariants(app) {
  const triggers = app.reminders.pendingTriggers;
  const pending = triggers
    .filter(({ target }) => target.kind === 'occurrence')
    .map(({ target, fireAt }) => formatReminder({ ...target, fireAt }));
  const expected = await listExpectedReminders(app);
  const allowed = new Set(expected.map(formatReminder));
  const nextByEvent = new Map(
    expected
      .reverse()
      .map(reminder => [reminder.eventId, formatReminder(reminder)]),
  );

  expect(triggers.length).toBeLessThanOrEqual(50);
  expect(
    triggers.filter(
      ({ fireAt }) => fireAt <= app.clock.getCurrentTime().getTime(),
    ),
  ).toEqual([]);
  expect(new Set(pending).size).toBe(pending.length);
  expect(pending.filter(reminder => !allowed.has(reminder))).toEqual([]);
  expect(pending).toEqual(expect.arrayContaining([...nextByEvent.values()]));
}

it('keeps the pending triggers consistent with the agenda after any sequence of steps', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 10,
    maxLength: 25,
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const app = await createTestServices({ now: START_TIME });
      for (const step of steps) {
        await runStep(app, step);
        await assertInvariants(app);
      }
    }),
    { seed: 20270324, numRuns: 20 },
  );
});
