import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays out chips on as many lines as they need. */
export function ChipRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that enlarges each chip's touch target.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -4,
  },
});
