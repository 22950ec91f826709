export const BACKUP_VERSION = '1.0.0';

/** A later minor version adds fields, which this version would silently drop. */
export const SUPPORTED_VERSION_RANGE = '1.0.x';

export const BACKUP_JSON_NAME = 'backup.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_JSON_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_COUNT = 5000;

/** The total size of an archive's other files, which are extracted and then ignored. */
export const MAX_EXTRA_BYTES = 64 * BYTES_PER_MEGABYTE;

/** Returns the photo's path relative to the directory of `backup.json`. */
export function getBackupPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`;
}

/** True when `path` names a file directly inside a `photos` directory, without a `..` segment. */
export function isPhotoPath(path: string): boolean {
  const segments = path.split(/[/\\]/);
  return segments.at(-2) === PHOTO_DIRECTORY_NAME && !segments.includes('..');
}
