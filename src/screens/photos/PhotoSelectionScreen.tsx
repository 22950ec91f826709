import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { PhotoSkeleton } from '../../components/photos/PhotoSkeleton';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { usePhotoPages } from '../../hooks/photos/usePhotoPages';
import { useLocalization } from '../../hooks/useLocalization';
import type { RootScreenProps } from '../../types/navigation.type';

export function PhotoSelectionScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoSelection'>): ReactElement {
  const { t } = useLocalization();
  const { photosQuery, loadNextPage } = usePhotoPages();
  const [selectedIds, setSelectedIds] = useState(route.params.selectedIds);

  /** A third photo replaces the second, so that the first stays the reference. */
  function togglePhoto(photoId: string): void {
    setSelectedIds(
      selectedIds.includes(photoId)
        ? selectedIds.filter(id => id !== photoId)
        : [...selectedIds.slice(0, 1), photoId],
    );
  }

  const footer = (
    <>
      <AppText
        accessibilityLiveRegion="polite"
        variant="label"
        tone="muted"
        align="center"
      >
        {t('photos.comparison.selectedCount', {
          selectedCount: selectedIds.length,
        })}
      </AppText>
      <Button
        label={t('photos.comparison.compare')}
        isDisabled={selectedIds.length < 2}
        onPress={() =>
          navigation.navigate('PhotoComparison', { photoIds: selectedIds })
        }
      />
    </>
  );

  return (
    <StackScreen
      title={t('photos.comparison.selectTitle')}
      footer={footer}
      isScrollable={!photosQuery.isSuccess}
    >
      <QueryView
        query={photosQuery}
        skeleton={<PhotoSkeleton columnCount={3} />}
      >
        {photos => (
          <PhotoGrid
            photos={photos}
            selectedIds={selectedIds}
            onPhotoPress={togglePhoto}
            onEndReached={loadNextPage}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
