import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii, TRANSITION_DURATION_MS } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { RowContent, type RowLabelProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type Props = RowLabelProps & {
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, so it can be toggled with either thumb. */
export function SwitchRow({
  value,
  onChange,
  ...labelProps
}: Props): ReactElement {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => {
    const translateX = withTiming(value ? THUMB_TRAVEL : 0, {
      duration: TRANSITION_DURATION_MS,
    });
    return { transform: [{ translateX }] };
  }, [value]);

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={undefined}
      onPress={() => onChange(!value)}
    >
      <RowContent
        {...labelProps}
        indicator={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View
              style={[styles.thumb, value && styles.activeThumb, offsetStyle]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
