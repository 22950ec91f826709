import {
  BACKUP_JSON_NAME,
  getBackupPhotoPath,
  PHOTO_DIRECTORY_NAME,
} from '../../domain/backup/backupFormat';
import {
  createProgressCounter,
  scaleProgress,
} from '../../helpers/progress.helper';
import type { Connection } from '../../storage/database';
import { listPhotoFiles } from '../../storage/repositories/storedFile.repository';
import type { FileSystem, ProgressListener } from '../../types/files.type';
import type { ServiceContext } from '../serviceContext';
import { listPhotosWithFiles } from './listPhotosWithFiles';
import { writeBackupJson } from './writeBackupJson';

export type WrittenBackup = {
  /** The photos that have a record on this phone but no file. */
  missingPhotoCount: number;
};

async function copyPhotos(
  connection: Connection,
  fileSystem: FileSystem,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<WrittenBackup> {
  const allPhotos = await listPhotoFiles(connection);
  const photos = await listPhotosWithFiles(
    fileSystem,
    fileSystem.dataDirectory,
    allPhotos,
    scaleProgress(onProgress, 0, 0.2),
  );
  const advanceProgress = createProgressCounter(
    photos.length,
    scaleProgress(onProgress, 0.2, 1),
  );

  await fileSystem.createDirectory(
    `${outputDirectory}/${PHOTO_DIRECTORY_NAME}`,
  );
  for (const { id, fileUri } of photos) {
    await fileSystem.copyFile(
      `${fileSystem.dataDirectory}/${fileUri}`,
      `${outputDirectory}/${getBackupPhotoPath(id)}`,
    );
    await advanceProgress(1);
  }
  return { missingPhotoCount: allPhotos.length - photos.length };
}

/** Uses a directory beside `archivePath`, which stays behind after a failure. */
export async function writeBackupArchive(
  context: ServiceContext,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<WrittenBackup> {
  const { fileSystem, archiver } = context.dependencies;
  const contentDirectory = `${archivePath}.contents`;

  // One operation reads everything, so no write can fall between two tables.
  const writtenBackup = await context.database.runQuery(async connection => {
    const result = await copyPhotos(
      connection,
      fileSystem,
      contentDirectory,
      scaleProgress(onProgress, 0, 0.2),
    );
    await writeBackupJson(
      connection,
      context,
      `${contentDirectory}/${BACKUP_JSON_NAME}`,
      scaleProgress(onProgress, 0.2, 0.7),
    );
    return result;
  });
  await archiver.createArchive(
    contentDirectory,
    archivePath,
    scaleProgress(onProgress, 0.7, 1),
  );
  // Frees the storage before the save dialog makes its own copy.
  await fileSystem.deletePath(contentDirectory);
  return writtenBackup;
}
