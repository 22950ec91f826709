import { validateArchiveEntries } from '../../domain/backup/archiveEntries';
import { BackupError } from '../../domain/backup/backupError';
import { BACKUP_JSON_NAME } from '../../domain/backup/backupFormat';
import { assertJsonSize } from '../../domain/backup/backupLimits';
import {
  parseBackup,
  type ParsedBackup,
} from '../../domain/backup/parseBackup';
import {
  type BackupDocument,
  parseDocument,
} from '../../domain/backup/parseDocument';
import { scaleProgress } from '../../helpers/progress.helper';
import type { AppDependencies } from '../../types/dependencies.type';
import type { FileSystem, ProgressListener } from '../../types/files.type';
import { listPhotosWithFiles } from './listPhotosWithFiles';

/** `records.photos` holds only the photos whose file exists. */
export type StagedBackup = ParsedBackup & {
  /** The directory that each photo's `fileUri` is relative to. */
  rootDirectory: string;
  missingPhotoCount: number;
};

const SIGNATURE_BYTE_COUNT = 16;
const ZIP_SIGNATURE = 'PK';
// `\s` includes the byte order mark.
const JSON_OBJECT_START_PATTERN = /^\s*(\{|$)/;

/** A document provider may rename the file, so its extension says nothing. */
async function detectFileFormat(
  fileSystem: FileSystem,
  path: string,
): Promise<'zip' | 'json'> {
  if ((await fileSystem.getFileSize(path)) === 0) {
    throw new BackupError({ cause: 'emptyFile' });
  }
  const prefix = await fileSystem.readTextPrefix(path, SIGNATURE_BYTE_COUNT);
  if (prefix.startsWith(ZIP_SIGNATURE)) {
    return 'zip';
  }
  if (JSON_OBJECT_START_PATTERN.test(prefix)) {
    return 'json';
  }
  throw new BackupError({ cause: 'foreignFile' });
}

/** Returns the path of `backup.json` under `outputDirectory`. */
async function unpackBackup(
  { fileSystem, archiver }: AppDependencies,
  sourcePath: string,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<string> {
  await fileSystem.createDirectory(outputDirectory);
  if ((await detectFileFormat(fileSystem, sourcePath)) === 'json') {
    const jsonPath = `${outputDirectory}/${BACKUP_JSON_NAME}`;
    await fileSystem.moveFile(sourcePath, jsonPath);
    return jsonPath;
  }

  const entries = await archiver.listEntries(sourcePath).catch(() => {
    throw new BackupError({ cause: 'damagedFile' });
  });
  const jsonEntryPath = validateArchiveEntries(entries);
  await archiver
    .extractArchive(sourcePath, outputDirectory, onProgress)
    .catch(() => {
      throw new BackupError({ cause: 'extractionFailed' });
    });
  return `${outputDirectory}/${jsonEntryPath}`;
}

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

  const rootDirectory = jsonPath.slice(0, jsonPath.lastIndexOf('/'));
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
