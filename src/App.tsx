import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DependenciesContext } from './context/appContexts';
import { AppProviders } from './context/AppProviders';
import { ConfirmationProvider } from './context/ConfirmationProvider';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLockGate } from './screens/lock/AppLockGate';
import { RenderErrorScreen } from './screens/startup/RenderErrorScreen';
import { StartupScreen } from './screens/startup/StartupScreen';
import type { AppDependencies } from './types/dependencies.type';

type Props = { dependencies: AppDependencies };

export function App({ dependencies }: Props): ReactElement {
  const startup = useStartup(dependencies);

  const content =
    startup.status === 'ready' ? (
      <AppProviders
        services={startup.services}
        initialProfile={startup.profile}
      >
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <AppLockGate>
            <ConfirmationProvider>
              <RootNavigator />
            </ConfirmationProvider>
          </AppLockGate>
        </ErrorBoundary>
      </AppProviders>
    ) : (
      <StartupScreen status={startup.status} onRetry={startup.retryStartup} />
    );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            {content}
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
