import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../constants/layout';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { BackButton } from './BackButton';
import { HeaderTitle } from './HeaderTitle';
import { screenStyles } from './Screen';

type Props = { title: string; action?: ReactNode };

export function StackHeader({ title, action }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View
      style={[
        screenStyles.header,
        styles.header,
        isCompact && styles.compactHeader,
      ]}
    >
      <BackButton />
      <HeaderTitle title={title} variant="heading" />
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  // The buttons move into the margins, so that a long word fits between them.
  compactHeader: {
    gap: 2,
    marginHorizontal: 0,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
}));
