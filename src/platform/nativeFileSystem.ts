import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../types/files.type';

export const DATA_DIRECTORY_NAME = 'data';

async function emptyDirectory(path: string): Promise<void> {
  const entries = await readDir(path);
  // The system keeps entries of its own here, and may refuse to delete them.
  await Promise.allSettled(entries.map(entry => unlink(entry.path)));
}

export const nativeFileSystem: FileSystem = {
  dataDirectory: `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
  cacheDirectory: CachesDirectoryPath,

  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  readText: path => readFile(path, 'utf8'),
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
