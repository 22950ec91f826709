import { launchImageLibrary } from 'react-native-image-picker';
import type { GalleryPicker } from '../types/photos.type';
import { convertUriToPath } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the library leaves a second copy of the image, whose path it does not return. */
async function deleteExtraCopies(pickedPath: string): Promise<void> {
  const { cacheDirectory } = nativeFileSystem;
  for (const name of await nativeFileSystem.listDirectory(cacheDirectory)) {
    if (name.startsWith(PICKER_FILE_PREFIX) && !pickedPath.endsWith(name)) {
      await nativeFileSystem.deletePath(`${cacheDirectory}/${name}`);
    }
  }
}

export const systemGalleryPicker: GalleryPicker = {
  async pickImage() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no uri: errorCode=${errorCode}`,
      );
    }

    const path = convertUriToPath(uri);
    await deleteExtraCopies(path);
    return { status: 'picked', path };
  },
};
