import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';

type Props = { product: string; status: string; children?: ReactNode };

/** One prescription inside a nutrition card, with its one-tap button. */
export function PlannedRow({ product, status, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="caption" tone="muted">
          {product}
        </AppText>
        <AppText variant="bodyStrong">{status}</AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  texts: { flex: 1 },
}));
