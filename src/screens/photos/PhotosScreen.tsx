import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { PhotoSkeleton } from '../../components/photos/PhotoSkeleton';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/TabScreen';
import { useGalleryImport } from '../../hooks/photos/useGalleryImport';
import { usePhotoPages } from '../../hooks/photos/usePhotoPages';
import { useLocalization } from '../../hooks/useLocalization';
import type { TabScreenProps } from '../../types/navigation.type';

export function PhotosScreen({
  navigation,
}: TabScreenProps<'Photos'>): ReactElement {
  const { t } = useLocalization();
  const { photosQuery, loadNextPage } = usePhotoPages();
  const importPhoto = useGalleryImport();
  const photos = photosQuery.isSuccess ? photosQuery.data : [];
  const hasPhotos = photos.length > 0;

  function openCamera(): void {
    navigation.navigate('Camera');
  }

  const gridActions = (
    <ChipRow>
      <Chip
        icon="image-plus-outline"
        label={t('photos.importShort')}
        accessibilityLabel={t('photos.importPhoto')}
        onPress={importPhoto}
      />
      {photos.length > 1 && (
        <Chip
          icon="compare"
          label={t('photos.comparison.compare')}
          onPress={() =>
            navigation.navigate('PhotoSelection', { selectedIds: [] })
          }
        />
      )}
    </ChipRow>
  );

  const emptyState = (
    <EmptyState
      icon="image-lock-outline"
      title={t('photos.emptyTitle')}
      message={t('photos.emptyMessage')}
    >
      <Button label={t('photos.takePhoto')} onPress={openCamera} />
      <Button
        variant="secondary"
        label={t('photos.importPhoto')}
        onPress={importPhoto}
      />
    </EmptyState>
  );

  return (
    <TabScreen
      title={t('common.tabs.Photos')}
      isScrollable={!hasPhotos}
      headerAction={
        <IconButton
          icon="camera-plus-outline"
          accessibilityLabel={t('photos.openCamera')}
          onPress={openCamera}
        />
      }
    >
      {hasPhotos ? (
        <PhotoGrid
          photos={photos}
          header={gridActions}
          onPhotoPress={photoId =>
            navigation.navigate('PhotoViewer', { photoId })
          }
          onEndReached={loadNextPage}
        />
      ) : (
        <QueryView
          query={photosQuery}
          skeleton={<PhotoSkeleton columnCount={3} />}
        >
          {() => emptyState}
        </QueryView>
      )}
    </TabScreen>
  );
}
