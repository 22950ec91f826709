import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhotoOn } from '../../../test/photos/photoFixtures';
import {
  listPhotoLabels,
  renderPhotosTab,
} from '../../../test/photos/photosDriver';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, waitForIdle } from '../../../test/userActions';
import { createRangeEndingOn, listDates } from '../../domain/time/localDate';

/** Returns a spy on the reads of a grid of `photoCount` photos. */
async function renderLongGrid(photoCount) {
  const dates = listDates(createRangeEndingOn('2027-02-10', photoCount));
  const app = await renderApp({
    photos: dates.map(date => buildPhotoOn(date)),
  });
  const listSpy = jest.spyOn(app.services.photos, 'listLatestPhotos');
  await openTab('Photos');
  return listSpy;
}

async function scrollToEnd() {
  fireEvent(screen.getByText('February 2027'), 'endReached');
  await waitForIdle();
}

describe('grid', () => {
  it('shows the empty state without photos', async () => {
    await renderPhotosTab();

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it('lists the newest photo first', async () => {
    await renderPhotosTab([
      buildPhotoOn('2027-01-20', { caption: 'Stoma' }),
      buildPhotoOn('2027-02-03'),
    ]);

    expect(listPhotoLabels()).toEqual([
      'Photo, 3 Feb 2027, 10:00',
      'Photo, 20 Jan 2027, Stoma, 10:00',
    ]);
  });

  it('has one heading for each month', async () => {
    await renderPhotosTab([
      buildPhotoOn('2026-02-20'),
      buildPhotoOn('2027-02-01'),
      buildPhotoOn('2027-02-03'),
    ]);

    const headings = screen.getAllByRole('heading', { name: /February/ });
    expect(headings.map(({ props }) => props.children)).toEqual([
      'February 2027',
      'February 2026',
    ]);
  });

  it('opens 1,000 photos by reading 30', async () => {
    const listSpy = await renderLongGrid(1000);

    expect(listSpy.mock.calls).toEqual([[30]]);
  });

  it('reads one more page at the end of the list', async () => {
    const listSpy = await renderLongGrid(100);

    await scrollToEnd();

    expect(listSpy.mock.calls).toEqual([[30], [60]]);
  });

  it('reads nothing after the last page', async () => {
    const listSpy = await renderLongGrid(29);

    await scrollToEnd();

    expect(listSpy.mock.calls).toEqual([[30]]);
  });

  it('loads on Retry after a failed read', async () => {
    const { database } = await renderApp({
      photos: [buildPhotoOn('2027-02-03')],
    });
    database.failStatements(/from "photos"/);
    await openTab('Photos');
    database.setStatementListener(null);

    await pressButton('Retry');

    expect(listPhotoLabels()).toEqual(['Photo, 3 Feb 2027, 10:00']);
  });
});

describe('gallery import', () => {
  it('adds the picked photo to the grid', async () => {
    await renderPhotosTab();

    await pressButton('Import from gallery');
    await pressButton('Save');

    expect(listPhotoLabels()).toEqual(['Photo, 10 Feb 2027, 14:30']);
  });

  it('stays on the tab when the picker is cancelled', async () => {
    const { galleryPicker } = await renderPhotosTab();
    galleryPicker.resultStatus = 'cancelled';

    await pressButton('Import from gallery');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it('explains a denied gallery', async () => {
    const { galleryPicker } = await renderPhotosTab();
    galleryPicker.resultStatus = 'denied';

    await pressButton('Import from gallery');

    expect(screen.getByText('Gallery access is off')).toBeOnTheScreen();
  });

  it('opens the system settings from that explanation', async () => {
    const { galleryPicker, system } = await renderPhotosTab();
    galleryPicker.resultStatus = 'denied';
    await pressButton('Import from gallery');

    await pressButton('Open settings');

    expect(system.settingsOpenCount).toBe(1);
  });

  it('reports a picker failure', async () => {
    const { galleryPicker } = await renderPhotosTab();
    jest
      .spyOn(galleryPicker, 'pickImage')
      .mockRejectedValue(new Error('No uri'));

    await pressButton('Import from gallery');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not import/);
  });
});
