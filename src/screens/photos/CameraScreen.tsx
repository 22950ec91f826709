import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { CameraControls } from '../../components/photos/CameraControls';
import { CameraProblem } from '../../components/photos/CameraProblem';
import { DarkScreen } from '../../components/photos/DarkScreen';
import { Viewfinder } from '../../components/photos/Viewfinder';
import { useCameraPermission } from '../../hooks/photos/useCameraPermission';
import { useCameraSession } from '../../hooks/photos/useCameraSession';
import { useGalleryImport } from '../../hooks/photos/useGalleryImport';
import { useNewPhotoNavigation } from '../../hooks/photos/useNewPhotoNavigation';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import type { CameraHandle } from '../../types/photos.type';

export function CameraScreen(): ReactElement {
  const { t } = useLocalization();
  const { CameraView } = useDependencies().camera;
  const permission = useCameraPermission();
  const session = useCameraSession();
  const importPhoto = useGalleryImport();
  const openNewPhoto = useNewPhotoNavigation();
  const showToast = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);

  async function capturePhoto(): Promise<void> {
    const sourcePath = await cameraRef.current?.capturePhoto({ isFlashOn });
    if (sourcePath) {
      await openNewPhoto({ sourcePath, source: 'camera' });
    }
  }

  const captureAction = useAction(capturePhoto, {
    onError: () =>
      showToast({ message: t('photos.camera.captureFailed'), isError: true }),
  });

  const status = permission.status === 'denied' ? 'denied' : session.status;
  if (status !== 'starting' && status !== 'running') {
    return (
      <DarkScreen title={t('photos.camera.title')}>
        <CameraProblem
          problem={status}
          onOpenSettings={permission.openSettings}
          onRetry={session.restartCamera}
          onImport={importPhoto}
        />
      </DarkScreen>
    );
  }

  return (
    <DarkScreen
      title={t('photos.camera.title')}
      isScrollable={false}
      headerAction={
        session.hasFlash && (
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off'}
            tone={isFlashOn ? 'amber' : 'muted'}
            accessibilityLabel={t(
              isFlashOn
                ? 'photos.camera.turnFlashOff'
                : 'photos.camera.turnFlashOn',
            )}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        )
      }
      footer={
        <CameraControls
          session={session}
          isCapturing={captureAction.isRunning}
          onCapture={captureAction.run}
          onImport={importPhoto}
        />
      }
    >
      <Viewfinder>
        {permission.status === 'granted' && (
          <CameraView
            {...session.viewProps}
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
    </DarkScreen>
  );
}
