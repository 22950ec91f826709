import { unzipSync, zipSync, type Zippable } from 'fflate';
import { getParentDirectory } from '../../src/helpers/path.helper';
import type { ArchiveEntry, Archiver } from '../../src/types/files.type';
import type { MemoryFileSystem } from './memoryFileSystem';

/** Reads and writes real zip archives in `fileSystem`. */
export function createMemoryArchiver(fileSystem: MemoryFileSystem): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, onProgress) {
      if ((await fileSystem.getFileSize(archivePath)) !== null) {
        throw new Error(`EEXIST: archivePath ${archivePath} already exists`);
      }
      const files: Zippable = {};
      for (const path of fileSystem.listFilePaths(sourceDirectory)) {
        const entryPath = path.slice(sourceDirectory.length + 1);
        files[entryPath] = await fileSystem.readBytes(path);
      }
      onProgress(0);
      await fileSystem.writeBytes(archivePath, zipSync(files, { level: 1 }));
      onProgress(1);
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(archivePath), {
        // A filter that rejects every entry reads the index without inflating anything.
        filter({ name, originalSize }) {
          entries.push({
            path: name,
            uncompressedBytes: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archivePath, outputDirectory, onProgress) {
      const files = Object.entries(
        unzipSync(await fileSystem.readBytes(archivePath)),
      );
      for (const [index, [entryPath, bytes]] of files.entries()) {
        if (entryPath.split('/').includes('..')) {
          throw new Error(`Entry ${entryPath} is outside outputDirectory`);
        }
        const outputPath = `${outputDirectory}/${entryPath}`;
        await fileSystem.createDirectory(getParentDirectory(outputPath));
        if (!entryPath.endsWith('/')) {
          await fileSystem.writeBytes(outputPath, bytes);
        }
        onProgress((index + 1) / files.length);
      }
    },
  };
}
