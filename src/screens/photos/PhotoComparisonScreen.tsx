import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { DarkScreen } from '../../components/photos/DarkScreen';
import { MissingPhoto } from '../../components/photos/MissingPhoto';
import {
  PhotoComparison,
  type ComparisonLayout,
} from '../../components/photos/PhotoComparison';
import { PhotoSkeleton } from '../../components/photos/PhotoSkeleton';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../types/navigation.type';

const LAYOUT_ICONS = {
  sideBySide: 'view-column-outline',
  stacked: 'view-agenda-outline',
} as const;

export function PhotoComparisonScreen({
  route,
}: RootScreenProps<'PhotoComparison'>): ReactElement {
  const { photoIds } = route.params;
  const { t } = useLocalization();
  const [layout, setLayout] = useState<ComparisonLayout>('sideBySide');
  const photosQuery = useServiceQuery(['photosByIds', photoIds], ({ photos }) =>
    photos.listPhotosByIds(photoIds),
  );

  // At large text, the segments would take a fifth of the screen from the photos.
  const isCompact = useIsCompactLayout();
  const nextLayout = layout === 'stacked' ? 'sideBySide' : 'stacked';
  const layoutButton = (
    <IconButton
      icon={LAYOUT_ICONS[nextLayout]}
      accessibilityLabel={t(`photos.comparison.${nextLayout}`)}
      onPress={() => setLayout(nextLayout)}
    />
  );
  const layoutControl = (
    <SegmentedControl<ComparisonLayout>
      accessibilityLabel={t('photos.comparison.layout')}
      options={[
        { value: 'sideBySide', label: t('photos.comparison.sideBySide') },
        { value: 'stacked', label: t('photos.comparison.stacked') },
      ]}
      value={layout}
      onChange={setLayout}
    />
  );

  return (
    <DarkScreen
      title={t('photos.comparison.compare')}
      isScrollable={!photosQuery.isSuccess}
      headerAction={isCompact && layoutButton}
      footer={!isCompact && layoutControl}
    >
      <QueryView
        query={photosQuery}
        skeleton={<PhotoSkeleton columnCount={2} />}
      >
        {([earlierPhoto, laterPhoto]) =>
          earlierPhoto && laterPhoto ? (
            <PhotoComparison
              earlierPhoto={earlierPhoto}
              laterPhoto={laterPhoto}
              layout={layout}
            />
          ) : (
            <MissingPhoto />
          )
        }
      </QueryView>
    </DarkScreen>
  );
}
