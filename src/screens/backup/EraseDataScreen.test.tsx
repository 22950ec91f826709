import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/backup/diaryState';
import { renderApp } from '../../../test/renderApp';
import {
  pressButton,
  pressCheckbox,
  typeText,
} from '../../../test/userActions';

async function openErase() {
  const app = await renderApp({ intakeOutputs: buildEntries(12) });
  await pressButton('Settings');
  await pressButton('Erase all data');
  return app;
}

async function countEntries({ services }) {
  return (await services.backup.getDiaryContents()).entryCount;
}

it('counts what will be erased', async () => {
  await openErase();

  expect(screen.getByRole('group', { name: 'Entries' })).toHaveTextContent(
    /Entries12$/,
  );
});

it('saves a backup first without erasing', async () => {
  const app = await openErase();

  await pressButton('Save a backup first');

  expect(app.sharing.savedFiles).toHaveLength(1);
  expect(await countEntries(app)).toBe(12);
});

it('keeps the diary when the confirmation is cancelled', async () => {
  const app = await openErase();
  await pressButton('Erase all data');

  await pressButton('Cancel');

  expect(await countEntries(app)).toBe(12);
});

it('returns to Welcome after erasing', async () => {
  const app = await openErase();
  await pressButton('Erase all data');

  await pressButton('Erase everything');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await countEntries(app)).toBe(0);
});

it('opens an empty diary after erasing and setting up again', async () => {
  await openErase();
  await pressButton('Erase all data');
  await pressButton('Erase everything');

  await pressButton('Get started');
  await typeText('Name or alias', 'Camille');
  await pressButton('Continue');
  await pressCheckbox('Parenteral nutrition');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start my diary');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('says that nothing was erased after a failure', async () => {
  const app = await openErase();
  app.database.failStatements(/delete/);
  await pressButton('Erase all data');

  await pressButton('Erase everything');

  expect(
    screen.getByText('Nothing was erased. Please try again.'),
  ).toBeOnTheScreen();
});
