import { createElement } from 'react';
import type { PhotoRenderer } from '../../src/types/photos.type';

export type FakePhotoRenderer = PhotoRenderer & { cacheClearCount: number };

/** Renders an `image` role with a `path` prop. `fireEvent(image, 'error')` fails its load. */
export function createFakePhotoRenderer(): FakePhotoRenderer {
  const fake: FakePhotoRenderer = {
    cacheClearCount: 0,
    PhotoView: props =>
      createElement('Image', {
        ...props,
        accessible: true,
        accessibilityRole: 'image',
      }),
    async clearCache() {
      fake.cacheClearCount += 1;
    },
  };
  return fake;
}
