import { screen } from '@testing-library/react-native';
import { buildPhoto } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const preferences = { lastBackupAt: '2027-01-29T09:00:00+01:00' };

async function openBackup(options) {
  const app = await renderApp({ preferences, ...options });
  await pressButton('Settings');
  await pressButton('Backup');
  return app;
}

async function startEndlessBackup() {
  const app = await openBackup();
  jest
    .spyOn(app.archiver, 'createArchive')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Save a backup');
}

it.each([
  ['Last saved 12 days ago', preferences],
  ['No backup yet', {}],
])('shows "%s" in Settings', async (expectedText, preferences) => {
  await renderApp({ preferences });

  await pressButton('Settings');

  expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
});

it('confirms a saved backup and shows its time', async () => {
  await openBackup();

  await pressButton('Save a backup');

  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  expect(
    screen.getByText('Saved on 10 February 2027 at 14:30'),
  ).toBeOnTheScreen();
});

it('shows no success and keeps the date when the save dialog is cancelled', async () => {
  const app = await openBackup();
  app.sharing.saveResult = 'cancelled';

  await pressButton('Save a backup');

  expect(screen.queryByText('Backup saved')).toBeNull();
  expect(
    screen.getByText('Saved on 29 January 2027 at 09:00'),
  ).toBeOnTheScreen();
});

it('says that no backup was saved after a failure', async () => {
  const app = await openBackup();
  jest
    .spyOn(app.archiver, 'createArchive')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save a backup');

  expect(
    screen.getByRole('alert', { name: 'No backup was saved' }),
  ).toBeOnTheScreen();
});

it('warns when a photo file could not be included', async () => {
  await openBackup({ photos: [buildPhoto()] });

  await pressButton('Save a backup');

  expect(screen.getByText('Saved without 1 photo')).toBeOnTheScreen();
});

it('shows progress while the backup is written', async () => {
  await startEndlessBackup();

  expect(
    screen.getByRole('progressbar', { name: 'Preparing your backup' }),
  ).toHaveAccessibilityValue({ now: 70 });
});

it('stays open while the backup is written', async () => {
  await startEndlessBackup();

  await pressButton('Back');

  expect(
    screen.getByRole('progressbar', { name: 'Preparing your backup' }),
  ).toBeOnTheScreen();
});
