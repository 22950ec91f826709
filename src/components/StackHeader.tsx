import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { screenStyles } from './Screen';

type Props = { title: string; action?: ReactNode };

export function StackHeader({ title, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[screenStyles.header, styles.header]}>
      <BackButton />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={screenStyles.headerTitle}
      >
        {title}
      </AppText>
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
