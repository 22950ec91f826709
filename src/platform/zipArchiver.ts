import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { Archiver, ProgressListener } from '../types/files.type';

async function runWithProgress(
  operation: () => Promise<string>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(event => onProgress(event.progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const zipArchiver: Archiver = {
  createArchive(sourceDirectory, archivePath, onProgress) {
    // Most of a backup is JPEG data, which a higher level does not shrink.
    return runWithProgress(
      () => zip(sourceDirectory, archivePath, BEST_SPEED),
      onProgress,
    );
  },

  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size, isDirectory }) => ({
      path,
      uncompressedBytes: size,
      isDirectory,
    }));
  },

  extractArchive(archivePath, outputDirectory, onProgress) {
    return runWithProgress(
      () => unzip(archivePath, outputDirectory),
      onProgress,
    );
  },
};
