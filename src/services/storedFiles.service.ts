import { Mutex } from 'async-mutex';
import type { Connection } from '../storage/database';
import { listReferencedFileUris } from '../storage/repositories/storedFile.repository';
import { discardPath, ignoreCleanupError } from './cleanup';
import type { ServiceContext } from './serviceContext';

const EXTENSION_BY_DIRECTORY = { photos: 'jpg', reports: 'pdf' } as const;

type StoredDirectory = keyof typeof EXTENSION_BY_DIRECTORY;

/** Moves a temporary file into `directory` under a new name and returns its `fileUri`. */
export type FileImporter = (
  temporaryPath: string,
  directory: StoredDirectory,
) => Promise<string>;

/**
 * Keeps photo and report files consistent with their records. A file is written
 * before its record and deleted after it, so an interruption can leave only an
 * unreferenced file, which the next launch deletes.
 */
export type StoredFilesService = {
  getAbsolutePath(fileUri: string): string;
  storeFile<Result>(
    temporaryPath: string,
    directory: StoredDirectory,
    insertRecord: (connection: Connection, fileUri: string) => Promise<Result>,
  ): Promise<Result>;
  deleteFile(
    fileUri: string,
    deleteRecord: (connection: Connection) => Promise<void>,
  ): Promise<void>;
  /** Runs an operation on many files and records, then deletes the files it left unreferenced. */
  replaceFiles(
    operation: (importFile: FileImporter) => Promise<void>,
  ): Promise<void>;
  /** Increases with each restore or erase, so that a slow task can detect that its file is stale. */
  getReplacementCount(): number;
  deleteUnreferencedFiles(): Promise<void>;
};

export function createStoredFilesService({
  database,
  dependencies,
}: ServiceContext): StoredFilesService {
  const { fileSystem } = dependencies;
  // Prevents the deletion of a file whose record is about to be inserted.
  const mutex = new Mutex();
  let replacementCount = 0;

  function getAbsolutePath(fileUri: string): string {
    return `${fileSystem.dataDirectory}/${fileUri}`;
  }

  const importFile: FileImporter = async (temporaryPath, directory) => {
    const fileUri = `${directory}/${dependencies.generateId()}.${EXTENSION_BY_DIRECTORY[directory]}`;
    await fileSystem.createDirectory(getAbsolutePath(directory));
    await fileSystem.moveFile(temporaryPath, getAbsolutePath(fileUri));
    return fileUri;
  };

  function discardFile(fileUri: string): Promise<void> {
    return discardPath(fileSystem, getAbsolutePath(fileUri));
  }

  async function discardUnreferencedFiles(): Promise<void> {
    const referencedUris = new Set(
      await database.runQuery(listReferencedFileUris),
    );
    for (const directory of Object.keys(EXTENSION_BY_DIRECTORY)) {
      const fileNames = await fileSystem.listDirectory(
        getAbsolutePath(directory),
      );
      const fileUris = fileNames.map(fileName => `${directory}/${fileName}`);
      for (const fileUri of fileUris.filter(uri => !referencedUris.has(uri))) {
        await discardFile(fileUri);
      }
    }
  }

  return {
    getAbsolutePath,
    getReplacementCount: () => replacementCount,

    storeFile: (temporaryPath, directory, insertRecord) =>
      mutex.runExclusive(async () => {
        const fileUri = await importFile(temporaryPath, directory);
        try {
          return await database.runTransaction(connection =>
            insertRecord(connection, fileUri),
          );
        } catch (error) {
          await discardFile(fileUri);
          throw error;
        }
      }),

    deleteFile: (fileUri, deleteRecord) =>
      mutex.runExclusive(async () => {
        await database.runTransaction(deleteRecord);
        await discardFile(fileUri);
      }),

    replaceFiles: operation =>
      mutex.runExclusive(async () => {
        try {
          await operation(importFile);
          replacementCount += 1;
        } finally {
          await discardUnreferencedFiles().catch(ignoreCleanupError);
        }
      }),

    deleteUnreferencedFiles: () =>
      mutex.runExclusive(discardUnreferencedFiles).catch(ignoreCleanupError),
  };
}
