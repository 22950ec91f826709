import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';
import type {
  ImageEncodingOptions,
  ImageProcessor,
} from '../types/photos.type';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

async function limitDimensions(
  context: ImageManipulatorContext,
  maxDimensionPx: number,
): Promise<void> {
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > maxDimensionPx) {
    context.resize(
      width >= height ? { width: maxDimensionPx } : { height: maxDimensionPx },
    );
  }
}

async function saveJpeg(
  sourcePath: string,
  {
    maxDimensionPx,
    quality,
    base64,
  }: ImageEncodingOptions & { base64: boolean },
): Promise<ImageResult> {
  // A decoded photo takes tens of megabytes, so each native object is released explicitly.
  const context = ImageManipulator.manipulate(convertPathToUri(sourcePath));
  try {
    await limitDimensions(context, maxDimensionPx);
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

export const expoImageProcessor: ImageProcessor = {
  async encodeJpegFile(sourcePath, options) {
    const { uri, width, height } = await saveJpeg(sourcePath, {
      ...options,
      base64: false,
    });
    return { path: convertUriToPath(uri), width, height };
  },

  async encodeJpegDataUri(sourcePath, options) {
    const { uri, base64 } = await saveJpeg(sourcePath, {
      ...options,
      base64: true,
    });
    // The library writes a file even when it returns base64.
    await nativeFileSystem.deletePath(convertUriToPath(uri));
    return `data:image/jpeg;base64,${base64}`;
  },
};
