import { expect, test } from './helpers/fixtures';
import { openPreview } from './helpers/openPreview';

test('keeps stored data after a reload', async ({ page, app }) => {
  await openPreview(page, { scenario: 'empty', persist: true });

  await page.goto('/');

  await expect(app.getText('Camille')).toBeVisible();
});

test('does not store a sample scenario', async ({ page, app }) => {
  await openPreview(page, { scenario: 'empty' });

  await page.goto('/');

  await expect(app.getText('Get started')).toBeVisible();
});

test('opens the diary on Retry after a failed read', async ({ page, app }) => {
  await openPreview(page, { scenario: 'empty', fail: 'read:profiles' });
  await app.setFaults({});

  await app.pressControl('Retry');

  await expect(app.getText('Camille')).toBeVisible();
});
