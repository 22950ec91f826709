import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import type { Photo } from '../../domain/entities/photo';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ZoomablePhoto } from './ZoomablePhoto';

type Props = { photo: Photo; isStacked: boolean };

export function ComparisonPane({ photo, isStacked }: Props): ReactElement {
  const { format } = useLocalization();
  const time = format.time(getTimePart(photo.takenAt));
  return (
    <Card style={styles.pane}>
      <View style={isStacked ? styles.stackedPhoto : styles.sideBySidePhoto}>
        <ZoomablePhoto photo={photo} />
      </View>
      <View style={styles.label}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {format.shortDateWithYear(getDatePart(photo.takenAt))}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={isStacked ? 1 : 3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {joinDetails([time, photo.caption])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  stackedPhoto: { flex: 1 },
  sideBySidePhoto: { aspectRatio: 3 / 4 },
  label: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
