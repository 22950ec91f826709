import type { FileSystem } from '../types/files.type';

/** A failed deletion does not change the outcome of its operation, and the next launch repeats it. */
export function ignoreCleanupError(): void {}

/** Deletes `path` and never rejects. */
export function discardPath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.deletePath(path).catch(ignoreCleanupError);
}
