import { screen } from '@testing-library/react-native';
import {
  listPhotoLabels,
  renderPhotosTab,
} from '../../../test/photos/photosDriver';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTimers,
  foregroundApp,
  pressButton,
  setAppState,
} from '../../../test/userActions';

async function openCamera(cameraState = {}) {
  const app = await renderPhotosTab();
  Object.assign(app.camera, cameraState);
  await pressButton('Open the camera');
  return app;
}

it('adds a photo from the "+" chooser to the grid', async () => {
  await renderApp();

  await pressButton('Add entry');
  await pressButton('Photo');
  await pressButton('Take photo');
  await pressButton('Save');

  expect(listPhotoLabels()).toEqual(['Photo, 10 Feb 2027, 14:30']);
});

it('captures with the flash once it is turned on', async () => {
  const { camera } = await openCamera();

  await pressButton('Turn the flash on');
  await pressButton('Take photo');

  expect(camera.captures).toEqual([{ position: 'back', isFlashOn: true }]);
});

it('captures with the front camera after a switch', async () => {
  const { camera } = await openCamera();

  await pressButton('Use the front camera');
  await pressButton('Take photo');

  expect(camera.captures).toEqual([{ position: 'front', isFlashOn: false }]);
});

it('hides the flash control on a camera without a flash', async () => {
  await openCamera({ hasFlash: false });

  expect(screen.queryByRole('button', { name: /flash/ })).toBeNull();
});

it('stops the camera in the background', async () => {
  await openCamera();

  await setAppState('background');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('reports a failed capture', async () => {
  await openCamera({ isCaptureFailing: true });

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Could not take the photo/,
  );
});

it('keeps only the latest capture after a retake', async () => {
  const { fileSystem } = await openCamera();
  await pressButton('Take photo');

  await pressButton('Retake');
  await pressButton('Take photo');

  expect(fileSystem.listFilePaths()).toEqual(['/temporary/captured-2.jpg']);
});

it('deletes a capture that completes after the screen has closed', async () => {
  const { fileSystem } = await openCamera();
  jest
    .spyOn(fileSystem, 'createDirectory')
    .mockReturnValue(new Promise(resolve => setTimeout(resolve, 5000)));
  const deleteSpy = jest.spyOn(fileSystem, 'deletePath');

  await pressButton('Take photo');
  await pressButton('Back');
  await advanceTimers(5000);

  expect(deleteSpy.mock.calls).toEqual([['/temporary/captured-1.jpg']]);
});

it('says when the device has no camera', async () => {
  await openCamera({ startResult: 'unavailable' });

  expect(screen.getByText('No camera found')).toBeOnTheScreen();
});

it('starts on Retry after a camera error', async () => {
  const { camera } = await openCamera({ startResult: 'error' });
  camera.startResult = 'started';

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

describe('with the permission denied', () => {
  it('explains the denial', async () => {
    await openCamera({ isPermissionGranted: false });

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('still imports from the gallery', async () => {
    await openCamera({ isPermissionGranted: false });

    await pressButton('Import from gallery');
    await pressButton('Save');

    expect(listPhotoLabels()).toEqual(['Photo, 10 Feb 2027, 14:30']);
  });

  it('starts once the permission is granted in the system settings', async () => {
    const { camera } = await openCamera({ isPermissionGranted: false });

    await pressButton('Open settings');
    camera.isPermissionGranted = true;
    await foregroundApp();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('does not ask again when the permission dialog closes', async () => {
    const { camera } = await openCamera({ isPermissionGranted: false });
    const requestSpy = jest.spyOn(camera, 'requestPermission');

    await foregroundApp();

    expect(requestSpy).not.toHaveBeenCalled();
  });
});
