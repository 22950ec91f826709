import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../constants/appearance';
import { radii, spacing } from '../constants/layout';
import { useForegroundColor } from '../hooks/useForegroundColor';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_STYLES = {
  primary: { tone: 'onPrimary', variant: 'button' },
  secondary: { tone: 'primary', variant: 'button' },
  danger: { tone: 'danger', variant: 'button' },
  outline: { tone: 'default', variant: 'label' },
  text: { tone: 'primary', variant: 'bodyStrong' },
} as const;

type Props = {
  label: string;
  onPress(): void;
  /** `outline` is a small pill and `text` has no background. */
  variant?: keyof typeof LABEL_STYLES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const labelStyle = LABEL_STYLES[variant];
  const color = useForegroundColor(labelStyle.tone);
  const isCompact = useIsCompactLayout();

  function handlePress(): void {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View style={[styles.surface, styles[variant]]}>
        <View style={[styles.content, isBusy && styles.hiddenContent]}>
          {icon && !isCompact && (
            <Icon name={icon} size={20} tone={labelStyle.tone} />
          )}
          <AppText {...labelStyle} align="center">
            {label}
          </AppText>
        </View>
        {isBusy && (
          <ActivityIndicator
            aria-hidden
            color={color}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  surface: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  // The label keeps its width under the spinner, so that a row of buttons does not reflow.
  hiddenContent: { opacity: 0 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
  danger: {
    borderWidth: 1,
    borderColor: tones.danger.accent,
    backgroundColor: tones.danger.surface,
  },
  outline: {
    minHeight: 32,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.text,
  },
  text: { minHeight: 32, paddingHorizontal: spacing.sm },
}));
