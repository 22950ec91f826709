import type { FileSystem } from '../../src/types/files.type';
import type { GalleryPicker, GalleryResult } from '../../src/types/photos.type';
import { writeFakeImage } from './fakeImage';
import { TEMPORARY_DIRECTORY } from './memoryFileSystem';

export type FakeGalleryPicker = GalleryPicker & {
  resultStatus: GalleryResult['status'];
};

export function createFakeGalleryPicker(
  fileSystem: FileSystem,
): FakeGalleryPicker {
  let pickCount = 0;

  const fake: FakeGalleryPicker = {
    resultStatus: 'picked',
    async pickImage() {
      if (fake.resultStatus !== 'picked') {
        return { status: fake.resultStatus };
      }
      const path = `${TEMPORARY_DIRECTORY}/picked-${++pickCount}.jpg`;
      await writeFakeImage(fileSystem, path);
      return { status: 'picked', path };
    },
  };
  return fake;
}
