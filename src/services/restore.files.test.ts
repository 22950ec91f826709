import { buildBackupJson, zipFiles } from '../../test/backup/backupFiles';
import { COMPLETE_DIARY } from '../../test/backup/completeDiary';
import {
  buildEntries,
  buildPhotos,
  createDiary,
  prepareRestore,
  readDeviceState,
  readPhotoContents,
  readRecords,
  restoreBackup,
} from '../../test/backup/diaryState';

const JSON_TEXT = buildBackupJson({
  intakeOutputs: buildEntries(2),
  photos: buildPhotos(['stoma']),
});
const FILES = {
  'backup.json': JSON_TEXT,
  'photos/stoma.jpg': 'pixels of stoma',
};

function encodeUtf16(text) {
  return Buffer.from(`\ufeff${text}`, 'utf16le');
}

/** Overwrites the start of the first entry's data and leaves the archive's index intact. */
function damageFirstEntry(bytes) {
  return bytes.fill(0xff, 41, 80);
}

describe('imports', () => {
  it.each([
    ['a bare backup.json', JSON_TEXT],
    ['a byte order mark', `\ufeff${JSON_TEXT}`],
    ['CRLF line endings', JSON_TEXT.replaceAll('\n', '\r\n')],
    ['leading blank lines', '\n'.repeat(20) + JSON_TEXT],
    [
      'a byte order mark inside a zip',
      zipFiles({ 'backup.json': `\ufeff${JSON_TEXT}` }),
    ],
  ])('%s', async (_name, contents) => {
    const app = await createDiary();

    await restoreBackup(app, contents);

    expect((await readRecords(app)).intakeOutputs).toHaveLength(2);
  });

  it.each([
    [
      'inside one directory',
      {
        'My backup/backup.json': JSON_TEXT,
        'My backup/photos/stoma.jpg': 'pixels of stoma',
      },
    ],
    [
      'by macOS',
      {
        'backup/': '',
        'backup/.DS_Store': 'Finder data',
        'backup/backup.json': JSON_TEXT,
        'backup/photos/': '',
        'backup/photos/.DS_Store': 'Finder data',
        'backup/photos/stoma.jpg': 'pixels of stoma',
        '__MACOSX/backup/._backup.json': 'attributes',
        '__MACOSX/backup/photos/._stoma.jpg': 'attributes',
      },
    ],
    ['by Windows', { ...FILES, 'photos/Thumbs.db': 'thumbnails' }],
    [
      'with backslashes',
      { 'backup.json': JSON_TEXT, 'photos\\stoma.jpg': 'pixels of stoma' },
    ],
    [
      'with backslashes inside one directory',
      {
        'backup\\photos\\': '',
        'backup\\backup.json': JSON_TEXT,
        'backup\\photos\\stoma.jpg': 'pixels of stoma',
      },
    ],
  ])('a backup re-zipped %s', async (_name, files) => {
    const app = await createDiary();

    await restoreBackup(app, zipFiles(files));

    expect(await readPhotoContents(app)).toEqual(['pixels of stoma']);
    expect(app.fileSystem.listFilePaths()).toHaveLength(1);
  });
});

it.each([
  ['an empty file', 'emptyFile', () => ''],
  ['a blank file', 'emptyFile', () => '\r\n'],
  ['truncated JSON', 'damagedFile', () => JSON_TEXT.slice(0, 200)],
  ['a truncated zip', 'damagedFile', () => zipFiles(FILES).slice(0, 200)],
  [
    'a zip with damaged data',
    'extractionFailed',
    () => damageFirstEntry(zipFiles(FILES)),
  ],
  ['a PDF', 'foreignFile', () => '%PDF-1.7'],
  ['a JPEG', 'foreignFile', () => Buffer.from('ffd8ffe000104a46494600', 'hex')],
  ['a JSON array', 'foreignFile', () => '[1, 2]'],
  [
    'the JSON of another app',
    'foreignFile',
    () => '{ "version": "1.0.0", "steps": [] }',
  ],
  [
    'a zip without backup.json',
    'foreignFile',
    () => zipFiles({ 'letter.txt': 'Dear doctor' }),
  ],
  [
    'a zip of two backups',
    'multipleBackups',
    () =>
      zipFiles({ 'may/backup.json': JSON_TEXT, 'june/backup.json': JSON_TEXT }),
  ],
  [
    'Latin-1 text',
    'invalidEncoding',
    () => Buffer.from(JSON_TEXT.replace('Sam', 'Zoé'), 'latin1'),
  ],
  ['UTF-16LE text', 'invalidEncoding', () => encodeUtf16(JSON_TEXT)],
  ['UTF-16BE text', 'invalidEncoding', () => encodeUtf16(JSON_TEXT).swap16()],
  [
    'UTF-16 text in a zip',
    'invalidEncoding',
    () => zipFiles({ 'backup.json': encodeUtf16(JSON_TEXT) }),
  ],
  [
    'version 2.0.0',
    'unknownVersion',
    () => buildBackupJson({ version: '2.0.0' }),
  ],
  [
    'a photo id outside photos/',
    'unsafePath',
    () =>
      buildBackupJson({ photos: buildPhotos(['../../../data/photos/photo']) }),
  ],
])(
  'refuses %s as %s and changes nothing',
  async (_name, cause, buildContents) => {
    const app = await createDiary(COMPLETE_DIARY);
    const expectedState = await readDeviceState(app);

    await expect(prepareRestore(app, buildContents())).rejects.toMatchObject({
      problem: { cause },
    });

    expect(await readDeviceState(app)).toEqual(expectedState);
  },
);
