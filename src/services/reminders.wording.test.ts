import { buildEvent } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const now = '2027-02-01T07:00:00+01:00';
const events = [
  buildEvent({
    title: 'Clinic',
    at: '2027-02-05T10:30',
    reminderMin: 1440,
    notes: 'Ask about the stoma',
  }),
];

it('says tomorrow one day ahead, without the notes', async () => {
  const { reminders } = await createTestServices({ now, events });

  expect(reminders.pendingTriggers).toMatchObject([
    { title: 'Clinic', body: 'Tomorrow at 10:30' },
  ]);
});

it.each([
  [{ language: 'fr' }, { title: 'Clinic', body: 'Demain à 10:30' }],
  [
    { isAppLockEnabled: true },
    {
      title: 'You have a reminder',
      body: 'Tomorrow at 10:30. Open the app to see it.',
    },
  ],
])('follows the preference %j', async (changes, expectedText) => {
  const { services, reminders } = await createTestServices({ now, events });

  await services.preferences.updatePreferences(changes);
  await new Promise(setImmediate);

  expect(reminders.pendingTriggers).toMatchObject([expectedText]);
});

it('keeps translation syntax in a title as text', async () => {
  const title = '{{when}} $t(common.save) <b>';
  const { reminders } = await createTestServices({
    now,
    events: [{ ...events[0], title }],
  });

  expect(reminders.pendingTriggers[0].title).toBe(title);
});
