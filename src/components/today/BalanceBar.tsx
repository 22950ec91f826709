import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { radii, spacing } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/typography';
import type { BalanceSegment } from '../../domain/today/balanceSegments';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';

/** Fixed text columns give both bars the same length, and so the same scale. */
const LABEL_WIDTH = 52;
const TOTAL_WIDTH = 74;
/** With larger text, the bar moves below its label and total. */
const MAX_INLINE_FONT_SCALE = 1.3;

type Props = {
  label: string;
  totalMl: number | null;
  segments: BalanceSegment[];
  /** The volume of a full bar. */
  scaleMl: number;
};

type SegmentProps = BalanceSegment & Pick<Props, 'scaleMl'>;

function Segment({ category, volumeMl, scaleMl }: SegmentProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().tones[CATEGORY_APPEARANCE[category].tone];
  const percentage = (volumeMl * 100) / scaleMl;
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percentage}%` as const) }),
    [percentage],
  );
  return (
    <Animated.View
      style={[styles.segment, { backgroundColor: accent }, widthStyle]}
    />
  );
}

export function BalanceBar({
  label,
  totalMl,
  segments,
  scaleMl,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE;
  const total = totalMl === null ? null : format.volume(totalMl);
  const description = [
    `${label} ${total ?? t('today.balance.notRecorded')}`,
    ...segments.map(
      ({ category, volumeMl }) =>
        `${t(`common.categories.${category}`)} ${format.volume(volumeMl)}`,
    ),
  ].join(', ');

  const track = (
    <View style={styles.track}>
      {segments.map(segment => (
        <Segment key={segment.category} {...segment} scaleMl={scaleMl} />
      ))}
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={!isInline && styles.stacked}
    >
      <View style={styles.row}>
        <AppText
          variant="caption"
          style={{ minWidth: LABEL_WIDTH * fontScale }}
        >
          {label}
        </AppText>
        {isInline && track}
        <AppText
          variant="label"
          align="right"
          isTabular
          style={{ minWidth: TOTAL_WIDTH * fontScale }}
        >
          {total ?? '—'}
        </AppText>
      </View>
      {!isInline && track}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stacked: { gap: 2, marginBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  track: {
    flexGrow: 1,
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  segment: { flexShrink: 1, minWidth: 2 },
}));
