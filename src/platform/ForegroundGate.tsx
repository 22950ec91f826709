import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

type Props = { children: ReactNode };

/**
 * Mounts `children` once the app has left the background. iOS can create the
 * root view for a notification action, when a prompt such as Face ID would fail.
 */
export function ForegroundGate({ children }: Props): ReactNode {
  const [hasEnteredForeground, setHasEnteredForeground] = useState(
    AppState.currentState !== 'background',
  );

  useEffect(() => {
    function checkAppState(): void {
      if (AppState.currentState !== 'background') {
        setHasEnteredForeground(true);
      }
    }

    const subscription = AppState.addEventListener('change', checkAppState);
    // The state can change between the first render and the subscription.
    checkAppState();
    return () => subscription.remove();
  }, []);

  return hasEnteredForeground ? children : null;
}
