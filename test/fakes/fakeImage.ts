import { getParentDirectory } from '../../src/helpers/path.helper';
import type { FileSystem } from '../../src/types/files.type';

export type ImageSize = { width: number; height: number };

/** In tests, an image file holds this description as JSON instead of pixels. */
export type FakeImage = ImageSize & { hasMetadata: boolean };

const CAMERA_IMAGE: FakeImage = {
  width: 4032,
  height: 3024,
  hasMetadata: true,
};

/** Writes an image that the fake image processor can decode, and any missing parents. */
export async function writeFakeImage(
  fileSystem: FileSystem,
  path: string,
  overrides: Partial<FakeImage> = {},
): Promise<void> {
  await fileSystem.createDirectory(getParentDirectory(path));
  await fileSystem.writeText(
    path,
    JSON.stringify({ ...CAMERA_IMAGE, ...overrides }),
  );
}

export async function readFakeImage(
  fileSystem: FileSystem,
  path: string,
): Promise<FakeImage> {
  return JSON.parse(await fileSystem.readText(path));
}

export function limitImageSize(
  { width, height }: ImageSize,
  maxDimensionPx: number,
): ImageSize {
  const scale = Math.min(1, maxDimensionPx / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
