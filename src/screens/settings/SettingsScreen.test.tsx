import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import {
  pressButton,
  pressRadio,
  pressSwitch,
} from '../../../test/userActions';

async function openSettingsRow(title) {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton(title);
  return app;
}

it('switches to French at once', async () => {
  await openSettingsRow('Language');
  await pressRadio('Français');

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it('keeps the language after a restart', async () => {
  const app = await openSettingsRow('Language');
  await pressRadio('Français');
  await app.restartApp();

  expect(screen.getByRole('button', { name: 'Réglages' })).toBeOnTheScreen();
});

it('switches to the dark theme at once', async () => {
  await openSettingsRow('Appearance');
  await pressRadio('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#f1f5f9',
  });
});

it('stores each toggled category', async () => {
  const { services } = await openSettingsRow('What I track');
  await pressSwitch('Quality of life');
  await pressSwitch('IV fluids');

  const profile = await services.profile.findProfile();
  expect(profile.enabledCategories).toEqual([
    'PN',
    'IV',
    'drink',
    'urine',
    'stool',
  ]);
});

describe('when hiding a category fails', () => {
  beforeEach(async () => {
    const { database } = await openSettingsRow('What I track');
    database.failStatements(/^update/i);
    await pressSwitch('Urine');
  });

  it('leaves its switch on', () => {
    expect(screen.getByRole('switch', { name: 'Urine' })).toBeChecked();
  });

  it('shows an error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'That did not work. Please try again.',
    );
  });
});
