import { screen } from '@testing-library/react-native';
import { buildParameter, buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openNewEntry } from '../../../test/today/todayDriver';
import { openTab, pressButton } from '../../../test/userActions';

it('offers only the enabled categories', async () => {
  await renderApp({
    profile: buildProfile({ enabledCategories: ['PN', 'nappy'] }),
  });
  await pressButton('Add entry');

  expect(screen.getByLabelText('Nappy')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Urine')).toBeNull();
});

it.each([
  ['Parenteral', 'Given'],
  ['Drink', 'Type of drink'],
  ['Quality of life', 'Fatigue'],
  ['Measurement', 'Weight'],
  ['Photo', 'Take photo'],
])('opens the screen of %s', async (choice, expectedLabel) => {
  await renderApp({ parameters: [buildParameter()] });
  await openNewEntry(choice);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('adds to the day that Today shows', async () => {
  await renderApp();
  await pressButton('Previous day');
  await openNewEntry('Urine');

  expect(screen.getByText('Yesterday, 14:30')).toBeOnTheScreen();
});

it('adds to the current day from a tab that shows no date', async () => {
  await renderApp();
  await pressButton('Previous day');
  await openTab('Photos');
  await openNewEntry('Urine');

  expect(screen.getByText('Today, 14:30')).toBeOnTheScreen();
});
