import { buildBackupJson, unzipFiles } from '../../test/backup/backupFiles';
import {
  buildPhotos,
  createDiary,
  restoreBackup,
} from '../../test/backup/diaryState';
import { launchServices } from '../../test/createTestServices';
import { createFakeDatabase } from '../../test/fakes/fakeDatabase';
import { quarantineDiary, saveQuarantinedFiles } from './quarantine';

const QUARANTINED_PATHS = [
  '/data-quarantine/id-1/photos/file-0.jpg',
  '/data-quarantine/id-1/steadyline.sqlite',
];

async function createUnreadableDiary() {
  const app = await createDiary({ photos: buildPhotos(['stoma']) });
  await app.fileSystem.writeText('/data/steadyline.sqlite', 'damaged pages');
  app.database.failStatements(/./);
  return app;
}

/** Returns the app after its restart, which on a phone creates a new database file. */
async function quarantineAndRestart(app) {
  await quarantineDiary(app.dependencies);
  const { openSqlDriver } = createFakeDatabase();
  const services = await launchServices({ ...app.dependencies, openSqlDriver });
  return { ...app, services };
}

it('keeps the database and the photos through the next launch', async () => {
  const app = await quarantineAndRestart(await createUnreadableDiary());

  expect(app.fileSystem.listFilePaths()).toEqual(QUARANTINED_PATHS);
});

it('keeps the files through a restore', async () => {
  const app = await quarantineAndRestart(await createUnreadableDiary());

  await restoreBackup(app, buildBackupJson());

  expect(app.fileSystem.listFilePaths()).toEqual(QUARANTINED_PATHS);
});

it('keeps the files when an earlier erase failed', async () => {
  const app = await createUnreadableDiary();
  await expect(app.services.erase.eraseAllData()).rejects.toThrow('Simulated');

  await quarantineAndRestart(app);

  expect(app.fileSystem.listFilePaths()).toEqual(QUARANTINED_PATHS);
});

it('keeps the app lock on', async () => {
  const app = await createUnreadableDiary();
  await app.services.appLock.setAppLockEnabled(true);

  const { services } = await quarantineAndRestart(app);

  expect(services.preferences.getPreferences().isAppLockEnabled).toBe(true);
});

it('clears the last backup date', async () => {
  const app = await createUnreadableDiary();
  await app.services.preferences.updatePreferences({
    lastBackupAt: '2027-02-09T09:00:00+01:00',
  });

  const { services } = await quarantineAndRestart(app);

  expect(services.preferences.getPreferences().lastBackupAt).toBeNull();
});

it('saves the files as they are', async () => {
  const app = await quarantineAndRestart(await createUnreadableDiary());

  await saveQuarantinedFiles(app.dependencies);

  expect(unzipFiles(app.sharing.savedFiles[0].bytes)).toEqual({
    'id-1/photos/file-0.jpg': 'pixels of stoma',
    'id-1/steadyline.sqlite': 'damaged pages',
  });
});

it('deletes the files on erase', async () => {
  const app = await quarantineAndRestart(await createUnreadableDiary());

  await app.services.erase.eraseAllData();

  expect(app.fileSystem.listFilePaths()).toEqual([]);
});
