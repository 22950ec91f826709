import { unzipSync, zipSync } from 'fflate';

/** Returns the smallest valid `backup.json`, with `overrides` replacing its top-level keys. */
export function buildBackupJson(overrides = {}) {
  const document = {
    version: '1.0.0',
    exportedAt: '2027-02-10T09:00:00+01:00',
    profile: {
      id: 'p1',
      alias: 'Sam',
      usesPN: true,
      usesEN: false,
      enabledCategories: ['PN', 'drink', 'urine', 'stool', 'qol'],
      createdAt: '2027-01-01T09:00:00+01:00',
    },
    prescriptions: [],
    nutritionEntries: [],
    intakeOutputs: [],
    qolEntries: [],
    parameters: [],
    parameterValues: [],
    events: [],
    photos: [],
    ...overrides,
  };
  return JSON.stringify(document, null, 2);
}

/** `files` maps each entry path to its text or bytes. */
export function zipFiles(files) {
  const entries = Object.entries(files).map(([path, contents]) => [
    path,
    new Uint8Array(Buffer.from(contents)),
  ]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}

/** Returns the text of each entry by its path. */
export function unzipFiles(bytes) {
  const entries = Object.entries(unzipSync(bytes)).map(([path, contents]) => [
    path,
    Buffer.from(contents).toString(),
  ]);
  return Object.fromEntries(entries);
}

/** The text that stands for a photo's JPEG data. */
export function getPhotoContents(photoId) {
  return `pixels of ${photoId}`;
}

/** Returns a zip with `backup.json` and a file for each of `overrides.photos`. */
export function buildBackupZip(overrides = {}) {
  const photoFiles = (overrides.photos ?? []).map(({ id }) => [
    `photos/${id}.jpg`,
    getPhotoContents(id),
  ]);
  return zipFiles({
    'backup.json': buildBackupJson(overrides),
    ...Object.fromEntries(photoFiles),
  });
}
