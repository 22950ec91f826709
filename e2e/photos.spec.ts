import type { Page } from '@playwright/test';
import type { AppDriver } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';
import { openPreview, waitForStart } from './helpers/openPreview';
import {
  createGalleryFile,
  importPhoto,
  locatePhotoTiles,
  openPhotosTab,
} from './helpers/photos';

const VIEWPORT_WIDTH = 390;

async function openLatestPhoto(app: AppDriver): Promise<void> {
  await openPreview(app.page, { scenario: 'adult' });
  await openPhotosTab(app);
  await locatePhotoTiles(app).first().click();
  await app.getText('Friday 1 January').waitFor();
}

async function measurePhotoScale(page: Page): Promise<number> {
  const box = await page.getByRole('img', { name: /^Photo, / }).boundingBox();
  return box!.width / VIEWPORT_WIDTH;
}

async function pinchOutwards(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let offset = 30; offset <= 150; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: VIEWPORT_WIDTH / 2 - offset, y: 380 },
        { id: 1, x: VIEWPORT_WIDTH / 2 + offset, y: 380 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a captured and an imported photo survive a reload', async ({
  page,
  app,
}) => {
  await openPreview(page, { scenario: 'empty', persist: true });
  await openPhotosTab(app);

  await app.pressControl('Take a photo');
  await app.pressControl('Take photo');
  await app.pressControl('Line site');
  await app.pressControl('Save');
  await expect(locatePhotoTiles(app)).toHaveCount(1);

  await page.clock.fastForward('01:00');
  await importPhoto(app, await createGalleryFile());
  await app.fillField('Caption', 'Stoma bag');
  await app.pressControl('Save');
  await expect(locatePhotoTiles(app)).toHaveCount(2);

  await page.reload();
  await waitForStart(page);
  await openPhotosTab(app);

  await expect(locatePhotoTiles(app)).toContainText(['Stoma bag', 'Line site']);
  await expect(locatePhotoTiles(app).first().locator('img')).toHaveJSProperty(
    'naturalWidth',
    2048,
  );
});

test('a denied gallery imports once access is allowed in the settings', async ({
  page,
  app,
}) => {
  await openPreview(page, { scenario: 'empty', gallery: 'denied' });
  await openPhotosTab(app);
  await app.pressControl('Import from gallery');
  await app.pressControl('Open settings');
  await app.pressControl('Allow');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(
    0,
  );

  await importPhoto(app, await createGalleryFile());

  await expect(app.getText('New photo')).toBeVisible();
});

test('scrolling reaches the oldest of 100 photos without mounting them all', async ({
  page,
  app,
}) => {
  await openPreview(page, { scenario: 'tenYears', dayCount: 365 });
  await openPhotosTab(app);
  await locatePhotoTiles(app).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getText('January 2026')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await expect.poll(() => locatePhotoTiles(app).count()).toBeLessThan(90);
});

test('a double tap zooms in', async ({ page, app }) => {
  await openLatestPhoto(app);

  await page.mouse.dblclick(200, 380);

  await expect.poll(() => measurePhotoScale(page)).toBeCloseTo(2.5);
});

test('a pinch zooms in', async ({ page, app }) => {
  await openLatestPhoto(app);

  await pinchOutwards(page);

  await expect.poll(() => measurePhotoScale(page)).toBeGreaterThan(2);
});

test('a swipe to the left shows the earlier photo', async ({ page, app }) => {
  await openLatestPhoto(app);

  await page.mouse.move(320, 380);
  await page.mouse.down();
  await page.mouse.move(80, 380, { steps: 8 });
  await page.mouse.up();

  await expect(app.getText('25 December 2026')).toBeVisible();
});
