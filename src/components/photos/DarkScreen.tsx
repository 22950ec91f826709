import type { ComponentProps, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { darkTheme } from '../../constants/theme';
import { ThemeContext } from '../../context/ThemeContext';
import { useIsScreenVisible } from '../../hooks/photos/useIsScreenVisible';
import { StackScreen } from '../StackScreen';

type Props = ComponentProps<typeof StackScreen>;

/** A pushed screen that is dark in both themes, for the camera and full-size photos. */
export function DarkScreen(props: Props): ReactElement {
  const isVisible = useIsScreenVisible();
  return (
    <ThemeContext value={darkTheme}>
      {isVisible && <StatusBar barStyle="light-content" />}
      <StackScreen {...props} />
    </ThemeContext>
  );
}
