import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders';
import {
  fahrenheitTemperature,
  temperature,
} from '../../../test/parameters/parameterFixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/userActions';

const PARAMETERS_BY_UNIT = { '°C': temperature, '°F': fahrenheitTemperature };

async function typeTemperature(text, unit, profileFields) {
  const app = await renderApp({
    parameters: [PARAMETERS_BY_UNIT[unit]],
    profile: buildProfile(profileFields),
  });
  await pressButton('Add a value: Temperature');
  await typeText('Value', text);
  return app;
}

async function saveTemperature(text, unit, profileFields) {
  const app = await typeTemperature(text, unit, profileFields);
  await pressButton('Save');
  return app;
}

const queryFeverMessage = () =>
  screen.queryByText(/fever with a central line needs an urgent call/);

it.each([
  ['38.0', '°C'],
  ['100.4', '°F'],
])('shows the message at %s %s', async (text, unit) => {
  await saveTemperature(text, unit);

  expect(queryFeverMessage()).toBeOnTheScreen();
});

it.each([
  ['37.9', '°C'],
  ['100.3', '°F'],
])('saves %s %s without the message', async (text, unit) => {
  await saveTemperature(text, unit);

  expect(
    screen.getByText(`Temperature ${text} ${unit} added`),
  ).toBeOnTheScreen();
  expect(queryFeverMessage()).toBeNull();
});

it('shows no message without parenteral nutrition', async () => {
  await saveTemperature('39', '°C', { usesPN: false, usesEN: true });

  expect(screen.getByText('Temperature 39 °C added')).toBeOnTheScreen();
  expect(queryFeverMessage()).toBeNull();
});

it('shows the message when the parenteral card is hidden', async () => {
  await saveTemperature('39', '°C', { enabledCategories: ['drink'] });

  expect(queryFeverMessage()).toBeOnTheScreen();
});

it('shows the message when the value could not be saved', async () => {
  const app = await typeTemperature('39', '°C');
  app.database.failStatements(/insert/);

  await pressButton('Save');

  expect(queryFeverMessage()).toBeOnTheScreen();
});

it('undoes a mistyped fever', async () => {
  const { services } = await saveTemperature('38.6', '°C');

  await pressButton('Undo');

  expect(await services.parameters.listRecentValues('temperature', 1)).toEqual(
    [],
  );
});

it('calls the team', async () => {
  const app = await saveTemperature('39', '°C', { teamPhone: '02079460123' });

  await pressButton(/^Call/);

  expect(app.system.dialedNumbers).toEqual(['02079460123']);
});

it('opens the emergency card', async () => {
  await saveTemperature('39', '°C');

  await pressButton('Emergency card');

  expect(
    screen.getByRole('heading', { name: 'Emergency card' }),
  ).toBeOnTheScreen();
});

it.each([
  ['38.6', '°F', /This looks like °C/],
  ['101', '°C', /This looks like °F/],
])('refuses %s for a temperature in %s', async (text, unit, expectedError) => {
  await saveTemperature(text, unit);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('shows the message after converting a fever typed in the other unit', async () => {
  await saveTemperature('38', '°F');

  await pressButton('Convert to 100.4 °F');
  await pressButton('Save');

  expect(queryFeverMessage()).toBeOnTheScreen();
});
