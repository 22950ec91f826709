import {
  assertPhotoCount,
  assertPhotoSize,
} from '../../domain/backup/backupLimits';
import { createProgressCounter } from '../../helpers/progress.helper';
import type { FileSystem, ProgressListener } from '../../types/files.type';

/** Applies the photo limits, and leaves out each photo whose file is missing or empty. */
export async function listPhotosWithFiles<Photo extends { fileUri: string }>(
  fileSystem: FileSystem,
  rootDirectory: string,
  photos: Photo[],
  onProgress: ProgressListener,
): Promise<Photo[]> {
  assertPhotoCount(photos.length);
  const advanceProgress = createProgressCounter(photos.length, onProgress);
  const photosWithFiles: Photo[] = [];
  for (const photo of photos) {
    const byteCount = await fileSystem.getFileSize(
      `${rootDirectory}/${photo.fileUri}`,
    );
    if (byteCount) {
      assertPhotoSize(byteCount);
      photosWithFiles.push(photo);
    }
    await advanceProgress(1);
  }
  return photosWithFiles;
}
