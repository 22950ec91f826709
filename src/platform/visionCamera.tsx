import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Camera as NativeCamera,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { Camera, CameraViewProps } from '../types/photos.type';

/** The library's `useCameraDevice` does not distinguish a pending lookup from a missing camera. */
function useDefaultDevice({
  position,
  onUnavailable,
  onError,
}: CameraViewProps): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    getDefaultCameraDevice(position).then(
      defaultDevice => {
        setDevice(defaultDevice);
        if (!defaultDevice) {
          reportUnavailable();
        }
      },
      () => reportError(),
    );
  }, [position]);

  return device;
}

function CameraView(props: CameraViewProps): ReactElement | null {
  const { ref, isActive, style, onStarted, onError } = props;
  const device = useDefaultDevice(props);
  const hasFlash = device?.hasFlash ?? false;
  const isSessionRunning = useRef(false);
  // The default on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: isFlashOn && hasFlash ? 'on' : 'off' },
        {},
      );
      return filePath;
    },
  }));

  function handleStarted(): void {
    isSessionRunning.current = true;
    onStarted({ hasFlash });
  }

  function handleStopped(): void {
    isSessionRunning.current = false;
  }

  // A change of device reconfigures a running session without starting it again.
  function handleConfigured(): void {
    if (isSessionRunning.current) {
      onStarted({ hasFlash });
    }
  }

  if (!device) {
    return null;
  }
  return (
    <NativeCamera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // A mirrored photo would show a line site on the wrong side of the body.
      mirrorMode="off"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={style}
      onStarted={handleStarted}
      onStopped={handleStopped}
      onConfigured={handleConfigured}
      onError={onError}
    />
  );
}

export const visionCamera: Camera = {
  async requestPermission() {
    // `denied` is not final: on Android, the library also reports it after a dismissed prompt.
    return (
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      VisionCamera.requestCameraPermission()
    );
  },
  CameraView,
};
