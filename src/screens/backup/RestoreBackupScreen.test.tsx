import { screen } from '@testing-library/react-native';
import {
  buildBackupJson,
  buildBackupZip,
} from '../../../test/backup/backupFiles';
import { buildEntries, buildPhotos } from '../../../test/backup/diaryState';
import { buildIntakeOutput, buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const BACKUP = buildBackupZip({
  intakeOutputs: buildEntries(3),
  photos: buildPhotos(['stoma']),
});

async function openRestoreFromSettings() {
  const app = await renderApp({
    profile: buildProfile({ alias: 'Camille' }),
    intakeOutputs: buildEntries(2),
  });
  await pressButton('Settings');
  await pressButton('Backup');
  await pressButton('Restore a backup');
  return app;
}

async function chooseFile(app, contents) {
  app.documentPicker.selectedFile = {
    fileName: 'backup',
    bytes: Buffer.from(contents),
  };
  await pressButton(/^Choose a(nother)? file$/);
}

function expectRestoredToday() {
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(screen.getByText('Sam')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
}

it('restores from Welcome and opens Today', async () => {
  const app = await renderApp({ profile: null });
  await pressButton('Restore a backup');
  await chooseFile(app, BACKUP);

  await pressButton('Restore');

  expectRestoredToday();
});

it('restores from Settings and opens Today', async () => {
  await chooseFile(await openRestoreFromSettings(), BACKUP);

  await pressButton('Restore');

  expectRestoredToday();
});

it('shows what the backup holds and what it would replace', async () => {
  await chooseFile(await openRestoreFromSettings(), BACKUP);

  expect(
    screen.getByText('This replaces Camille’s diary on this phone'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Entries' })).toHaveTextContent(
    /2 on this phone now3$/,
  );
});

it('warns about entries that are newer than the backup', async () => {
  const intakeOutputs = [
    buildIntakeOutput({ at: '2027-02-01T09:00:00+01:00' }),
  ];

  await chooseFile(
    await openRestoreFromSettings(),
    buildBackupJson({ intakeOutputs }),
  );

  expect(
    screen.getByText(/has entries up to 10 February 2027/),
  ).toBeOnTheScreen();
});

it('counts the missing photos', async () => {
  await chooseFile(
    await openRestoreFromSettings(),
    buildBackupJson({ photos: buildPhotos(['stoma']) }),
  );

  expect(
    screen.getByText('1 photo is missing from this file'),
  ).toBeOnTheScreen();
});

it('explains why a file is refused', async () => {
  await chooseFile(
    await openRestoreFromSettings(),
    buildBackupJson({ version: '2.0.0' }),
  );

  expect(
    screen.getByText(/Its version, 2\.0\.0, is unknown/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

it('says what to do about an invalid record', async () => {
  await chooseFile(
    await openRestoreFromSettings(),
    buildBackupJson({ photos: [null] }),
  );

  expect(
    screen.getByText(/record 1: .* choose another backup\.$/),
  ).toBeOnTheScreen();
});

it('says when the app lock of the backup could not be turned on', async () => {
  const app = await openRestoreFromSettings();
  app.deviceAuthentication.hasPasscode = false;
  await chooseFile(app, buildBackupJson({ isAppLockEnabled: true }));

  await pressButton('Restore');

  expect(screen.getByText(/but the app lock is off/)).toBeOnTheScreen();
});

it('opens Today, not the lock screen, after turning the app lock on', async () => {
  const app = await renderApp({ profile: null });
  await pressButton('Restore a backup');
  await chooseFile(app, buildBackupJson({ isAppLockEnabled: true }));

  await pressButton('Restore');

  expectRestoredToday();
});

it('restores the first file when choosing another is cancelled', async () => {
  const app = await openRestoreFromSettings();
  await chooseFile(app, BACKUP);
  app.documentPicker.selectedFile = null;
  await pressButton('Choose another file');

  await pressButton('Restore');

  expectRestoredToday();
});

it('deletes the staged files when the user leaves', async () => {
  const app = await openRestoreFromSettings();
  await chooseFile(app, BACKUP);
  await chooseFile(app, BACKUP);

  await pressButton('Back');

  expect(app.fileSystem.listFilePaths()).toEqual([]);
});

it('keeps no copy of the file when the current diary cannot be read', async () => {
  const app = await openRestoreFromSettings();
  app.database.failStatements(/./);

  await chooseFile(app, BACKUP);

  expect(app.fileSystem.listFilePaths()).toEqual([]);
});

it('says that nothing changed after a failed restore', async () => {
  const app = await openRestoreFromSettings();
  await chooseFile(app, BACKUP);
  app.database.failStatements(/insert/);

  await pressButton('Restore');

  expect(screen.getByText('The backup was not restored')).toBeOnTheScreen();
  expect(
    screen.getByText('Nothing on this phone has changed.'),
  ).toBeOnTheScreen();
});

it('offers to quarantine a corrupt database', async () => {
  const app = await openRestoreFromSettings();
  app.database.setStatementListener(() => {
    throw new Error('database disk image is malformed');
  });

  await chooseFile(app, BACKUP);

  expect(
    screen.getByRole('button', { name: 'Set this diary aside' }),
  ).toBeOnTheScreen();
});
