import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import { ProgressBar } from './ProgressBar';

type Props = Omit<ComponentProps<typeof ProgressBar>, 'style'> & {
  /** A figure to the right of the bar. It moves below the bar when the row is too narrow. */
  children: ReactNode;
};

export function ProgressRow({ children, ...barProps }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <ProgressBar {...barProps} style={styles.bar} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: 4,
  },
  bar: { flexGrow: 1, flexBasis: 48 },
});
