import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhotoOn } from '../../../test/photos/photoFixtures';
import {
  listPhotoLabels,
  renderPhotosTab,
} from '../../../test/photos/photosDriver';
import { openTab, pressButton, typeText } from '../../../test/userActions';

const PHOTOS = [
  buildPhotoOn('2027-01-20'),
  buildPhotoOn('2027-02-03', {
    takenAt: '2027-02-03T10:00:42-05:00',
    caption: 'Line site',
  }),
];

async function openLatestPhoto() {
  const app = await renderPhotosTab(PHOTOS);
  await pressButton(/3 Feb/);
  return app;
}

async function deletePhoto() {
  await pressButton('Delete');
  await pressButton('Delete photo');
}

it('shows the photo at full resolution', async () => {
  await openLatestPhoto();

  expect(screen.getByRole('image').props).toMatchObject({
    path: '/data/photos/2027-02-03.jpg',
    isFullResolution: true,
  });
});

it('steps to the earlier photo', async () => {
  await openLatestPhoto();

  await pressButton('Earlier photo');

  expect(listPhotoLabels('image')).toEqual(['Photo, 20 Jan 2027, 10:00']);
});

it('cannot step past the latest photo', async () => {
  await openLatestPhoto();

  expect(screen.getByRole('button', { name: 'Later photo' })).toBeDisabled();
});

it('says when the file cannot be read', async () => {
  await openLatestPhoto();

  fireEvent(screen.getByRole('image'), 'error');

  expect(screen.getByText('This photo cannot be shown')).toBeOnTheScreen();
});

describe('editing', () => {
  async function changeCaption(caption) {
    await pressButton('Edit');
    await typeText('Caption', caption);
    await pressButton('Save');
  }

  it('shows the new caption', async () => {
    await openLatestPhoto();

    await changeCaption('Redness fading');

    expect(screen.getByText('Redness fading')).toBeOnTheScreen();
  });

  it('keeps the timestamp when only the caption changes', async () => {
    const { services } = await openLatestPhoto();

    await changeCaption('');

    expect(await services.photos.findPhoto('2027-02-03')).toMatchObject({
      caption: null,
      takenAt: '2027-02-03T10:00:42-05:00',
    });
  });
});

describe('deleting', () => {
  it('returns to the grid without the photo', async () => {
    await openLatestPhoto();

    await deletePhoto();

    expect(listPhotoLabels()).toEqual(['Photo, 20 Jan 2027, 10:00']);
  });

  it('keeps the photo when the confirmation is cancelled', async () => {
    const { services } = await openLatestPhoto();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await services.photos.listLatestPhotos(10)).toHaveLength(2);
  });

  it('reports a failure', async () => {
    const { database } = await openLatestPhoto();
    database.failStatements(/delete/);

    await deletePhoto();

    expect(screen.getByRole('alert')).toHaveTextContent(/did not work/);
  });
});

describe('after the data directory has moved', () => {
  async function openPhotoAfterMove() {
    const app = await renderPhotosTab(PHOTOS);
    app.fileSystem.moveDataDirectory('/moved');
    await app.restartApp();
    await openTab('Photos');
    await pressButton(/3 Feb/);
    return app;
  }

  it('shows the file at its new path', async () => {
    await openPhotoAfterMove();

    expect(screen.getByRole('image')).toHaveProp(
      'path',
      '/moved/photos/2027-02-03.jpg',
    );
  });

  it('deletes the file at its new path', async () => {
    const { fileSystem } = await openPhotoAfterMove();

    await deletePhoto();

    expect(fileSystem.listFilePaths()).toEqual([
      '/moved/photos/2027-01-20.jpg',
    ]);
  });
});
