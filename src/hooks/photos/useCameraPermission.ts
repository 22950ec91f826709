import { useCallback, useEffect, useRef, useState } from 'react';
import { useAction } from '../useAction';
import { useAppForeground } from '../useAppForeground';
import { useDependencies } from '../useDependencies';

type CameraPermission = {
  status: 'pending' | 'granted' | 'denied';
  openSettings(): void;
};

/** Requests the permission on mount, and reads it again on return from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, system } = useDependencies();
  const [status, setStatus] = useState<CameraPermission['status']>('pending');
  const isInSettingsRef = useRef(false);

  const requestPermission = useCallback(async () => {
    const isGranted = await camera.requestPermission().catch(() => false);
    setStatus(isGranted ? 'granted' : 'denied');
  }, [camera]);

  useEffect(() => void requestPermission(), [requestPermission]);

  // Closing Android's permission dialog also foregrounds the app, and must not open it again.
  useAppForeground(() => {
    if (isInSettingsRef.current) {
      isInSettingsRef.current = false;
      void requestPermission();
    }
  });

  const settingsAction = useAction(() => {
    isInSettingsRef.current = true;
    return system.openAppSettings();
  });

  return { status, openSettings: settingsAction.run };
}
