import { assertJsonSize } from '../../domain/backup/backupLimits';
import {
  parseBackup,
  type ParsedBackup,
} from '../../domain/backup/parseBackup';
import {
  type BackupDocument,
  parseDocument,
} from '../../domain/backup/parseDocument';
import { getParentDirectory } from '../../helpers/path.helper';
import { scaleProgress } from '../../helpers/progress.helper';
import type { AppDependencies } from '../../types/dependencies.type';
import type { FileSystem, ProgressListener } from '../../types/files.type';
import { listPhotosWithFiles } from './listPhotosWithFiles';
import { unpackBackup } from './unpackBackup';

/** `records.photos` holds only the photos whose file exists. */
export type StagedBackup = ParsedBackup & {
  /** The directory that each photo's `fileUri` is relative to. */
  rootDirectory: string;
  missingPhotoCount: number;
};

/** The file's text is local to this function, so its memory is free before validation starts. */
async function readDocument(
  fileSystem: FileSystem,
  jsonPath: string,
  onProgress: ProgressListener,
): Promise<BackupDocument> {
  // An archive's index can understate a size, and a bare file has no index.
  assertJsonSize((await fileSystem.getFileSize(jsonPath)) ?? 0);
  return parseDocument(await fileSystem.readText(jsonPath, onProgress));
}

/** Unpacks `sourcePath` into `stagingDirectory` and validates it, without touching the diary. */
export async function stageBackup(
  dependencies: AppDependencies,
  sourcePath: string,
  stagingDirectory: string,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const { fileSystem } = dependencies;
  const jsonPath = await unpackBackup(
    dependencies,
    sourcePath,
    stagingDirectory,
    scaleProgress(onProgress, 0, 0.3),
  );
  const { records, ...metadata } = await parseBackup(
    await readDocument(
      fileSystem,
      jsonPath,
      scaleProgress(onProgress, 0.3, 0.6),
    ),
    scaleProgress(onProgress, 0.6, 0.95),
  );

  const rootDirectory = getParentDirectory(jsonPath);
  const photos = await listPhotosWithFiles(
    fileSystem,
    rootDirectory,
    records.photos,
    scaleProgress(onProgress, 0.95, 1),
  );
  return {
    ...metadata,
    records: { ...records, photos },
    rootDirectory,
    missingPhotoCount: records.photos.length - photos.length,
  };
}
