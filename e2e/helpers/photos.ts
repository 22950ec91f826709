import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import type { AppDriver } from './appDriver';
import { chooseFile, type TransferredFile } from './files';

/** Locates the grid's tiles, which are checkboxes while two photos are being chosen. */
export function locatePhotoTiles(
  { page }: AppDriver,
  role: 'button' | 'checkbox' = 'button',
): Locator {
  return page.getByRole(role, { name: /^Photo, / });
}

export async function openPhotosTab({ page, t }: AppDriver): Promise<void> {
  await page.getByLabel(t('common.tabs.Photos'), { exact: true }).click();
}

/** Returns a JPEG of a phone camera's size. */
export async function createGalleryFile(): Promise<TransferredFile> {
  const buffer = await sharp({
    create: { width: 4032, height: 3024, channels: 3, background: 'tan' },
  })
    .jpeg()
    .toBuffer();
  return { name: 'gallery.jpg', buffer };
}

export function importPhoto(
  { page, pressControl, t }: AppDriver,
  file: TransferredFile,
): Promise<void> {
  return chooseFile(page, () => pressControl(t('photos.importPhoto')), file);
}
