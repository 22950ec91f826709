import { sumNumbers } from '../../helpers/array.helper';
import { normalizeSeparators } from '../../helpers/path.helper';
import type { ArchiveEntry } from '../../types/files.type';
import { BackupError } from './backupError';
import {
  BACKUP_JSON_NAME,
  MAX_EXTRA_BYTES,
  PHOTO_DIRECTORY_NAME,
} from './backupFormat';
import {
  assertJsonSize,
  assertPhotoCount,
  assertPhotoSize,
} from './backupLimits';

function hasUnsafePath({ path }: ArchiveEntry): boolean {
  return path.startsWith('/') || path.split('/').includes('..');
}

function findJsonEntry(files: ArchiveEntry[]): ArchiveEntry {
  const [jsonEntry, secondJsonEntry] = files.filter(({ path }) =>
    `/${path}`.endsWith(`/${BACKUP_JSON_NAME}`),
  );
  if (!jsonEntry) {
    throw new BackupError({ cause: 'foreignFile' });
  }
  if (secondJsonEntry) {
    throw new BackupError({ cause: 'multipleBackups' });
  }
  return jsonEntry;
}

/**
 * Checks an archive's paths and sizes before anything is extracted. Returns the path
 * of `backup.json`, which is inside a directory when the user re-zipped the backup.
 */
export function validateArchiveEntries(entries: ArchiveEntry[]): string {
  const files = entries
    .filter(entry => !entry.isDirectory)
    .map(entry => ({ ...entry, path: normalizeSeparators(entry.path) }));
  const jsonEntry = findJsonEntry(files);
  if (files.some(hasUnsafePath)) {
    throw new BackupError({ cause: 'unsafePath' });
  }
  assertJsonSize(jsonEntry.uncompressedBytes);

  const rootPrefix = jsonEntry.path.slice(0, -BACKUP_JSON_NAME.length);
  function isPhoto({ path }: ArchiveEntry): boolean {
    return (
      path.startsWith(`${rootPrefix}${PHOTO_DIRECTORY_NAME}/`) &&
      path.endsWith('.jpg')
    );
  }
  const photos = files.filter(isPhoto);
  assertPhotoCount(photos.length);
  photos.forEach(photo => assertPhotoSize(photo.uncompressedBytes));

  const extraSizes = files
    .filter(file => file !== jsonEntry && !isPhoto(file))
    .map(file => file.uncompressedBytes);
  if (sumNumbers(extraSizes) > MAX_EXTRA_BYTES) {
    throw new BackupError({ cause: 'extraFilesTooLarge' });
  }
  return jsonEntry.path;
}
