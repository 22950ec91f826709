import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLockedContext } from '../../context/AppLockedContext';
import { useAppLock } from '../../hooks/lock/useAppLock';
import { useDependencies } from '../../hooks/useDependencies';
import { usePreferences } from '../../hooks/usePreferences';
import { LockScreen } from './LockScreen';

type Props = { children: ReactNode };

/** Mounts `children` after the first unlock. Later locks only hide them, so an open form keeps its values. */
export function AppLockGate({ children }: Props): ReactElement {
  const { deviceAuthentication } = useDependencies();
  const { isAppLockEnabled } = usePreferences();
  const { isLocked, isCovered, unlockApp } = useAppLock();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  // Runs on every mount, because a recreated Android activity has lost the setting.
  useEffect(() => {
    deviceAuthentication
      .setAppSwitcherPreviewHidden(isAppLockEnabled)
      .catch(() => {
        // The lock screen still covers the diary in the background.
      });
  }, [deviceAuthentication, isAppLockEnabled]);

  return (
    <AppLockedContext value={isCovered}>
      <View
        aria-hidden={isCovered}
        // A flattened view would be created at each lock, and the native screens moved into it.
        collapsable={false}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isCovered && <LockScreen isLocked={isLocked} onUnlock={unlockApp} />}
    </AppLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
