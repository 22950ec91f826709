import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';

/** Gives the navigators the app's background, which shows during transitions. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.card,
      },
    }),
    [scheme, colors],
  );
}
