import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_PADDING, radii } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a `ListCard`, for a virtualized list. The list's content must have no gap. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 2,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 2,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
