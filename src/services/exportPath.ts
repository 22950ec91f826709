import type { FileSystem } from '../types/files.type';

function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

export function getExportPath(
  fileSystem: FileSystem,
  fileName: string,
): string {
  return `${getExportDirectory(fileSystem)}/${fileName}`;
}

/**
 * Returns an unused path that can be shared or saved as `fileName`. The receiving
 * app may read the file at any time, so it stays until the next launch clears the cache.
 */
export async function prepareExportPath(
  fileSystem: FileSystem,
  fileName: string,
): Promise<string> {
  const path = getExportPath(fileSystem, fileName);
  await fileSystem.createDirectory(getExportDirectory(fileSystem));
  await fileSystem.deletePath(path);
  return path;
}
