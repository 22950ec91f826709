import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import {
  MAX_BAR_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
} from '../../constants/typography';
import type { Photo } from '../../domain/entities/photo';
import { countDaysBetween } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { ComparisonPane } from './ComparisonPane';

export type ComparisonLayout = 'sideBySide' | 'stacked';

type Props = {
  earlierPhoto: Photo;
  laterPhoto: Photo;
  layout: ComparisonLayout;
};

export function PhotoComparison({
  earlierPhoto,
  laterPhoto,
  layout,
}: Props): ReactElement {
  const { t } = useLocalization();
  const dayCount = countDaysBetween(
    getDatePart(earlierPhoto.takenAt),
    getDatePart(laterPhoto.takenAt),
  );
  const isStacked = layout === 'stacked';

  return (
    <View style={styles.comparison}>
      <AppText
        variant="heading"
        align="center"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {dayCount > 0
          ? t('photos.comparison.daysApart', { count: dayCount })
          : t('photos.comparison.sameDay')}
      </AppText>
      {/* The key resets the zoom, whose offset depends on the size of the pane. */}
      <View key={layout} style={styles[layout]}>
        <ComparisonPane photo={earlierPhoto} isStacked={isStacked} />
        <ComparisonPane photo={laterPhoto} isStacked={isStacked} />
      </View>
      <AppText
        variant="caption"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('photos.comparison.zoomHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  sideBySide: { flexDirection: 'row', gap: spacing.xs },
  stacked: { flex: 1, gap: spacing.xs, marginHorizontal: spacing.sm },
});
