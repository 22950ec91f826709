import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';

const MIN_TEXT_WIDTH = 120;

type Props = { product: string; status: string; children?: ReactNode };

/** One prescription inside a nutrition card, with its one-tap button. */
export function PlannedRow({ product, status, children }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View accessible style={[styles.texts, { flexBasis }]}>
        <AppText variant="caption" tone="muted">
          {product}
        </AppText>
        <AppText variant="bodyStrong">{status}</AppText>
      </View>
      <View style={isCompact && styles.fullWidth}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  fullWidth: { width: '100%', flexDirection: 'row' },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
