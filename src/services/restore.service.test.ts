import {
  buildBackupJson,
  buildBackupZip,
  zipFiles,
} from '../../test/backup/backupFiles';
import {
  addReportAndSnooze,
  buildEntries,
  buildPhotos,
  createDiary,
  exportBackup,
  prepareRestore,
  readDeviceState,
  readPhotoContents,
  readRecords,
  restoreBackup,
} from '../../test/backup/diaryState';
import { buildEvent } from '../../test/builders';

describe('500 entries and 3 photos over 10 and 2', () => {
  const backup = buildBackupZip({
    intakeOutputs: buildEntries(500),
    photos: buildPhotos(['new-1', 'new-2', 'new-3']),
  });

  function createOriginalDiary() {
    return createDiary({
      intakeOutputs: buildEntries(10),
      photos: buildPhotos(['old-1', 'old-2']),
    });
  }

  async function expectOriginalDiary(app) {
    expect((await readRecords(app)).intakeOutputs).toHaveLength(10);
    expect(await readPhotoContents(app)).toEqual([
      'pixels of old-1',
      'pixels of old-2',
    ]);
    expect(app.fileSystem.listFilePaths()).toEqual([
      '/data/photos/file-0.jpg',
      '/data/photos/file-1.jpg',
    ]);
  }

  it('replaces the records and the files', async () => {
    const app = await createOriginalDiary();

    await restoreBackup(app, backup);

    expect((await readRecords(app)).intakeOutputs).toHaveLength(500);
    expect(Object.values((await readDeviceState(app)).files)).toEqual([
      'pixels of new-1',
      'pixels of new-2',
      'pixels of new-3',
    ]);
  });

  it('keeps the originals after a failure at row 250', async () => {
    const app = await createOriginalDiary();
    await app.database.executeSql(
      `CREATE TRIGGER fail_row AFTER INSERT ON intake_outputs WHEN new.rowid = 250
       BEGIN SELECT RAISE(FAIL, 'Simulated failure'); END`,
    );

    await expect(restoreBackup(app, backup)).rejects.toThrow('Simulated');
    await app.restartServices();

    await expectOriginalDiary(app);
  });

  it('keeps the originals after a failure at photo 2', async () => {
    const app = await createOriginalDiary();
    const { moveFile } = app.fileSystem;
    jest
      .spyOn(app.fileSystem, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockRejectedValueOnce(new Error('Simulated failure'));

    await expect(restoreBackup(app, backup)).rejects.toThrow('Simulated');
    await app.restartServices();

    await expectOriginalDiary(app);
  });

  it('keeps the originals when the user does not confirm', async () => {
    const app = await createOriginalDiary();
    const preparedRestore = await prepareRestore(app, backup);

    await preparedRestore.discardFiles();

    await expectOriginalDiary(app);
  });

  it('summarizes the backup', async () => {
    const { summary } = await prepareRestore(
      await createOriginalDiary(),
      backup,
    );

    expect(summary).toEqual({
      alias: 'Sam',
      exportedAt: '2027-02-10T09:00:00+01:00',
      isAppLockEnabled: false,
      contents: {
        entryCount: 500,
        prescriptionCount: 0,
        eventCount: 0,
        photoCount: 3,
        lastEntryDate: '2027-02-10',
      },
      missingPhotoCount: 0,
    });
  });
});

describe('missing photos', () => {
  const json = buildBackupJson({ photos: buildPhotos(['a', 'b', 'c']) });
  const backup = zipFiles({
    'backup.json': json,
    'photos/a.jpg': 'pixels of a',
    'photos/c.jpg': 'pixels of c',
  });

  it('are counted before anything is replaced', async () => {
    const app = await createDiary({ photos: buildPhotos(['old']) });

    const { summary } = await prepareRestore(app, backup);

    expect(summary.missingPhotoCount).toBe(1);
    expect(await readPhotoContents(app)).toEqual(['pixels of old']);
  });

  it('get no record', async () => {
    const app = await createDiary();

    await restoreBackup(app, backup);

    expect(await readPhotoContents(app)).toEqual([
      'pixels of a',
      'pixels of c',
    ]);
  });

  it('are all the photos of a bare backup.json', async () => {
    const { summary } = await prepareRestore(await createDiary(), json);

    expect(summary.missingPhotoCount).toBe(3);
  });
});

describe('reminders', () => {
  const series = {
    id: 'series',
    repeat: 'daily',
    endDate: '2027-02-12',
    reminderMin: 0,
  };
  const events = [buildEvent({ ...series, at: '2027-02-01T11:00' })];
  const backup = buildBackupJson({
    events: [buildEvent({ ...series, at: '2027-02-01T20:00' })],
  });

  it('are only the restored 20:00 series after it replaces an 11:00 series', async () => {
    const app = await createDiary({ events });

    await restoreBackup(app, backup);

    expect(
      app.reminders.pendingTriggers.map(({ fireAt }) =>
        new Date(fireAt).toISOString(),
      ),
    ).toEqual([
      '2027-02-10T19:00:00.000Z',
      '2027-02-11T19:00:00.000Z',
      '2027-02-12T19:00:00.000Z',
    ]);
  });

  it('of the replaced diary are dismissed', async () => {
    const app = await createDiary({ events });
    app.clock.setTime('2027-02-11T11:01:00+01:00');
    expect(app.reminders.deliverDueTriggers()).toHaveLength(1);

    await restoreBackup(app, backup);

    expect(app.reminders.displayedNotifications).toEqual([]);
  });

  it('are scheduled on a new phone that has not asked for permission', async () => {
    const app = await createDiary({ profile: null });
    app.reminders.permissionStatus.notifications = 'undetermined';

    await restoreBackup(app, backup);

    expect(app.reminders.pendingTriggers).toHaveLength(3);
  });
});

it('drops the old reports and snoozes', async () => {
  const app = await createDiary();
  await addReportAndSnooze(app);

  await restoreBackup(app, buildBackupJson());

  const { tables, files } = await readDeviceState(app);
  expect(Object.keys(tables)).toEqual(['profiles']);
  expect(files).toEqual({});
});

it('deletes the shared copies of the replaced diary', async () => {
  const app = await createDiary();
  await app.fileSystem.writeText('/cache/shared-report.pdf', '%PDF');

  await restoreBackup(app, buildBackupJson());

  expect(app.fileSystem.listFilePaths()).toEqual([]);
});

it('takes the last backup time from the restored backup', async () => {
  const app = await createDiary();

  await restoreBackup(app, buildBackupJson());

  expect(app.services.preferences.getPreferences().lastBackupAt).toBe(
    '2027-02-10T09:00:00+01:00',
  );
});

it('clears the image cache', async () => {
  const app = await createDiary();

  await restoreBackup(app, buildBackupJson());

  expect(app.photoRenderer.cacheClearCount).toBe(1);
});

it('exports and imports 365 photos without reading their bytes', async () => {
  const ids = Array.from({ length: 365 }, (_, index) => `photo-${index}`);
  const app = await createDiary({ photos: buildPhotos(ids) });
  const readers = [
    jest.spyOn(app.fileSystem, 'readText'),
    jest.spyOn(app.fileSystem, 'readTextPrefix'),
    jest.spyOn(app.imageProcessor, 'encodeJpegDataUri'),
  ];

  await restoreBackup(app, await exportBackup(app));

  const readPaths = readers.flatMap(({ mock }) =>
    mock.calls.map(([path]) => path),
  );
  expect(readPaths).toEqual([
    expect.stringMatching(/\/backup\.json$/),
    '/temporary/picked-file',
  ]);
  expect(await readPhotoContents(app)).toHaveLength(365);
});
