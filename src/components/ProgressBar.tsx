import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../constants/layout';
import type { ToneName } from '../constants/theme';
import { clampNumber } from '../helpers/number.helper';
import { useTheme } from '../hooks/useTheme';

type Props = {
  /** From 0 to 1. A value outside that range is clamped. */
  fraction: number;
  /** Undefined hides a bar that only repeats the text beside it from screen readers. */
  accessibilityLabel: string | undefined;
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'primary',
  style,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const isDecorative = accessibilityLabel === undefined;
  const percentage = Math.round(clampNumber(fraction, 0, 1) * 100);
  // withTiming jumps to its target when the system asks for reduced motion.
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percentage}%` as const) }),
    [percentage],
  );

  return (
    <View
      testID="progress-bar"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: tones[tone].accent },
          widthStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%' },
});
