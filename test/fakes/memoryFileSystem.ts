import { getBaseName, getParentDirectory } from '../../src/helpers/path.helper';
import type { FileSystem } from '../../src/types/files.type';

export const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';

/** Where pickers, the camera and converters leave their output. */
export const TEMPORARY_DIRECTORY = '/temporary';

const textEncoder = new TextEncoder();
// The phone's file library keeps a leading byte order mark in the text.
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** A file is a list of chunks, so that an append does not copy its contents. */
export type FileSystemEntry = Uint8Array[] | 'directory';

export type MemoryFileSystem = FileSystem & {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the absolute paths of all files below `directory`, sorted. */
  listFilePaths(directory?: string): string[];
  /** Moves `dataDirectory` and its contents, as an iOS update does. */
  moveDataDirectory(targetDirectory: string): void;
};

type MemoryFileSystemOptions = {
  initialEntries?: [string, FileSystemEntry][];
  /** Awaited after each change. `entry` is undefined for a deleted path. */
  onChange?(path: string, entry: FileSystemEntry | undefined): Promise<void>;
};

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

/** As on iOS, a missing parent directory or an existing copy target is an error. */
export function createMemoryFileSystem({
  initialEntries = [],
  onChange,
}: MemoryFileSystemOptions = {}): MemoryFileSystem {
  const entries = new Map<string, FileSystemEntry>([
    ['', 'directory'],
    [DATA_DIRECTORY, 'directory'],
    [CACHE_DIRECTORY, 'directory'],
    [TEMPORARY_DIRECTORY, 'directory'],
    ...initialEntries,
  ]);

  function listDescendants(directory: string): string[] {
    return [...entries.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  function getChunks(path: string): Uint8Array[] {
    const entry = entries.get(path);
    if (!Array.isArray(entry)) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return entry;
  }

  async function setEntry(path: string, entry: FileSystemEntry): Promise<void> {
    if (entries.get(getParentDirectory(path)) !== 'directory') {
      throw new Error(`ENOENT: no parent directory for ${path}`);
    }
    if (entry !== 'directory' && entries.get(path) === 'directory') {
      throw new Error(`EISDIR: ${path} is a directory`);
    }
    entries.set(path, entry);
    await onChange?.(path, entry);
  }

  async function deleteEntries(paths: string[]): Promise<void> {
    paths.forEach(path => entries.delete(path));
    await Promise.all(paths.map(path => onChange?.(path, undefined)));
  }

  async function createDirectory(path: string): Promise<void> {
    if (entries.get(path) === 'directory') {
      return;
    }
    if (entries.has(path) || !path.startsWith('/')) {
      throw new Error(`Cannot create a directory at ${path}`);
    }
    await createDirectory(getParentDirectory(path));
    await setEntry(path, 'directory');
  }

  async function copyFile(
    sourcePath: string,
    targetPath: string,
  ): Promise<void> {
    if (entries.has(targetPath)) {
      throw new Error(`EEXIST: targetPath ${targetPath} already exists`);
    }
    await setEntry(targetPath, getChunks(sourcePath));
  }

  async function moveFile(
    sourcePath: string,
    targetPath: string,
  ): Promise<void> {
    if (entries.get(sourcePath) === 'directory') {
      await setEntry(targetPath, 'directory');
      for (const name of await fileSystem.listDirectory(sourcePath)) {
        await moveFile(`${sourcePath}/${name}`, `${targetPath}/${name}`);
      }
    } else {
      await copyFile(sourcePath, targetPath);
    }
    await deleteEntries([sourcePath]);
  }

  const fileSystem: MemoryFileSystem = {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory,
    copyFile,
    moveFile,
    listDirectory: async directory =>
      listDescendants(directory)
        .filter(path => getParentDirectory(path) === directory)
        .map(getBaseName),
    async getFileSize(path) {
      const entry = entries.get(path);
      return Array.isArray(entry) ? countBytes(entry) : null;
    },
    readBytes: async path => concatenateChunks(getChunks(path)),
    readText: async path =>
      textDecoder.decode(concatenateChunks(getChunks(path))),
    readTextPrefix: async (path, byteCount) =>
      textDecoder.decode(
        concatenateChunks(getChunks(path)).subarray(0, byteCount),
      ),
    writeBytes: (path, bytes) => setEntry(path, [bytes]),
    writeText: (path, text) => setEntry(path, [textEncoder.encode(text)]),
    async appendText(path, text) {
      const chunks = entries.has(path) ? getChunks(path) : [];
      await setEntry(path, [...chunks, textEncoder.encode(text)]);
    },
    deletePath: path =>
      deleteEntries(
        entries.get(path) === 'directory'
          ? [path, ...listDescendants(path)]
          : [path],
      ),
    clearTemporaryFiles: () =>
      deleteEntries(
        [CACHE_DIRECTORY, TEMPORARY_DIRECTORY].flatMap(listDescendants),
      ),
    listFilePaths: (directory = '') =>
      listDescendants(directory)
        .filter(path => entries.get(path) !== 'directory')
        .sort(),
    moveDataDirectory(targetDirectory) {
      const sourceDirectory = fileSystem.dataDirectory;
      for (const [path, entry] of [...entries]) {
        if (`${path}/`.startsWith(`${sourceDirectory}/`)) {
          entries.delete(path);
          entries.set(
            targetDirectory + path.slice(sourceDirectory.length),
            entry,
          );
        }
      }
      fileSystem.dataDirectory = targetDirectory;
    },
  };
  return fileSystem;
}
