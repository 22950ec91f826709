import { readRecordChunks } from '../../src/storage/bulkRows';
import { RECORD_TABLES } from '../../src/storage/repositories/diaryRecords.repository';
import { buildIntakeOutput, buildPhoto } from '../builders';
import { createTestServices } from '../createTestServices';
import { getPhotoContents } from './backupFiles';

export const PICKED_FILE_PATH = '/temporary/picked-file';

export function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, () => buildIntakeOutput());
}

export function buildPhotos(ids) {
  return ids.map((id, index) =>
    buildPhoto({ id, fileUri: `photos/file-${index}.jpg` }),
  );
}

export async function writePhotoFiles(fileSystem, photos = []) {
  await fileSystem.createDirectory('/data/photos');
  for (const { id, fileUri } of photos) {
    await fileSystem.writeText(`/data/${fileUri}`, getPhotoContents(id));
  }
}

/** Like `createTestServices`, with a file for each photo. */
export async function createDiary(records = {}) {
  const app = await createTestServices(records);
  await writePhotoFiles(app.fileSystem, records.photos);
  return app;
}

/** Stores the two kinds of record that a backup leaves out. */
export async function addReportAndSnooze({ database, fileSystem, services }) {
  await fileSystem.createDirectory('/data/reports');
  await fileSystem.writeText('/data/reports/report.pdf', '%PDF');
  await database.executeSql(
    `INSERT INTO reports (id, from_date, to_date, sections, created_at, file_uri)
     VALUES ('report', '2027-02-01', '2027-02-09', '[]', '2027-02-09T09:00:00+01:00', 'reports/report.pdf')`,
  );
  await services.reminders.sendTestReminder();
}

/** Returns the bytes that the save dialog received. */
export async function exportBackup({ services, sharing }) {
  await services.backup.saveBackup();
  return sharing.savedFiles.at(-1).bytes;
}

/** `contents` is the text or the bytes of the file that the user picked. */
export async function prepareRestore({ services, fileSystem }, contents) {
  await fileSystem.writeBytes(PICKED_FILE_PATH, Buffer.from(contents));
  return services.restore.prepareRestore(PICKED_FILE_PATH);
}

export async function restoreBackup(app, contents) {
  const preparedRestore = await prepareRestore(app, contents);
  await preparedRestore.replaceDiary();
}

export async function readRecords({ database }) {
  const records = {};
  for (const [collection, table] of RECORD_TABLES) {
    records[collection] = [];
    await readRecordChunks(database, table, async chunk => {
      records[collection].push(...chunk);
    });
  }
  return { ...records, profile: records.profile[0] ?? null };
}

/** Removes what a restore assigns anew: file names and notification ids. */
export function omitDeviceFields(records) {
  return {
    ...records,
    events: records.events.map(({ notificationIds, ...event }) => event),
    photos: records.photos.map(({ fileUri, ...photo }) => photo),
  };
}

export async function readPhotoContents(app) {
  const { photos } = await readRecords(app);
  return Promise.all(
    photos.map(({ fileUri }) =>
      app.fileSystem.readText(`${app.fileSystem.dataDirectory}/${fileUri}`),
    ),
  );
}

export async function listTableNames({ database }) {
  const rows = await database.executeSql(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return rows.flat();
}

/** Returns everything that the app keeps on the device. Empty tables are left out. */
export async function readDeviceState(app) {
  const { database, fileSystem, flagStore, reminders } = app;
  const tables = {};
  for (const name of await listTableNames(app)) {
    const rows = await database.executeSql(`SELECT * FROM ${name}`);
    if (rows.length > 0) {
      tables[name] = rows;
    }
  }
  const files = {};
  for (const path of fileSystem.listFilePaths()) {
    files[path] = await fileSystem.readText(path);
  }
  const notifications = [
    ...reminders.pendingTriggers,
    ...reminders.displayedNotifications,
  ];
  const preferences = JSON.parse(flagStore.flags.get('preferences') ?? '{}');
  return {
    tables,
    files,
    notificationIds: notifications.map(({ id }) => id).sort(),
    isAppLockEnabled: preferences.isAppLockEnabled ?? false,
  };
}
