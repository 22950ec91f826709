import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { BackButton } from './BackButton';
import { HeaderTitle } from './HeaderTitle';
import { screenStyles } from './Screen';

type Props = { title: string; action?: ReactNode };

export function StackHeader({ title, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[screenStyles.header, styles.header]}>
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
}));
