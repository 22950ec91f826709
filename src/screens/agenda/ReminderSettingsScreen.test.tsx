import { screen } from '@testing-library/react-native';
import { deliverTriggersAt } from '../../../test/agenda/reminderDriver';
import { buildEvent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTimers,
  foregroundApp,
  pressButton,
  waitForIdle,
} from '../../../test/userActions';

async function openReminderSettings(permissionStatus = {}) {
  const app = await renderApp({
    now: '2027-02-10T10:00:00+01:00',
    events: [
      buildEvent({ at: '2027-02-10T20:00', repeat: 'daily', reminderMin: 30 }),
    ],
    prepareFakes: ({ reminders }) =>
      Object.assign(reminders.permissionStatus, permissionStatus),
  });
  await pressButton('Settings');
  await pressButton('Reminders');
  return app;
}

it('shows the next reminder', async () => {
  await openReminderSettings();

  expect(screen.getByText('Today at 19:30')).toBeVisible();
});

it('shows the following reminder once the next one has fired', async () => {
  const app = await openReminderSettings();

  deliverTriggersAt(app, '2027-02-10T19:30:00+01:00');
  await advanceTimers(60_000);
  await waitForIdle();

  expect(screen.getByText('Tomorrow at 19:30')).toBeVisible();
});

it('asks for permission, then sends a test reminder', async () => {
  const app = await openReminderSettings({ notifications: 'undetermined' });

  await pressButton('Send a test reminder');

  expect(deliverTriggersAt(app, '2027-02-10T10:00:05+01:00')).toMatchObject([
    { title: 'Test reminder' },
  ]);
});

it('offers to turn on reminders that were never asked for', async () => {
  const { reminders } = await openReminderSettings({
    notifications: 'undetermined',
  });

  await pressButton('Turn on reminders');

  expect(reminders.pendingTriggers).toHaveLength(50);
});

it('omits exact alarms where the system does not require them', async () => {
  await openReminderSettings({ exactAlarms: 'notRequired' });

  expect(screen.queryByText('On-time alarms')).toBeNull();
});

describe.each([
  ['notifications', 'Reminders are off'],
  ['exactAlarms', 'Reminders may be late'],
])('with %s denied', (permission, bannerTitle) => {
  it('opens the system settings from the banner', async () => {
    const { reminders } = await openReminderSettings({
      [permission]: 'denied',
    });

    await pressButton('Open settings');

    expect(reminders.openedSettings).toEqual([permission]);
  });

  it('removes the banner on returning with the permission', async () => {
    const { reminders } = await openReminderSettings({
      [permission]: 'denied',
    });
    expect(screen.getByText(bannerTitle)).toBeVisible();

    reminders.permissionStatus[permission] = 'granted';
    await foregroundApp();

    expect(screen.queryByText(bannerTitle)).toBeNull();
  });
});
