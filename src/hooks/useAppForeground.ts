import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app becomes active again. */
export function useAppForeground(callback: () => void): void {
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        runCallback();
      }
    });
    return () => subscription.remove();
  }, []);
}
