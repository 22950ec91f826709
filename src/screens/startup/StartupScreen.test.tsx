import { screen } from '@testing-library/react-native';
import { seedRecords } from '../../../test/createTestServices';
import { createFakeDependencies } from '../../../test/fakes/createFakeDependencies';
import { launchApp, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function launchWithFailingDatabase(message = 'database or disk is full') {
  const fakes = createFakeDependencies();
  await seedRecords(fakes.dependencies);
  fakes.database.setStatementListener(() => Promise.reject(new Error(message)));
  await launchApp(fakes.dependencies);
  return fakes;
}

it('hides the splash screen', async () => {
  const { system } = await renderApp();

  expect(system.isSplashScreenHidden).toBe(true);
});

it('replaces the splash screen with an error when the database fails', async () => {
  const { system } = await launchWithFailingDatabase();

  expect(system.isSplashScreenHidden).toBe(true);
  expect(screen.getByText('Steadyline could not start')).toBeOnTheScreen();
});

it('opens the existing diary on Retry', async () => {
  const { database } = await launchWithFailingDatabase();
  database.setStatementListener(null);
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
});

describe('quarantine', () => {
  const launchWithCorruptDatabase = () =>
    launchWithFailingDatabase('file is not a database');

  it('is not offered when storage is full', async () => {
    await launchWithFailingDatabase('database or disk is full');

    expect(screen.queryByText('Set this diary aside')).toBeNull();
  });

  it('restarts the app once confirmed', async () => {
    const { system } = await launchWithCorruptDatabase();
    await pressButton('Set this diary aside');

    await pressButton('Set aside');

    expect(system.reloadCount).toBe(1);
  });

  it('moves nothing when cancelled', async () => {
    const { fileSystem } = await launchWithCorruptDatabase();
    await fileSystem.writeText('/data/steadyline.sqlite', 'damaged pages');
    await pressButton('Set this diary aside');

    await pressButton('Cancel');

    expect(fileSystem.listFilePaths()).toEqual(['/data/steadyline.sqlite']);
  });

  it('reports a failed move', async () => {
    const { fileSystem } = await launchWithCorruptDatabase();
    jest.spyOn(fileSystem, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Set this diary aside');

    await pressButton('Set aside');

    expect(screen.getByText('The diary was not set aside')).toBeOnTheScreen();
  });
});
