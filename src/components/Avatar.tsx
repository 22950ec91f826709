import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

type Props = { name: string };

export function Avatar({ name }: Props): ReactElement {
  const styles = useStyles();
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const initial = Array.from(name)[0]?.toUpperCase();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="subheading" tone="primary" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.brand,
  },
}));
