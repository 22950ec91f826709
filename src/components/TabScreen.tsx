import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { HeaderTitle } from './HeaderTitle';
import { Screen, screenStyles, type ScreenBodyProps } from './Screen';

type Props = ScreenBodyProps & { title: string; headerAction?: ReactNode };

export function TabScreen({
  title,
  headerAction,
  ...bodyProps
}: Props): ReactElement {
  const header = (
    <View style={screenStyles.header}>
      <HeaderTitle title={title} variant="title" />
      {headerAction}
    </View>
  );
  return <Screen {...bodyProps} header={header} />;
}
