import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ThemeProvider } from '../../context/ThemeProvider';
import { StartupErrorScreen } from './StartupErrorScreen';

type Props = { hasFailed: boolean; onRetry(): void };

/** Preferences have not loaded yet, so this follows the phone's language and theme. */
export function StartupScreen({ hasFailed, onRetry }: Props): ReactElement {
  return (
    <ThemeProvider preference="system">
      {hasFailed ? <StartupErrorScreen onRetry={onRetry} /> : <Screen />}
    </ThemeProvider>
  );
}
