import { fireEvent, screen } from '@testing-library/react-native';
import {
  listPhotoLabels,
  renderPhotosTab,
} from '../../../test/photos/photosDriver';
import {
  pickDate,
  pickTime,
  pressButton,
  typeText,
  waitForIdle,
} from '../../../test/userActions';

async function openForm() {
  const app = await renderPhotosTab();
  await pressButton('Import from gallery');
  return app;
}

it('saves the caption and the date', async () => {
  await openForm();

  await typeText('Caption', ' Redness ');
  await pressButton('Today, 14:30');
  await pickDate('Date', '2027-01-28');
  await pressButton('Save');

  expect(listPhotoLabels()).toEqual(['Photo, 28 Jan 2027, Redness, 14:30']);
});

it('fills the caption from a suggestion', async () => {
  await openForm();

  await pressButton('Line site');

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Line site');
});

it('refuses a time more than 5 minutes ahead', async () => {
  await openForm();

  await pressButton('Today, 14:30');
  await pickTime('Time', '14:36');
  await pressButton('Save');

  expect(screen.getByText('This time is in the future')).toBeOnTheScreen();
});

it('stores one photo after a double tap on Save', async () => {
  await openForm();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Save');

  expect(listPhotoLabels()).toHaveLength(1);
});

it('reports a failed save', async () => {
  const { database } = await openForm();
  database.failStatements(/insert/);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
});

it('saves the same photo and caption after a failed save', async () => {
  const { database } = await openForm();
  await typeText('Caption', 'Redness');
  database.failStatements(/insert/);
  await pressButton('Save');
  database.setStatementListener(null);

  await pressButton('Save');

  expect(listPhotoLabels()).toEqual(['Photo, 10 Feb 2027, Redness, 14:30']);
});

it('deletes the temporary file on Back', async () => {
  const { fileSystem } = await openForm();

  await pressButton('Back');

  expect(fileSystem.listFilePaths()).toEqual([]);
});

it('deletes the temporary file when the user discards a failed save', async () => {
  const { database, fileSystem } = await openForm();
  await typeText('Caption', 'Redness');
  database.failStatements(/insert/);
  await pressButton('Save');

  await pressButton('Back');
  await pressButton('Discard');

  expect(fileSystem.listFilePaths()).toEqual([]);
});

describe('with a file that is not an image', () => {
  async function failImageLoad() {
    fireEvent(screen.getByRole('image', { name: 'Photo' }), 'error');
    await waitForIdle();
  }

  it('names the cause', async () => {
    await openForm();

    await failImageLoad();

    expect(screen.getByRole('alert')).toHaveTextContent(/is not a photo/);
  });

  it('deletes the temporary file', async () => {
    const { fileSystem } = await openForm();

    await failImageLoad();

    expect(fileSystem.listFilePaths()).toEqual([]);
  });
});
