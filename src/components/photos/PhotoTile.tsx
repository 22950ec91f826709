import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import type { Photo } from '../../domain/entities/photo';
import { getDatePart } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatPhotoLabel } from '../../i18n/text/photoText';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Touchable } from '../Touchable';
import { PhotoImage } from './PhotoImage';

type Props = {
  photo: Photo;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress(): void;
};

export function PhotoTile({ photo, isSelected, onPress }: Props): ReactElement {
  const localization = useLocalization();
  const { storedFiles } = useServices();
  const styles = useStyles();
  const label = formatPhotoLabel(photo, localization);
  const isSelectable = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View aria-hidden style={styles.thumbnail}>
        <PhotoImage
          variant="thumbnail"
          path={storedFiles.getAbsolutePath(photo.fileUri)}
          accessibilityLabel={label}
        />
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        )}
        {isSelectable && (
          <View style={styles.checkMark}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </View>
      <AppText variant="captionStrong">
        {localization.format.shortDateWithYear(getDatePart(photo.takenAt))}
      </AppText>
      {!!photo.caption && (
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {photo.caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    aspectRatio: 1,
    marginBottom: 4,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  outline: {
    borderRadius: radii.button,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  checkMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
