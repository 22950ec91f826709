import type { ReactElement } from 'react';
import {
  SectionList,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing } from '../../constants/layout';
import type { Photo } from '../../domain/entities/photo';
import { groupByKey, splitIntoChunks } from '../../helpers/array.helper';
import { capitalizeText } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { screenStyles } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { PhotoTile } from './PhotoTile';

const LARGE_FONT_SCALE = 1.3;

type Props = {
  /** Newest first. */
  photos: Photo[];
  /** Makes the tiles checkboxes. */
  selectedIds?: string[];
  header?: ReactElement;
  onPhotoPress(photoId: string): void;
  onEndReached(): void;
};

/** `key` is the month, as `2027-02`, and `data` holds its rows. */
type MonthSection = { key: string; data: Photo[][] };

function groupByMonth(photos: Photo[], columnCount: number): MonthSection[] {
  return Array.from(
    groupByKey(photos, photo => photo.takenAt.slice(0, 'YYYY-MM'.length)),
    ([month, monthPhotos]) => ({
      key: month,
      data: splitIntoChunks(monthPhotos, columnCount),
    }),
  );
}

export function PhotoGrid({
  photos,
  selectedIds,
  header,
  onPhotoPress,
  onEndReached,
}: Props): ReactElement {
  const { format } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale > LARGE_FONT_SCALE ? 2 : 3;

  function renderRow(rowPhotos: Photo[]): ReactElement {
    return (
      <View style={styles.row}>
        {rowPhotos.map(photo => (
          <View
            key={photo.id}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <PhotoTile
              photo={photo}
              isSelected={selectedIds?.includes(photo.id)}
              onPress={() => onPhotoPress(photo.id)}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <SectionList
      sections={groupByMonth(photos, columnCount)}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.monthTitle}>
          <SectionTitle
            title={capitalizeText(format.month(`${section.key}-01`))}
          />
        </View>
      )}
      renderItem={({ item }) => renderRow(item)}
      stickySectionHeadersEnabled={false}
      // Each month's header and footer also count as items.
      initialNumToRender={15}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list does not include a gap when it measures the rows that it unmounts.
  content: { gap: 0 },
  monthTitle: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm / 2 },
  cell: { paddingHorizontal: spacing.sm / 2, paddingBottom: spacing.sm },
});
