import { buildEvent } from '../test/builders';
import { expect, test } from './helpers/fixtures';
import { openPreview, waitForStart } from './helpers/openPreview';

const NOTIFICATION = { name: 'Notification: Line lock' };

test('Done on a due reminder marks its event', async ({ page, app }) => {
  await openPreview(page, { scenario: 'empty', notifications: 'undetermined' });
  await app.pressControl('Agenda');
  await app.pressControl('Add event');
  await app.pressControl('Line lock');
  await app.pressControl('Save');
  await app.pressControl('Allow');
  await expect(app.getText('Event saved')).toBeVisible();

  await page.clock.fastForward('48:00');
  await page
    .getByRole('region', NOTIFICATION)
    .getByRole('button', { name: 'Done' })
    .click();

  await expect(
    page.getByRole('checkbox', { name: 'Done: Line lock, Today at 20:00' }),
  ).toBeChecked();
});

test('a snoozed reminder returns after a reload', async ({ page, app }) => {
  const events = [buildEvent({ at: '2027-01-08T19:30', reminderMin: 0 })];
  await openPreview(page, {
    scenario: 'empty',
    records: { events },
    persist: true,
  });
  const notification = page.getByRole('region', NOTIFICATION);
  await app.pressControl('Settings');
  await app.pressControl('Reminders');
  await page.clock.setSystemTime('2027-01-08T19:30:00+01:00');
  await notification.getByRole('button', { name: 'Snooze' }).click();
  await expect(app.getText('Today at 19:40')).toBeVisible();

  await page.reload();
  await waitForStart(page);
  await expect(notification).toBeHidden();
  await page.clock.fastForward('10:00');

  await expect(notification).toBeVisible();
});
