import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

type Props = { label: string; value: string };

export function StatTile({ label, value }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={styles.tile}
    >
      <AppText variant="captionStrong" tone="muted" align="center">
        {label}
      </AppText>
      <AppText variant="value" align="center">
        {value}
      </AppText>
    </View>
  );
}

export function StatTileRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: 4,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
