// These functions are not part of `Services`, because they must work without a database.
import { ignoreProgress } from '../helpers/progress.helper';
import type { AppDependencies } from '../types/dependencies.type';
import type { FileSystem } from '../types/files.type';
import { discardPath } from './cleanup';
import { setEraseStarted } from './eraseFlag';
import { createPreferencesService } from './preferences.service';

const ARCHIVE_NAME = 'steadyline-unreadable-diary.zip';

/** Holds each former data directory whose database was unreadable. */
function getQuarantineDirectory({ dataDirectory }: FileSystem): string {
  return `${dataDirectory}-quarantine`;
}

/** Moves the database, its journal and the stored files in one rename, then restarts with an empty diary. */
export async function quarantineDiary(
  dependencies: AppDependencies,
): Promise<void> {
  const { fileSystem, flagStore, generateId, system } = dependencies;
  // After a failed erase, the next launch would take the empty diary for an erased one.
  await setEraseStarted(flagStore, false);
  // Otherwise the next diary would appear to be backed up.
  const preferences = await createPreferencesService(dependencies);
  await preferences.updatePreferences({ lastBackupAt: null });
  const directory = getQuarantineDirectory(fileSystem);
  await fileSystem.createDirectory(directory);
  await fileSystem.moveFile(
    fileSystem.dataDirectory,
    `${directory}/${generateId()}`,
  );
  await system.reloadApp();
}

export async function hasQuarantinedFiles(
  fileSystem: FileSystem,
): Promise<boolean> {
  const directory = getQuarantineDirectory(fileSystem);
  return (await fileSystem.listDirectory(directory)).length > 0;
}

/** Zips the files as they are and opens the system's save dialog. */
export async function saveQuarantinedFiles({
  fileSystem,
  archiver,
  sharing,
}: AppDependencies): Promise<'saved' | 'cancelled'> {
  const directory = getQuarantineDirectory(fileSystem);
  const path = `${fileSystem.cacheDirectory}/${ARCHIVE_NAME}`;
  try {
    await archiver.createArchive(directory, path, ignoreProgress);
    return await sharing.saveFile({ path, mimeType: 'application/zip' });
  } finally {
    await discardPath(fileSystem, path);
  }
}

export function deleteQuarantinedFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getQuarantineDirectory(fileSystem));
}
