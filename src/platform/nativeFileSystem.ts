import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem, ProgressListener } from '../types/files.type';

export const DATA_DIRECTORY_NAME = 'data';

const READ_CHUNK_BYTES = 256 * 1024;
const MAX_CONTINUATION_BYTES = 3;
const CONTINUATION_BYTES_PATTERN = /^[\x80-\xbf]*/;

/** Returns the first byte offset, at or after `offset`, that is not inside a UTF-8 sequence. */
async function findCharacterBoundary(
  path: string,
  offset: number,
): Promise<number> {
  // The library's `ascii` encoding yields one character for each byte.
  const bytes = await read(path, MAX_CONTINUATION_BYTES, offset, 'ascii');
  return offset + (CONTINUATION_BYTES_PATTERN.exec(bytes)?.[0].length ?? 0);
}

/**
 * The library decodes in JavaScript, through an array with one element for each
 * character, so reading a large file at once would freeze the app or exhaust its memory.
 */
async function readTextInChunks(
  path: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const { size } = await stat(path);
  const chunks: string[] = [];
  let start = 0;
  while (start < size) {
    const chunkEnd = start + READ_CHUNK_BYTES;
    const end =
      chunkEnd < size ? await findCharacterBoundary(path, chunkEnd) : size;
    chunks.push(await read(path, end - start, start, 'utf8'));
    onProgress?.(end / size);
    start = end;
  }
  return chunks.join('');
}

async function emptyDirectory(path: string): Promise<void> {
  const entries = await readDir(path);
  // The system keeps entries of its own here, and may refuse to delete them.
  await Promise.allSettled(entries.map(entry => unlink(entry.path)));
}

export const nativeFileSystem: FileSystem = {
  dataDirectory: `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
  cacheDirectory: CachesDirectoryPath,

  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  readText: readTextInChunks,
  readTextPrefix: (path, byteCount) => read(path, byteCount, 0, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  appendText: (path, text) => appendFile(path, text, 'utf8'),
  copyFile,
  moveFile,

  async listDirectory(path) {
    return (await exists(path)) ? readdir(path) : [];
  },

  async getFileSize(path) {
    return (await exists(path)) ? (await stat(path)).size : null;
  },

  async deletePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  async clearTemporaryFiles() {
    await emptyDirectory(CachesDirectoryPath);
    await emptyDirectory(TemporaryDirectoryPath);
  },
};
