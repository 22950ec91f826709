import { unzipFiles } from '../../test/backup/backupFiles';
import {
  buildEntries,
  buildPhotos,
  createDiary,
  exportBackup,
} from '../../test/backup/diaryState';
import {
  buildIntakeOutput,
  buildParameter,
  buildPrescription,
  buildQolEntry,
} from '../../test/builders';

const MEGABYTE = 1024 * 1024;

function getLastBackupAt({ services }) {
  return services.preferences.getPreferences().lastBackupAt;
}

async function exportDocument(records) {
  const files = unzipFiles(await exportBackup(await createDiary(records)));
  return JSON.parse(files['backup.json']);
}

describe('the saved file', () => {
  it('is a zip named for the date', async () => {
    const app = await createDiary();

    await exportBackup(app);

    expect(app.sharing.savedFiles).toMatchObject([
      {
        fileName: 'steadyline-backup-2027-02-10.zip',
        mimeType: 'application/zip',
      },
    ]);
  });

  it('holds backup.json and a file named for each photo id', async () => {
    const app = await createDiary({ photos: buildPhotos(['stoma']) });

    expect(unzipFiles(await exportBackup(app))).toEqual({
      'backup.json': expect.any(String),
      'photos/stoma.jpg': 'pixels of stoma',
    });
  });

  it('states its version and export time', async () => {
    expect(await exportDocument()).toMatchObject({
      version: '1.0.0',
      exportedAt: '2027-02-10T14:30:00+01:00',
    });
  });

  it('omits fields without a value and keeps a zero', async () => {
    const { intakeOutputs } = await exportDocument({
      intakeOutputs: [
        buildIntakeOutput({ id: 'urine', kind: 'urine', volumeMl: 0 }),
      ],
    });

    expect(intakeOutputs).toEqual([
      {
        id: 'urine',
        kind: 'urine',
        at: '2027-02-10T09:00:00+01:00',
        volumeMl: 0,
      },
    ]);
  });

  it('escapes the characters outside ASCII', async () => {
    const app = await createDiary({
      intakeOutputs: [buildIntakeOutput({ notes: 'Thé 🙂' })],
    });

    const files = unzipFiles(await exportBackup(app));

    expect(files['backup.json']).toContain('"Th\\u00e9 \\ud83d\\ude42"');
  });

  it('includes the photos after the data directory has moved', async () => {
    const app = await createDiary({ photos: buildPhotos(['stoma']) });
    app.fileSystem.moveDataDirectory('/moved');
    const services = await app.restartServices();

    const files = unzipFiles(await exportBackup({ ...app, services }));

    expect(files['photos/stoma.jpg']).toBe('pixels of stoma');
  });
});

it('records the time of a saved backup', async () => {
  const app = await createDiary();

  await exportBackup(app);

  expect(getLastBackupAt(app)).toBe('2027-02-10T14:30:00+01:00');
});

it('records no backup when the save dialog fails', async () => {
  const app = await createDiary();
  jest.spyOn(app.sharing, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(app.services.backup.saveBackup()).rejects.toThrow('ENOSPC');

  expect(getLastBackupAt(app)).toBeNull();
});

it.each(['saved', 'cancelled'])(
  'leaves no temporary copy once the dialog reports %s',
  async saveResult => {
    const app = await createDiary({ photos: buildPhotos(['stoma']) });
    app.sharing.saveResult = saveResult;

    await app.services.backup.saveBackup();

    expect(app.fileSystem.listFilePaths()).toEqual(['/data/photos/file-0.jpg']);
  },
);

it('counts a photo whose file is gone', async () => {
  const app = await createDiary({ photos: buildPhotos(['stoma', 'line']) });
  await app.fileSystem.deletePath('/data/photos/file-0.jpg');

  expect(await app.services.backup.saveBackup()).toEqual({
    status: 'saved',
    missingPhotoCount: 1,
  });
});

it('reports progress that never decreases and ends at 1', async () => {
  const app = await createDiary({
    intakeOutputs: buildEntries(1200),
    photos: buildPhotos(['stoma']),
  });
  const fractions = [];

  await app.services.backup.saveBackup(fraction => fractions.push(fraction));

  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

describe('a backup that could not be restored', () => {
  async function expectRefusal(app, expectedProblem) {
    await expect(app.services.backup.saveBackup()).rejects.toMatchObject({
      problem: expectedProblem,
    });
    expect(app.sharing.savedFiles).toEqual([]);
  }

  it('is refused with 5,001 photos', async () => {
    const ids = Array.from({ length: 5001 }, (_, index) => `photo-${index}`);
    const app = await createDiary({ photos: buildPhotos(ids) });

    await expectRefusal(app, { cause: 'tooManyPhotos' });
  });

  it('is refused with a photo over 20 MB', async () => {
    const app = await createDiary({ photos: buildPhotos(['stoma']) });
    await app.fileSystem.writeBytes(
      '/data/photos/file-0.jpg',
      new Uint8Array(20 * MEGABYTE + 1),
    );

    await expectRefusal(app, { cause: 'photoTooLarge' });
  });

  it('is refused with over 64 MB of records', async () => {
    const notes = '€'.repeat(5000);
    const app = await createDiary({
      intakeOutputs: buildEntries(4500).map(entry => ({ ...entry, notes })),
    });

    await expectRefusal(app, { cause: 'jsonTooLarge' });
  });

  it('is refused with a damaged record', async () => {
    const app = await createDiary({
      intakeOutputs: [{ ...buildIntakeOutput(), at: 'damaged' }],
    });

    await expectRefusal(app, {
      cause: 'invalidField',
      collection: 'intakeOutputs',
      recordIndex: 0,
      field: 'at',
    });
  });
});

it('counts every kind of entry and finds the latest', async () => {
  const { services } = await createDiary({
    intakeOutputs: [buildIntakeOutput({ at: '2027-02-03T09:00:00+01:00' })],
    qolEntries: [buildQolEntry({ date: '2027-02-05' })],
    prescriptions: [buildPrescription()],
  });

  expect(await services.backup.getDiaryContents()).toEqual({
    entryCount: 2,
    prescriptionCount: 1,
    eventCount: 0,
    photoCount: 0,
    lastEntryDate: '2027-02-05',
  });
});

it('does not count the parameters from setup as recorded data', async () => {
  const { services } = await createDiary({ parameters: [buildParameter()] });

  expect(await services.backup.hasRecordedData()).toBe(false);
});
