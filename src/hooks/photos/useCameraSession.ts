import { useState } from 'react';
import type { CameraViewProps } from '../../types/photos.type';
import { useIsScreenVisible } from './useIsScreenVisible';

export type CameraSession = {
  status: 'starting' | 'running' | 'unavailable' | 'failed';
  hasFlash: boolean;
  canSwitchPosition: boolean;
  switchPosition(): void;
  restartCamera(): void;
  viewProps: Omit<CameraViewProps, 'ref' | 'style'>;
};

export function useCameraSession(): CameraSession {
  const isActive = useIsScreenVisible();
  const [status, setStatus] = useState<CameraSession['status']>('starting');
  const [position, setPosition] = useState<CameraViewProps['position']>('back');
  const [canSwitchPosition, setCanSwitchPosition] = useState(true);
  const [hasFlash, setHasFlash] = useState(false);

  // An inactive camera stops, and reports a new start when it becomes active again.
  if (!isActive && status === 'running') {
    setStatus('starting');
  }

  function switchPosition(): void {
    setStatus('starting');
    setPosition(position === 'back' ? 'front' : 'back');
  }

  function handleStarted(capabilities: { hasFlash: boolean }): void {
    setStatus('running');
    setHasFlash(capabilities.hasFlash);
  }

  /** Falls back to the other position once, for a device with a single camera. */
  function handleUnavailable(): void {
    if (canSwitchPosition) {
      setCanSwitchPosition(false);
      switchPosition();
    } else {
      setStatus('unavailable');
    }
  }

  return {
    status,
    hasFlash,
    canSwitchPosition,
    switchPosition,
    restartCamera: () => setStatus('starting'),
    viewProps: {
      position,
      isActive,
      onStarted: handleStarted,
      onUnavailable: handleUnavailable,
      onError: () => setStatus('failed'),
    },
  };
}
