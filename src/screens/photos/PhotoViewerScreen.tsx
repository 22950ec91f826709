import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { IconButton } from '../../components/IconButton';
import { DarkScreen } from '../../components/photos/DarkScreen';
import { MissingPhoto } from '../../components/photos/MissingPhoto';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { PhotoSkeleton } from '../../components/photos/PhotoSkeleton';
import { QueryView } from '../../components/QueryView';
import type { Photo } from '../../domain/entities/photo';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.type';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photoId } = route.params;
  const { t } = useLocalization();
  const { photos } = useServices();
  const requestConfirmation = useConfirmation();
  const pageQuery = useServiceQuery(
    ['photoPage', photoId],
    () => photos.findPhotoWithAdjacentIds(photoId),
    { keepsPreviousData: true },
  );
  const photo = pageQuery.isSuccess ? pageQuery.data?.photo : undefined;
  const hasOtherPhotos = !!(
    pageQuery.data?.earlierId ?? pageQuery.data?.laterId
  );

  const deleteAction = useAction(async (deletedPhoto: Photo) => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('photos.viewer.deleteTitle'),
      message: t('photos.viewer.deleteMessage'),
      confirmLabel: t('photos.viewer.confirmDelete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    await photos.deletePhoto(deletedPhoto);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    return { message: t('photos.viewer.deleted') };
  });

  const headerActions = photo && (
    <>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('common.edit')}
        onPress={() => navigation.navigate('EditPhoto', { photoId: photo.id })}
      />
      <DeleteButton onPress={() => deleteAction.run(photo)} />
    </>
  );
  const footer = photo && hasOtherPhotos && (
    <Button
      variant="secondary"
      icon="compare"
      label={t('photos.comparison.compare')}
      onPress={() =>
        navigation.navigate('PhotoSelection', { selectedIds: [photo.id] })
      }
    />
  );

  return (
    <DarkScreen
      title={t('photos.photo')}
      headerAction={headerActions}
      footer={footer}
      isScrollable={!photo}
    >
      <QueryView query={pageQuery} skeleton={<PhotoSkeleton columnCount={1} />}>
        {page =>
          page ? (
            <PhotoPager
              {...page}
              onPhotoChange={id => navigation.setParams({ photoId: id })}
            />
          ) : (
            <MissingPhoto />
          )
        }
      </QueryView>
    </DarkScreen>
  );
}
