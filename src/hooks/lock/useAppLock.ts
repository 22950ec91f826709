import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePreferences } from '../usePreferences';
import { useServices } from '../useServices';

type AppLock = {
  /** True until the user authenticates. */
  isLocked: boolean;
  /** Also true in the background, so that no frame shows the diary on return. */
  isCovered: boolean;
  unlockApp(): void;
};

export function useAppLock(): AppLock {
  const { appLock } = useServices();
  const { isAppLockEnabled } = usePreferences();
  const [isLocked, setIsLocked] = useState(isAppLockEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  if (isLocked && !isAppLockEnabled) {
    setIsLocked(false);
  }

  useEffect(() => {
    let wasInBackground = false;
    // iOS's `inactive` state is ignored, because Face ID itself causes it.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background' && !wasInBackground) {
        wasInBackground = true;
        appLock.startGracePeriod();
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        if (!appLock.isGracePeriodActive()) {
          setIsLocked(true);
        }
      }
      setIsInBackground(wasInBackground);
    });
    return () => subscription.remove();
  }, [appLock]);

  return {
    isLocked,
    isCovered: isLocked || (isAppLockEnabled && isInBackground),
    unlockApp: () => setIsLocked(false),
  };
}
