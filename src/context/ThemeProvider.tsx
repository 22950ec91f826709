import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../constants/theme';
import type { Preferences } from '../services/preferences.service';
import { ThemeContext } from './ThemeContext';

type Props = { preference: Preferences['theme']; children: ReactNode };

export function ThemeProvider({ preference, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';

  // Makes the system's own pickers and keyboard match, where the renderer supports it.
  useEffect(() => {
    Appearance.setColorScheme?.(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
