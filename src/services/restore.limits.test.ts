import {
  buildBackupJson,
  buildBackupZip,
  zipFiles,
} from '../../test/backup/backupFiles';
import {
  buildPhotos,
  createDiary,
  prepareRestore,
} from '../../test/backup/diaryState';

const MEGABYTE = 1024 * 1024;
const FILES = { 'backup.json': buildBackupJson() };

function buildManyPhotos(photoCount) {
  return buildPhotos(
    Array.from({ length: photoCount }, (_, index) => `photo-${index}`),
  );
}

it.each([
  [
    'over 64 MB',
    'jsonTooLarge',
    () => buildBackupJson().padEnd(64 * MEGABYTE + 1),
  ],
  [
    'with 5,001 photo records',
    'tooManyPhotos',
    () => buildBackupJson({ photos: buildManyPhotos(5001) }),
  ],
])(
  'refuses a bare backup.json %s as %s',
  async (_name, cause, buildContents) => {
    const app = await createDiary();

    await expect(prepareRestore(app, buildContents())).rejects.toMatchObject({
      problem: { cause },
    });
  },
);

it.each([
  [
    'JSON over 64 MB',
    'jsonTooLarge',
    () => zipFiles({ 'backup.json': Buffer.alloc(64 * MEGABYTE + 1) }),
  ],
  [
    'a photo over 20 MB',
    'photoTooLarge',
    () =>
      zipFiles({
        ...FILES,
        'photos/stoma.jpg': Buffer.alloc(20 * MEGABYTE + 1),
      }),
  ],
  [
    '5,001 photos',
    'tooManyPhotos',
    () => buildBackupZip({ photos: buildManyPhotos(5001) }),
  ],
  [
    'other files over 64 MB',
    'extraFilesTooLarge',
    () => zipFiles({ ...FILES, 'film.mp4': Buffer.alloc(64 * MEGABYTE + 1) }),
  ],
  [
    'a parent path',
    'unsafePath',
    () => zipFiles({ ...FILES, 'photos/../../a.jpg': 'pixels' }),
  ],
  [
    'a Windows parent path',
    'unsafePath',
    () => zipFiles({ ...FILES, '..\\a.jpg': 'pixels' }),
  ],
  [
    'an absolute path',
    'unsafePath',
    () => zipFiles({ ...FILES, '/data/photos/a.jpg': 'pixels' }),
  ],
])(
  'refuses a zip with %s as %s without extracting it',
  async (_name, cause, buildContents) => {
    const app = await createDiary();
    const extractArchive = jest.spyOn(app.archiver, 'extractArchive');

    await expect(prepareRestore(app, buildContents())).rejects.toMatchObject({
      problem: { cause },
    });

    expect(extractArchive).not.toHaveBeenCalled();
  },
);

it('accepts exactly 5,000 photos', async () => {
  const backup = buildBackupZip({ photos: buildManyPhotos(5000) });

  const { summary } = await prepareRestore(await createDiary(), backup);

  expect(summary.contents.photoCount).toBe(5000);
});
