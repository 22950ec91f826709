import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactElement,
} from 'react';
import type { FileSystem } from '../../src/types/files.type';
import type { Camera, CameraViewProps } from '../../src/types/photos.type';
import { writeFakeImage } from './fakeImage';
import { TEMPORARY_DIRECTORY } from './memoryFileSystem';

export type FakeCamera = Camera & {
  isPermissionGranted: boolean;
  /** Selects the callback that `CameraView` calls when it becomes active. */
  startResult: 'started' | 'unavailable' | 'error';
  hasFlash: boolean;
  isCaptureFailing: boolean;
  captures: { position: CameraViewProps['position']; isFlashOn: boolean }[];
};

export function createFakeCamera(fileSystem: FileSystem): FakeCamera {
  function CameraView(props: CameraViewProps): ReactElement {
    const { ref, position, isActive } = props;

    useImperativeHandle(ref, () => ({
      async capturePhoto({ isFlashOn }) {
        if (fake.isCaptureFailing) {
          throw new Error('Simulated capture failure');
        }
        fake.captures.push({ position, isFlashOn });
        const path = `${TEMPORARY_DIRECTORY}/captured-${fake.captures.length}.jpg`;
        await writeFakeImage(fileSystem, path);
        return path;
      },
    }));

    const reportStartResult = useEffectEvent(() => {
      if (fake.startResult === 'started') {
        props.onStarted({ hasFlash: fake.hasFlash });
      } else if (fake.startResult === 'unavailable') {
        props.onUnavailable();
      } else {
        props.onError();
      }
    });

    useEffect(() => {
      if (isActive) {
        reportStartResult();
      }
    }, [isActive, position]);

    return createElement('View', { testID: `${position}-camera` });
  }

  const fake: FakeCamera = {
    isPermissionGranted: true,
    startResult: 'started',
    hasFlash: true,
    isCaptureFailing: false,
    captures: [],
    requestPermission: async () => fake.isPermissionGranted,
    CameraView,
  };
  return fake;
}
