import { buildBackupJson, buildBackupZip } from '../../test/backup/backupFiles';
import {
  addReportAndSnooze,
  buildEntries,
  buildPhotos,
  createDiary,
  prepareRestore,
  readDeviceState,
  readPhotoContents,
  readRecords,
  restoreBackup,
} from '../../test/backup/diaryState';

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

it('drops the old reports and snoozes', async () => {
  const app = await createDiary();
  await addReportAndSnooze(app);

  await restoreBackup(app, buildBackupJson());

  const { tables, files } = await readDeviceState(app);
  expect(Object.keys(tables)).toEqual(['profiles']);
  expect(files).toEqual({});
});
