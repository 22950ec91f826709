import { useNavigation } from '@react-navigation/native';
import type { PhotosParamList } from '../../types/routes/photos.type';
import { useServices } from '../useServices';

type OpenNewPhoto = (params: PhotosParamList['NewPhoto']) => Promise<void>;

/** Opens the form for a temporary file, or deletes the file if the user has left the screen meanwhile. */
export function useNewPhotoNavigation(): OpenNewPhoto {
  const navigation = useNavigation();
  const { photos } = useServices();

  return async params => {
    if (navigation.isFocused()) {
      navigation.navigate('NewPhoto', params);
    } else {
      await photos.deleteTemporaryFile(params.sourcePath);
    }
  };
}
