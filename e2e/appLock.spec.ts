import { expect, test } from './helpers/fixtures';
import { openPreview, waitForStart } from './helpers/openPreview';

test('an enabled lock guards the next launch', async ({ page, app }) => {
  await openPreview(page, { scenario: 'empty', persist: true });
  await app.pressControl('Settings');
  await app.pressControl('App lock');
  await app.pressControl('Authenticate');
  await expect(app.getText('App lock is on')).toBeVisible();

  await page.reload();
  await waitForStart(page);
  await app.pressControl('Cancel');
  await expect(page.getByText('Camille')).toHaveCount(0);
  await app.pressControl('Unlock');
  await app.pressControl('Authenticate');

  await expect(app.getText('Camille')).toBeVisible();
});

test('a form keeps its values behind the lock', async ({ page, app }) => {
  await openPreview(page, {
    scenario: 'empty',
    preferences: { isAppLockEnabled: true },
  });
  await app.pressControl('Authenticate');
  await app.pressControl('Settings');
  await app.pressControl('Edit profile');
  const aliasField = page.getByRole('textbox', { name: 'Name or alias' });
  await aliasField.fill('Robin');

  await app.resumeAppAt('2027-01-08T20:00:00+01:00');
  await expect(aliasField).toHaveCount(0);
  await app.pressControl('Authenticate');

  await expect(aliasField).toHaveValue('Robin');
});
