import { useSyncExternalStore } from 'react';
import type { Preferences } from '../services/preferences.service';
import { useServices } from './useServices';

export function usePreferences(): Preferences {
  const { preferences } = useServices();
  return useSyncExternalStore(
    preferences.subscribeToPreferences,
    preferences.getPreferences,
  );
}
