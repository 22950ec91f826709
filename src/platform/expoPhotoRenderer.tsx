import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { PhotoRenderer, PhotoViewProps } from '../types/photos.type';
import { convertPathToUri } from './fileUri';

function PhotoView({
  path,
  isFullResolution = false,
  ...imageProps
}: PhotoViewProps): ReactElement {
  return (
    <Image
      {...imageProps}
      accessible
      source={{ uri: convertPathToUri(path) }}
      recyclingKey={path}
      allowDownscaling={!isFullResolution}
      // The default disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
    />
  );
}

export const expoPhotoRenderer: PhotoRenderer = {
  PhotoView,

  async clearCache() {
    await Image.clearMemoryCache();
  },
};
