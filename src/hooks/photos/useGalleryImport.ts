import { useAction } from '../useAction';
import { useConfirmation } from '../useConfirmation';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useToast } from '../useToast';
import { useNewPhotoNavigation } from './useNewPhotoNavigation';

/** Returns the function that opens the system's picker, then the photo form. */
export function useGalleryImport(): () => void {
  const { t } = useLocalization();
  const { galleryPicker, system } = useDependencies();
  const openNewPhoto = useNewPhotoNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function showDeniedMessage(): Promise<void> {
    const shouldOpenSettings = await requestConfirmation({
      icon: 'image-off-outline',
      title: t('photos.galleryDeniedTitle'),
      message: t('photos.galleryDeniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) {
      await system.openAppSettings();
    }
  }

  async function importPhoto(): Promise<false | void> {
    const result = await galleryPicker.pickImage();
    if (result.status === 'picked') {
      return openNewPhoto({ sourcePath: result.path, source: 'gallery' });
    }
    if (result.status === 'denied') {
      await showDeniedMessage();
    }
    return false;
  }

  return useAction(importPhoto, {
    onError: () =>
      showToast({ message: t('photos.importFailed'), isError: true }),
  }).run;
}
