import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { visionCamera } from './visionCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const { CameraView } = visionCamera;
const capturePhotoToFile = jest.fn();
const props = {
  ref: createRef(),
  isActive: true,
  onStarted: jest.fn(),
  onUnavailable: jest.fn(),
  onError: jest.fn(),
};

function renderCamera(position = 'back') {
  return renderAsync(<CameraView {...props} position={position} />);
}

beforeEach(() => {
  jest.clearAllMocks();
  getDefaultCameraDevice.mockImplementation(async position => ({
    hasFlash: position === 'back',
  }));
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/capture.jpg' });
});

it.each(['not-determined', 'denied'])(
  'requests a %s permission',
  async status => {
    VisionCamera.cameraPermissionStatus = status;
    VisionCamera.requestCameraPermission.mockResolvedValue(true);

    expect(await visionCamera.requestPermission()).toBe(true);
  },
);

it('does not request an authorized permission', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';

  expect(await visionCamera.requestPermission()).toBe(true);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it('requests JPEG output', async () => {
  await renderCamera();

  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

it('does not mirror the front camera', async () => {
  await renderCamera('front');

  expect(screen.root).toHaveProp('mirrorMode', 'off');
});

it('returns the path of a captured photo', async () => {
  await renderCamera();

  const path = await props.ref.current.capturePhoto({ isFlashOn: false });

  expect(path).toBe('/tmp/capture.jpg');
});

it('fires the flash on request', async () => {
  await renderCamera();

  await props.ref.current.capturePhoto({ isFlashOn: true });

  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {});
});

it('leaves the flash off for a device without one', async () => {
  await renderCamera('front');

  await props.ref.current.capturePhoto({ isFlashOn: true });

  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'off' }, {});
});

it('reports the start once the session runs', async () => {
  await renderCamera();

  fireEvent(screen.root, 'configured');
  fireEvent(screen.root, 'started');

  expect(props.onStarted.mock.calls).toEqual([[{ hasFlash: true }]]);
});

it('reports the start again after a change of position', async () => {
  await renderCamera();
  fireEvent(screen.root, 'started');

  await screen.rerenderAsync(<CameraView {...props} position="front" />);
  fireEvent(screen.root, 'configured');

  expect(props.onStarted).toHaveBeenLastCalledWith({ hasFlash: false });
});

it('reports a missing camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  await renderCamera();

  expect(props.onUnavailable).toHaveBeenCalledTimes(1);
});

it('does not report a missing camera during the lookup', async () => {
  getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

  await renderCamera();

  expect(props.onUnavailable).not.toHaveBeenCalled();
});

it('reports a failed lookup', async () => {
  getDefaultCameraDevice.mockRejectedValue(new Error('camera disabled'));

  await renderCamera();

  expect(props.onError).toHaveBeenCalledTimes(1);
});
