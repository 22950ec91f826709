import { validateArchiveEntries } from '../../domain/backup/archiveEntries';
import { BackupError } from '../../domain/backup/backupError';
import { BACKUP_JSON_NAME } from '../../domain/backup/backupFormat';
import {
  getParentDirectory,
  normalizeSeparators,
} from '../../helpers/path.helper';
import type { AppDependencies } from '../../types/dependencies.type';
import type { FileSystem, ProgressListener } from '../../types/files.type';

const SIGNATURE_BYTE_COUNT = 16;
const ZIP_SIGNATURE = 'PK';

/**
 * `\s` includes UTF-8's byte order mark. That of UTF-16 decodes to U+FFFD, and
 * passes too, so that `parseDocument` refuses the file for its encoding.
 */
const JSON_OBJECT_START_PATTERN = /^[\s\ufffd\0]*(\{|$)/;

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

/** Some Windows tools name an entry `photos\a.jpg`. iOS extracts that as one file name. */
async function moveBackslashEntries(
  fileSystem: FileSystem,
  directory: string,
): Promise<void> {
  for (const name of await fileSystem.listDirectory(directory)) {
    const isDirectoryEntry = name.endsWith('\\');
    if (name.includes('\\') && !isDirectoryEntry) {
      const targetPath = `${directory}/${normalizeSeparators(name)}`;
      await fileSystem.createDirectory(getParentDirectory(targetPath));
      await fileSystem.moveFile(`${directory}/${name}`, targetPath);
    }
  }
}

/** Returns the path of `backup.json` under `outputDirectory`. */
export async function unpackBackup(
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
  await moveBackslashEntries(fileSystem, outputDirectory);
  return `${outputDirectory}/${jsonEntryPath}`;
}
