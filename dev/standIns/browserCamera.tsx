import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { Camera, CameraViewProps } from '../../src/types/photos.type';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { drawSamplePhoto, SAMPLE_PHOTO_SIZE } from '../drawSamplePhoto';
import { writeTemporaryFile } from './browserFileSystem';
import { encodeJpeg } from './browserImages';
import type { MediaAccess } from './browserSystem';

const CAPTURE_QUALITY = 0.92;

type CameraPosition = CameraViewProps['position'];

/** Returns null when the browser has no usable webcam. */
function openWebcam(position: CameraPosition): Promise<MediaStream | null> {
  const facingMode = position === 'front' ? 'user' : 'environment';
  return navigator.mediaDevices
    .getUserMedia({ video: { facingMode } })
    .catch(() => null);
}

function generateFrame(position: CameraPosition): HTMLCanvasElement {
  return drawSamplePhoto(position === 'front' ? 1 : 0);
}

function captureFrame(
  video: HTMLVideoElement | null,
  position: CameraPosition,
): Promise<Blob> {
  if (!video?.srcObject) {
    return encodeJpeg(
      generateFrame(position),
      SAMPLE_PHOTO_SIZE,
      CAPTURE_QUALITY,
    );
  }
  const size = { width: video.videoWidth, height: video.videoHeight };
  return encodeJpeg(video, size, CAPTURE_QUALITY);
}

function MissingCameraView({ onUnavailable }: CameraViewProps): null {
  useEffect(() => {
    onUnavailable();
  }, [onUnavailable]);
  return null;
}

export function createBrowserCamera(
  fileSystem: MemoryFileSystem,
  mediaAccess: MediaAccess,
): Camera {
  function WebcamView({
    ref,
    position,
    isActive,
    style,
    onStarted,
    onError,
  }: CameraViewProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);

    const reportStarted = useEffectEvent(() =>
      onStarted({ hasFlash: position === 'back' }),
    );

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const jpeg = await captureFrame(videoRef.current, position);
        return writeTemporaryFile(fileSystem, 'captured.jpg', jpeg);
      },
    }));

    useEffect(() => {
      const video = videoRef.current;
      if (!isActive || !video) {
        return;
      }
      const streamPromise = openWebcam(position);
      void streamPromise.then(stream => {
        video.srcObject = stream;
        if (stream) {
          video.onplaying = () => reportStarted();
        } else {
          video.poster = generateFrame(position).toDataURL('image/jpeg');
          reportStarted();
        }
      });
      return () => {
        void streamPromise.then(stream =>
          stream?.getTracks().forEach(track => track.stop()),
        );
      };
    }, [isActive, position]);

    return (
      <View style={style}>
        <video
          ref={videoRef}
          className="camera-video"
          aria-hidden
          autoPlay
          muted
          playsInline
          onError={onError}
        />
      </View>
    );
  }

  return {
    requestPermission: async () => mediaAccess.camera !== 'denied',
    CameraView: mediaAccess.camera === 'none' ? MissingCameraView : WebcamView,
  };
}
