import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ThemeProvider } from '../../context/ThemeProvider';
import type { StartupFailure } from '../../hooks/useStartup';
import { StartupErrorScreen } from './StartupErrorScreen';

type Props = { status: 'loading' | StartupFailure; onRetry(): void };

/** Preferences have not loaded yet, so this follows the phone's language and theme. */
export function StartupScreen({ status, onRetry }: Props): ReactElement {
  return (
    <ThemeProvider preference="system">
      {status === 'loading' ? (
        <Screen />
      ) : (
        <StartupErrorScreen
          isDatabaseCorrupt={status === 'corrupt'}
          onRetry={onRetry}
        />
      )}
    </ThemeProvider>
  );
}
