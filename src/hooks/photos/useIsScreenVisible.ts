import { useIsFocused } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { AppLockedContext } from '../../context/AppLockedContext';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while the app is in the background, or another screen or the app lock covers this one. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppLocked = useContext(AppLockedContext);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return isFocused && !isAppLocked && !isInBackground;
}
