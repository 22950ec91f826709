import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import type {
  ImageEncodingOptions,
  ImageProcessor,
  PhotoRenderer,
  PhotoViewProps,
} from '../../src/types/photos.type';
import { limitImageSize, type ImageSize } from '../../test/fakes/fakeImage';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { writeTemporaryFile } from './browserFileSystem';
import { applyFaults } from './faults';

export function encodeJpeg(
  source: CanvasImageSource,
  { width, height }: ImageSize,
  quality: number,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

function convertToDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createBrowserImageProcessor(
  fileSystem: MemoryFileSystem,
): ImageProcessor {
  async function reencodeImage(
    sourcePath: string,
    { maxDimensionPx, quality }: ImageEncodingOptions,
  ): Promise<ImageSize & { jpeg: Blob }> {
    await applyFaults('image');
    const bitmap = await createImageBitmap(
      new Blob([await fileSystem.readBytes(sourcePath)]),
    );
    const size = limitImageSize(bitmap, maxDimensionPx);
    return { ...size, jpeg: await encodeJpeg(bitmap, size, quality) };
  }

  return {
    async encodeJpegFile(sourcePath, options) {
      const { jpeg, ...size } = await reencodeImage(sourcePath, options);
      return {
        ...size,
        path: await writeTemporaryFile(fileSystem, 'encoded.jpg', jpeg),
      };
    },
    async encodeJpegDataUri(sourcePath, options) {
      const { jpeg } = await reencodeImage(sourcePath, options);
      return convertToDataUri(jpeg);
    },
  };
}

export function createBrowserPhotoRenderer(
  fileSystem: MemoryFileSystem,
): PhotoRenderer {
  function PhotoView({
    path,
    contentFit,
    onError,
    ...imageProps
  }: PhotoViewProps): ReactElement {
    const [uri, setUri] = useState<string>();
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      fileSystem
        .readBytes(path)
        .then(bytes =>
          convertToDataUri(new Blob([bytes], { type: 'image/jpeg' })),
        )
        .then(setUri, () => reportError());
    }, [path]);

    return (
      <Image
        {...imageProps}
        source={{ uri }}
        resizeMode={contentFit}
        onError={onError}
      />
    );
  }

  // Each view reads its file when it mounts, so there is no cache to clear.
  return { PhotoView, clearCache: async () => {} };
}
