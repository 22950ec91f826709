import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  maxFontScales,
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
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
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
  tabular: { fontVariant: ['tabular-nums'] },
});
