import type { ReactElement } from 'react';
import { MissingPhoto } from '../../components/photos/MissingPhoto';
import { PhotoForm } from '../../components/photos/PhotoForm';
import { RecordScreen } from '../../components/RecordScreen';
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
    <RecordScreen
      title={title}
      query={photoQuery}
      notFoundState={<MissingPhoto />}
    >
      {photo => (
        <PhotoForm
          title={title}
          imagePath={storedFiles.getAbsolutePath(photo.fileUri)}
          initialValues={photo}
          onSave={values => photos.updatePhoto({ id: photoId, ...values })}
        />
      )}
    </RecordScreen>
  );
}
