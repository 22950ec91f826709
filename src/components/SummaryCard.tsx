import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, radii } from '../constants/layout';
import { darkTheme } from '../constants/theme';
import { ThemeContext } from '../context/ThemeContext';

type Props = ComponentPropsWithRef<typeof View>;

/** Dark in both themes, so its children always render with the dark theme. */
export function SummaryCard({ style, ...viewProps }: Props): ReactElement {
  return (
    <ThemeContext value={darkTheme}>
      <View {...viewProps} style={[styles.card, style]} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: CARD_PADDING,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: darkTheme.colors.summaryCard,
  },
});
