import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

type Props = { title: string };

export function SectionTitle({ title }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: {
    marginTop: 4,
    paddingLeft: spacing.sm,
    borderLeftWidth: 4,
    borderLeftColor: colors.brand,
  },
}));
