import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import {
  pickDate,
  pressButton,
  pressCheckbox,
  pressSwitch,
  typeText,
} from '../../../test/userActions';

async function openNameStep() {
  const app = await renderApp({ profile: null });
  await pressButton('Get started');
  return app;
}

async function openNutritionStep() {
  const app = await openNameStep();
  await typeText('Name or alias', 'Camille');
  await pressButton('Continue');
  return app;
}

async function openDetailsStep() {
  const app = await openNutritionStep();
  await pressCheckbox('Parenteral nutrition');
  await pressButton('Continue');
  return app;
}

async function finishFromDetailsStep() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start my diary');
}

it('opens Today with only a name and a nutrition type', async () => {
  await openDetailsStep();
  await finishFromDetailsStep();

  expect(screen.getByRole('heading', { name: 'Camille' })).toBeOnTheScreen();
});

it('opens on Today after a restart', async () => {
  const app = await openDetailsStep();
  await finishFromDetailsStep();
  await app.restartApp();

  expect(screen.getByRole('heading', { name: 'Camille' })).toBeOnTheScreen();
});

it('requires a name that is not blank', async () => {
  await openNameStep();
  await typeText('Name or alias', '  ');
  await pressButton('Continue');

  expect(
    screen.getByRole('alert', { name: 'Please fill this in' }),
  ).toBeOnTheScreen();
});

it('shows no error on a step that has just opened', async () => {
  await openNutritionStep();

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('requires a nutrition type', async () => {
  await openNutritionStep();
  await pressButton('Continue');

  expect(
    screen.getByText('Choose at least one type of nutrition'),
  ).toBeOnTheScreen();
});

it('stays on the details step while the weight is invalid', async () => {
  await openDetailsStep();
  await typeText('Weight', '480');
  await pressButton('Continue');

  expect(
    screen.getByText('Enter a weight from 0.2 to 400 kg'),
  ).toBeOnTheScreen();
});

it('stores every optional detail', async () => {
  const { services } = await openDetailsStep();
  await pickDate('Date of birth', '2026-06-01');
  await typeText('Weight', '6,45');
  await typeText('Height', '64.5');
  await typeText('Diagnosis', 'Short bowel syndrome');
  await typeText('Referring doctor', 'Dr Martin');
  await typeText('Doctor’s notes', 'Review in March');
  await finishFromDetailsStep();

  expect(await services.profile.findProfile()).toMatchObject({
    birthDate: '2026-06-01',
    weightKg: 6.45,
    heightCm: 64.5,
    diagnosis: 'Short bowel syndrome',
    doctorName: 'Dr Martin',
    doctorNotes: 'Review in March',
  });
});

it('leaves IV fluids, vomit and nappies off by default', async () => {
  const { services } = await openDetailsStep();
  await finishFromDetailsStep();

  const profile = await services.profile.findProfile();
  expect(profile.enabledCategories).toEqual([
    'PN',
    'drink',
    'urine',
    'stool',
    'qol',
  ]);
});

it('stores the chosen categories', async () => {
  const { services } = await openDetailsStep();
  await pressButton('Continue');
  await pressSwitch('Urine');
  await pressSwitch('Nappies');
  await pressButton('Continue');
  await pressButton('Start my diary');

  const profile = await services.profile.findProfile();
  expect(profile.enabledCategories).toEqual([
    'PN',
    'drink',
    'stool',
    'nappy',
    'qol',
  ]);
});

it('creates the chosen parameters', async () => {
  const { database } = await openDetailsStep();
  await pressButton('Continue');
  await pressButton('Continue');
  await pressCheckbox('Temperature');
  await pressButton('Start my diary');

  expect(
    await database.executeSql('select name, unit from parameters'),
  ).toEqual([['Temperature', '°C']]);
});

it('returns to the previous step with its answer', async () => {
  await openNutritionStep();
  await pressButton('Back');

  expect(screen.getByLabelText('Name or alias')).toHaveDisplayValue('Camille');
});

it('moves forward again past a step that precedes an invalid one', async () => {
  await openDetailsStep();
  await typeText('Weight', 'abc');
  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('abc');
});

it('asks before leaving with answers', async () => {
  await openNutritionStep();
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
