import { useReducer, type ReactElement, type ReactNode } from 'react';
import { useAppForeground } from '../hooks/useAppForeground';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { LocalizationContext } from './appContexts';
import { ThemeProvider } from './ThemeProvider';

type Props = { children: ReactNode };

export function PreferencesProvider({ children }: Props): ReactElement {
  const { preferences } = useServices();
  const { theme } = usePreferences();
  // The phone's region or clock format can change while the app is in the background.
  const [, forceRender] = useReducer(count => count + 1, 0);
  useAppForeground(forceRender);

  return (
    <LocalizationContext value={preferences.getLocalization()}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </LocalizationContext>
  );
}
