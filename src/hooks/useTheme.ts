import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '../constants/theme';
import { ThemeContext } from '../context/ThemeContext';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of `defineStyles`, which runs once for each theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(
      defineStyles(theme),
    ));
  };
}
