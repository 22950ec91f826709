import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Without this, Android's back button would close the screens behind the lock. */
export function useExitOnBackPress(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
