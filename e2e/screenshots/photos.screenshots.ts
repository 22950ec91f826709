import { buildPhoto } from '../../test/builders';
import type { AppDriver } from '../helpers/appDriver';
import {
  createGalleryFile,
  importPhoto,
  locatePhotoTiles,
  openPhotosTab,
} from '../helpers/photos';
import { waitForIdle } from '../helpers/waitForIdle';
import { defineScreenshots } from './defineScreenshots';

const LONG_CAPTION =
  'Line site after the dressing change, slightly red on the lower edge. '.repeat(
    4,
  );

async function openCamera(app: AppDriver): Promise<void> {
  await openPhotosTab(app);
  await app.pressControl(app.t('photos.openCamera'));
}

async function takePhoto(app: AppDriver): Promise<void> {
  await openCamera(app);
  await app.pressControl(app.t('photos.camera.shutter'));
  await app.getText(app.t('photos.form.newTitle')).waitFor();
}

async function openViewer(app: AppDriver): Promise<void> {
  await openPhotosTab(app);
  await locatePhotoTiles(app).first().click();
}

async function selectTwoPhotos(app: AppDriver): Promise<void> {
  await openViewer(app);
  await app.pressControl(app.t('photos.comparison.compare'));
  await locatePhotoTiles(app, 'checkbox').nth(3).click();
}

async function openComparison(app: AppDriver): Promise<void> {
  await selectTwoPhotos(app);
  await app.pressControl(app.t('photos.comparison.compare'));
}

const adult = { scenario: 'adult' } as const;
const empty = { scenario: 'empty' } as const;

defineScreenshots([
  { name: 'photos', options: adult, runSteps: openPhotosTab },
  { name: 'photos-empty', options: empty, runSteps: openPhotosTab },
  {
    name: 'photos-loading',
    options: { ...empty, hang: 'read:taken_at' },
    runSteps: openPhotosTab,
  },
  {
    name: 'photos-error',
    options: { ...empty, fail: 'read:taken_at' },
    runSteps: openPhotosTab,
  },
  {
    name: 'photos-gallery-denied',
    options: { ...empty, gallery: 'denied' },
    async runSteps(app) {
      await openPhotosTab(app);
      await app.pressControl(app.t('photos.importPhoto'));
    },
  },
  { name: 'photos-camera', options: empty, runSteps: openCamera },
  {
    name: 'photos-camera-denied',
    options: { ...empty, camera: 'denied' },
    runSteps: openCamera,
  },
  {
    name: 'photos-camera-unavailable',
    options: { ...empty, camera: 'none' },
    runSteps: openCamera,
  },
  {
    name: 'photos-camera-error',
    options: empty,
    async runSteps(app) {
      await openCamera(app);
      await app.page.getByLabel(app.t('photos.camera.turnFlashOn')).waitFor();
      await app.page
        .locator('video')
        .dispatchEvent('error', { bubbles: false });
    },
  },
  { name: 'photos-new', options: empty, runSteps: takePhoto },
  {
    name: 'photos-save-error',
    options: { ...empty, fail: 'image' },
    async runSteps(app) {
      await takePhoto(app);
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'photos-import',
    options: empty,
    async runSteps(app) {
      await openPhotosTab(app);
      await importPhoto(app, await createGalleryFile());
    },
  },
  {
    name: 'photos-import-unreadable',
    options: empty,
    async runSteps(app) {
      await openPhotosTab(app);
      await importPhoto(app, { name: 'text.jpg', buffer: Buffer.from('text') });
    },
  },
  { name: 'photos-viewer', options: adult, runSteps: openViewer },
  {
    name: 'photos-viewer-loading',
    options: { ...adult, hang: 'read:"photos"."id" = ' },
    runSteps: openViewer,
  },
  {
    name: 'photos-viewer-error',
    options: { ...adult, fail: 'read:"photos"."id" = ' },
    runSteps: openViewer,
  },
  {
    name: 'photos-viewer-zoomed',
    options: {
      ...empty,
      records: {
        photos: [
          buildPhoto({
            takenAt: '2026-11-27T10:00:00+01:00',
            caption: LONG_CAPTION,
            width: 768,
            height: 1024,
          }),
        ],
      },
    },
    async runSteps(app) {
      await openViewer(app);
      await waitForIdle(app.page);
      await app.page.mouse.dblclick(180, 240);
    },
  },
  {
    name: 'photos-edit',
    options: adult,
    async runSteps(app) {
      await openViewer(app);
      await app.pressControl(app.t('common.edit'));
    },
  },
  {
    name: 'photos-delete',
    options: adult,
    async runSteps(app) {
      await openViewer(app);
      await app.pressControl(app.t('common.delete'));
    },
  },
  { name: 'photos-selection', options: adult, runSteps: selectTwoPhotos },
  { name: 'photos-comparison', options: adult, runSteps: openComparison },
  {
    name: 'photos-comparison-stacked',
    options: adult,
    async runSteps(app) {
      await openComparison(app);
      await app.pressControl(app.t('photos.comparison.stacked'));
    },
  },
]);
