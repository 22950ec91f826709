import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
} from 'react-native';
import {
  getMaxFontScale,
  textVariants,
  type TextVariant,
} from '../constants/typography';
import {
  useForegroundColor,
  type ForegroundTone,
} from '../hooks/useForegroundColor';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: ForegroundTone;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for numbers in a column. */
  isTabular?: boolean;
};

/**
 * Android scales `lineHeight` apart from `fontSize`: past `maxFontSizeMultiplier`, and
 * since Android 14 by a smaller factor, which clips descenders.
 */
function needsNaturalLineHeight(): boolean {
  return Platform.OS === 'android' && PixelRatio.getFontScale() > 1;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  isTabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  const color = useForegroundColor(tone);
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        needsNaturalLineHeight() && styles.naturalLineHeight,
        isTabular && styles.tabular,
        { color, textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  text: { flexShrink: 1, includeFontPadding: false },
  naturalLineHeight: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
