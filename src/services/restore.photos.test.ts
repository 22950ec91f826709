import { buildBackupJson, zipFiles } from '../../test/backup/backupFiles';
import {
  buildPhotos,
  createDiary,
  exportBackup,
  prepareRestore,
  readPhotoContents,
  restoreBackup,
} from '../../test/backup/diaryState';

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
