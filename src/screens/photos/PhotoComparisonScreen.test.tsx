import { screen } from '@testing-library/react-native';
import { buildPhotoOn } from '../../../test/photos/photoFixtures';
import {
  listPhotoLabels,
  renderPhotosTab,
} from '../../../test/photos/photosDriver';
import { pressButton, pressCheckbox } from '../../../test/userActions';

const PHOTOS = [
  buildPhotoOn('2027-01-20'),
  buildPhotoOn('2027-02-03'),
  buildPhotoOn('2027-02-08'),
];

async function selectPhotos(...names) {
  await renderPhotosTab(PHOTOS);
  await pressButton('Compare');
  for (const name of names) {
    await pressCheckbox(name);
  }
}

it('shows the earlier photo first', async () => {
  await selectPhotos(/3 Feb/, /20 Jan/);

  await pressButton('Compare');

  expect(listPhotoLabels('image')).toEqual([
    'Photo, 20 Jan 2027, 10:00',
    'Photo, 3 Feb 2027, 10:00',
  ]);
});

it('counts the days between the photos', async () => {
  await selectPhotos(/3 Feb/, /20 Jan/);

  await pressButton('Compare');

  expect(screen.getByText('14 days apart')).toBeOnTheScreen();
});

it('replaces the second photo with a third', async () => {
  await selectPhotos(/20 Jan/, /3 Feb/, /8 Feb/);

  await pressButton('Compare');

  expect(listPhotoLabels('image')).toEqual([
    'Photo, 20 Jan 2027, 10:00',
    'Photo, 8 Feb 2027, 10:00',
  ]);
});

it('cannot compare after one of two photos is deselected', async () => {
  await selectPhotos(/20 Jan/, /3 Feb/, /20 Jan/);

  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

it('preselects the photo that the viewer shows', async () => {
  await renderPhotosTab(PHOTOS);
  await pressButton(/3 Feb/);

  await pressButton('Compare');

  expect(screen.getByRole('checkbox', { name: /3 Feb/ })).toBeChecked();
});
