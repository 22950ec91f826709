import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import type { Photo } from '../../domain/entities/photo';
import { countDaysBetween } from '../../domain/time/localDate';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ZoomablePhoto } from './ZoomablePhoto';

export type ComparisonDirection = 'row' | 'column';

type Props = {
  earlierPhoto: Photo;
  laterPhoto: Photo;
  direction: ComparisonDirection;
};

/** The label is always two lines, so that both photos have the same size. */
function ComparisonPane({ photo }: { photo: Photo }): ReactElement {
  const { format } = useLocalization();
  const time = format.time(getTimePart(photo.takenAt));
  const lineProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  return (
    <Card style={styles.pane}>
      <ZoomablePhoto photo={photo} />
      <View style={styles.label}>
        <AppText {...lineProps} variant="bodyStrong" adjustsFontSizeToFit>
          {format.shortDateWithYear(getDatePart(photo.takenAt))}
        </AppText>
        <AppText {...lineProps} variant="caption" tone="muted">
          {photo.caption ? `${time} · ${photo.caption}` : time}
        </AppText>
      </View>
    </Card>
  );
}

export function PhotoComparison({
  earlierPhoto,
  laterPhoto,
  direction,
}: Props): ReactElement {
  const { t } = useLocalization();
  const dayCount = countDaysBetween(
    getDatePart(earlierPhoto.takenAt),
    getDatePart(laterPhoto.takenAt),
  );

  return (
    <View style={styles.comparison}>
      <View style={[styles.panes, { flexDirection: direction }]}>
        <ComparisonPane key={`earlier-${direction}`} photo={earlierPhoto} />
        <ComparisonPane key={`later-${direction}`} photo={laterPhoto} />
      </View>
      <View>
        <AppText variant="subheading" align="center">
          {dayCount > 0
            ? t('photos.comparison.daysApart', { count: dayCount })
            : t('photos.comparison.sameDay')}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('photos.comparison.zoomHint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  panes: { flex: 1, gap: spacing.xs },
  pane: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  label: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
