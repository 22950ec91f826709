import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing } from '../constants/layout';
import { useLocalization } from '../hooks/useLocalization';
import { createThemedStyles } from '../hooks/useTheme';
import { Card } from './Card';

/** Most reads finish within this delay, so the skeleton does not flash. */
const FADE_IN_DELAY_MS = 120;

type Props = { rowCount?: number };

export function LoadingSkeleton({ rowCount = 4 }: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: opacity.get() }),
    [opacity],
  );

  useEffect(() => {
    opacity.set(withDelay(FADE_IN_DELAY_MS, withTiming(1)));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, fadeStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.shape, styles.circle]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.shortLine]} />
            <View style={[styles.shape, styles.longLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 8 },
  shape: { borderRadius: radii.pill, backgroundColor: colors.divider },
  circle: { width: 38, height: 38 },
  shortLine: { width: '35%', height: 10 },
  longLine: { width: '65%', height: 12 },
}));
