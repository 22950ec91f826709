import type { FileSystem } from '../../src/types/files.type';
import type {
  ImageEncodingOptions,
  ImageProcessor,
} from '../../src/types/photos.type';
import {
  limitImageSize,
  readFakeImage,
  writeFakeImage,
  type FakeImage,
} from './fakeImage';
import { TEMPORARY_DIRECTORY } from './memoryFileSystem';

export type FakeImageProcessor = ImageProcessor & {
  requests: (ImageEncodingOptions & { sourcePath: string })[];
};

/** Rejects a source that is missing or was not written by `writeFakeImage`. */
export function createFakeImageProcessor(
  fileSystem: FileSystem,
): FakeImageProcessor {
  let outputCount = 0;

  async function encodeImage(
    sourcePath: string,
    options: ImageEncodingOptions,
  ): Promise<FakeImage> {
    fake.requests.push({ sourcePath, ...options });
    const source = await readFakeImage(fileSystem, sourcePath);
    return {
      ...limitImageSize(source, options.maxDimensionPx),
      hasMetadata: false,
    };
  }

  const fake: FakeImageProcessor = {
    requests: [],
    async encodeJpegFile(sourcePath, options) {
      const image = await encodeImage(sourcePath, options);
      const path = `${TEMPORARY_DIRECTORY}/encoded-${++outputCount}.jpg`;
      await writeFakeImage(fileSystem, path, image);
      return { path, width: image.width, height: image.height };
    },
    async encodeJpegDataUri(sourcePath, options) {
      const image = await encodeImage(sourcePath, options);
      return `data:image/jpeg;base64,${btoa(JSON.stringify(image))}`;
    },
  };
  return fake;
}
