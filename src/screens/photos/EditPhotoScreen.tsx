import type { ReactElement } from 'react';
import { MissingPhoto } from '../../components/photos/MissingPhoto';
import { PhotoForm } from '../../components/photos/PhotoForm';
import { QueryScreen } from '../../components/QueryScreen';
import { StackScreen } from '../../components/StackScreen';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.type';

export function EditPhotoScreen({
  route,
}: RootScreenProps<'EditPhoto'>): ReactElement {
  const { photoId } = route.params;
  const { t } = useLocalization();
  const { photos, storedFiles } = useServices();
  const photoQuery = useServiceQuery(
    ['editedPhoto', photoId],
    () => photos.findPhoto(photoId),
    { isSnapshot: true },
  );
  const title = t('photos.form.editTitle');

  return (
    <QueryScreen title={title} query={photoQuery}>
      {photo =>
        photo ? (
          <PhotoForm
            title={title}
            imagePath={storedFiles.getAbsolutePath(photo.fileUri)}
            initialValues={photo}
            onSave={values => photos.updatePhoto({ id: photoId, ...values })}
          />
        ) : (
          <StackScreen title={title}>
            <MissingPhoto />
          </StackScreen>
        )
      }
    </QueryScreen>
  );
}
