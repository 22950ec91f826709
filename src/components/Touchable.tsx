import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET } from '../constants/layout';

type Props = Omit<
  PressableProps,
  'accessibilityLabel' | 'children' | 'disabled' | 'onPress' | 'style'
> & {
  /** With `undefined`, a screen reader reads the text of `children`. */
  accessibilityLabel: string | undefined;
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a label, a 48 dp target and pressed feedback. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
