import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_PADDING, radii, spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

type Props = ViewProps & { isHighlighted?: boolean };

export function Card({
  isHighlighted = false,
  style,
  ...viewProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.sm,
    padding: CARD_PADDING,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.brand },
}));
