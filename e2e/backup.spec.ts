import { unzipSync } from 'fflate';
import type { AppDriver } from './helpers/appDriver';
import {
  captureDownload,
  chooseFile,
  type TransferredFile,
} from './helpers/files';
import { expect, test } from './helpers/fixtures';
import { openPreview } from './helpers/openPreview';

async function saveBackup({
  page,
  pressControl,
}: AppDriver): Promise<TransferredFile> {
  await pressControl('Settings');
  await pressControl(/^Backup/);
  return captureDownload(page, () => pressControl('Save a backup'));
}

function readBackup({ buffer }: TransferredFile): object {
  const { 'backup.json': json, ...photoFiles } = unzipSync(buffer);
  const { exportedAt, ...records } = JSON.parse(Buffer.from(json).toString());
  return { records, photoFiles };
}

test('brings the whole diary back after export, erase and restore', async ({
  page,
  app,
}) => {
  await openPreview(page, { scenario: 'adult', persist: true });
  const backup = await saveBackup(app);
  await expect(app.getText('Backup saved')).toBeVisible();

  await app.pressControl('Back');
  await app.pressControl('Erase all data');
  await app.getText('What will be erased').waitFor();
  await app.pressControl('Erase all data');
  await app.pressControl('Erase everything');
  await expect(app.getText('All data erased')).toBeVisible();
  await page.goto('/');

  await app.pressControl('Restore a backup');
  await chooseFile(page, () => app.pressControl('Choose a file'), backup);
  await app.pressControl(/^Restore$/);
  await expect(app.getText('Backup restored')).toBeVisible();
  await page.goto('/');

  expect(readBackup(await saveBackup(app))).toEqual(readBackup(backup));
});
