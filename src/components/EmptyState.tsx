import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../constants/appearance';
import { radii, spacing } from '../constants/layout';
import type { ToneName } from '../constants/theme';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const borderColor = useTheme().tones[tone].surface;
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.container}>
      {!isCompact && (
        <View style={[styles.artwork, { borderColor }]}>
          <Icon name={icon} tone={tone} size={46} />
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  artwork: {
    width: 132,
    height: 132,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 20,
    backgroundColor: colors.card,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
