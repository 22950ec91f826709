import type { Archiver } from '../../src/types/files.type';
import { createMemoryArchiver } from '../../test/fakes/memoryArchiver';
import {
  createMemoryFileSystem,
  DATA_DIRECTORY,
  TEMPORARY_DIRECTORY,
  type FileSystemEntry,
  type MemoryFileSystem,
} from '../../test/fakes/memoryFileSystem';
import { applyFaults } from './faults';
import type { PreviewStorage } from './previewStorage';

/** Mirrors the data directory to `storage`, with each path as its key. */
export function createBrowserFileSystem(
  storage: PreviewStorage,
): MemoryFileSystem {
  return createMemoryFileSystem({
    initialEntries: storage.listEntries<FileSystemEntry>(DATA_DIRECTORY),
    async onChange(path, entry) {
      if (path.startsWith(DATA_DIRECTORY)) {
        await storage.setValue(path, entry);
      }
    },
  });
}

export function createBrowserArchiver(fileSystem: MemoryFileSystem): Archiver {
  const archiver = createMemoryArchiver(fileSystem);

  return {
    ...archiver,
    async createArchive(...parameters) {
      await applyFaults('archive');
      await archiver.createArchive(...parameters);
    },
    async extractArchive(...parameters) {
      await applyFaults('archive');
      await archiver.extractArchive(...parameters);
    },
  };
}

let temporaryFileCount = 0;

/** Returns the new file's path. */
export async function writeTemporaryFile(
  fileSystem: MemoryFileSystem,
  fileName: string,
  contents: Blob,
): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${++temporaryFileCount}-${fileName}`;
  await fileSystem.writeBytes(
    path,
    new Uint8Array(await contents.arrayBuffer()),
  );
  return path;
}
