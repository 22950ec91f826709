import { screen } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp';
import {
  advanceTimers,
  foregroundApp,
  pressButton,
  typeText,
} from '../test/userActions';

async function changeProfileForm() {
  await pressButton('Settings');
  await pressButton('Edit profile');
  await typeText('Name or alias', 'Alex');
}

it('recovers from a render error on Retry', async () => {
  function PickerView() {
    throw new Error('Simulated render error');
  }
  await renderApp({
    dependencies: { dateTimePicker: { presentation: 'dialog', PickerView } },
  });
  await changeProfileForm();
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => {});
  await pressButton(/^Date of birth/);
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
});

it('returns to Welcome from any screen once the profile is gone', async () => {
  const { database } = await renderApp();
  await pressButton('Settings');
  await database.executeSql('delete from profiles');
  await foregroundApp();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

describe('clock', () => {
  it('follows the minute', async () => {
    const { clock } = await renderApp({ now: '2027-02-10T17:59:00+01:00' });
    clock.advanceMinutes(1);
    await advanceTimers(60_000);

    expect(screen.getByText('Good evening,')).toBeOnTheScreen();
  });

  it('catches up on foregrounding', async () => {
    const { clock } = await renderApp();
    clock.setTime('2027-02-11T08:00:00+01:00');
    await foregroundApp();

    expect(screen.getByText('Good morning,')).toBeOnTheScreen();
  });
});

it('adopts a system language that changed in the background', async () => {
  const { localeSettings } = await renderApp();
  localeSettings.languageTags = ['fr-FR'];
  await foregroundApp();

  expect(screen.getByText('Bonjour,')).toBeOnTheScreen();
});

describe('time zone', () => {
  it('does not reload while the zone is unchanged', async () => {
    const { system } = await renderApp();
    await foregroundApp();

    expect(system.reloadCount).toBe(0);
  });

  it('reloads after the zone changes', async () => {
    const { system, localeSettings } = await renderApp();
    localeSettings.timeZone = 'America/New_York';
    await foregroundApp();

    expect(system.reloadCount).toBe(1);
  });

  it('reloads when the zone changed before the app was mounted', async () => {
    const { system } = await renderApp({
      dependencies: { launchTimeZone: 'America/New_York' },
    });

    expect(system.reloadCount).toBe(1);
  });

  it('postpones the reload until a changed form is saved', async () => {
    const { system, localeSettings } = await renderApp();
    await changeProfileForm();
    localeSettings.timeZone = 'America/New_York';
    await foregroundApp();
    expect(system.reloadCount).toBe(0);

    await pressButton('Save');
    expect(system.reloadCount).toBe(1);
  });
});
