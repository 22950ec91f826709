import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { AppText } from './AppText';
import { Screen, screenStyles, type ScreenBodyProps } from './Screen';

type Props = ScreenBodyProps & { title: string; headerAction?: ReactNode };

export function TabScreen({
  title,
  headerAction,
  ...bodyProps
}: Props): ReactElement {
  const header = (
    <View style={screenStyles.header}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={screenStyles.headerTitle}
      >
        {title}
      </AppText>
      {headerAction}
    </View>
  );
  return <Screen {...bodyProps} header={header} />;
}
