import { BackupError } from './backupError';
import {
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
} from './backupFormat';

export function assertJsonSize(byteCount: number): void {
  if (byteCount > MAX_JSON_BYTES) {
    throw new BackupError({ cause: 'jsonTooLarge' });
  }
}

export function assertPhotoSize(byteCount: number): void {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new BackupError({ cause: 'photoTooLarge' });
  }
}

export function assertPhotoCount(photoCount: number): void {
  if (photoCount > MAX_PHOTO_COUNT) {
    throw new BackupError({ cause: 'tooManyPhotos' });
  }
}
