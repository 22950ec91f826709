import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

type Props = { title: string; trailing?: ReactNode };

export function SectionTitle({ title, trailing }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: 4,
  },
  title: {
    flexShrink: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: 4,
    borderLeftColor: colors.brand,
  },
}));
