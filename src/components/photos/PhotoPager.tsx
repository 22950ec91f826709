import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import type { PhotoWithAdjacentIds } from '../../domain/entities/photo';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ZoomablePhoto } from './ZoomablePhoto';

type Props = PhotoWithAdjacentIds & {
  onPhotoChange(photoId: string): void;
};

/** One photo with its details. As in the grid, later photos are to the left. */
export function PhotoPager({
  photo,
  earlierId,
  laterId,
  onPhotoChange,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const day = format.relativeDay(getDatePart(photo.takenAt), useToday());

  function showPhoto(photoId: string | null): void {
    if (photoId !== null) {
      onPhotoChange(photoId);
    }
  }

  return (
    <View style={styles.pager}>
      <View style={styles.photo}>
        <ZoomablePhoto
          key={photo.id}
          photo={photo}
          onSwipe={direction =>
            showPhoto(direction === 'left' ? earlierId : laterId)
          }
        />
      </View>
      {!!photo.caption && (
        <ScrollView tabIndex={0} style={styles.caption}>
          <AppText align="center">{photo.caption}</AppText>
        </ScrollView>
      )}
      <View style={styles.dateRow}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('photos.viewer.later')}
          isDisabled={laterId === null}
          onPress={() => showPhoto(laterId)}
        />
        <AppText
          accessibilityLiveRegion="polite"
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.date}
        >
          {`${day}, ${format.time(getTimePart(photo.takenAt))}`}
        </AppText>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('photos.viewer.earlier')}
          isDisabled={earlierId === null}
          onPress={() => showPhoto(earlierId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  photo: { flex: 1, marginHorizontal: -spacing.md },
  caption: { flexGrow: 0, maxHeight: 96 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
});
