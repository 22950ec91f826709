import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing } from '../constants/layout';
import { useLocalization } from '../hooks/useLocalization';
import { createThemedStyles } from '../hooks/useTheme';

/** Most reads finish within this delay, so the skeleton does not flash. */
const FADE_IN_DELAY_MS = 120;

type Props = { children: ReactNode };

/** Holds the `SkeletonShape`s that outline content while it loads. */
export function Skeleton({ children }: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: opacity.get() }),
    [opacity],
  );

  useEffect(() => {
    // A fade moves nothing, and reduced motion would also skip the delay.
    opacity.set(withDelay(FADE_IN_DELAY_MS, withTiming(1), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonShape({
  style,
}: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.shape, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.sm },
  shape: { borderRadius: radii.pill, backgroundColor: colors.divider },
}));
