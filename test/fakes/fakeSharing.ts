import { getBaseName } from '../../src/helpers/path.helper';
import type { ExportFile, Sharing } from '../../src/types/files.type';
import type { MemoryFileSystem } from './memoryFileSystem';

/** A file as it was when it left the app. */
export type ExportedFile = ExportFile & {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
};

export type FakeSharing = Sharing & {
  sharedFiles: ExportedFile[];
  savedFiles: ExportedFile[];
  /** The user's answer to the save dialog. */
  saveResult: 'saved' | 'cancelled';
};

/** Rejects a file outside the cache directory, which Android silently fails to attach. */
export async function readExportFile(
  fileSystem: MemoryFileSystem,
  file: ExportFile,
): Promise<ExportedFile> {
  if (!file.path.startsWith(`${fileSystem.cacheDirectory}/`)) {
    throw new Error(`path ${file.path} is outside cacheDirectory`);
  }
  return {
    ...file,
    fileName: getBaseName(file.path),
    bytes: await fileSystem.readBytes(file.path),
  };
}

export function createFakeSharing(fileSystem: MemoryFileSystem): FakeSharing {
  const fake: FakeSharing = {
    sharedFiles: [],
    savedFiles: [],
    saveResult: 'saved',
    async shareFile(file) {
      fake.sharedFiles.push(await readExportFile(fileSystem, file));
    },
    async saveFile(file) {
      const exportedFile = await readExportFile(fileSystem, file);
      if (fake.saveResult === 'saved') {
        fake.savedFiles.push(exportedFile);
      }
      return fake.saveResult;
    },
  };
  return fake;
}
