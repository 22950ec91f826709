import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTimers,
  pressButton,
  pressCheckbox,
  typeText,
  waitForIdle,
} from '../../../test/userActions';

async function openProfileForm(profileFields = {}) {
  const app = await renderApp({ profile: buildProfile(profileFields) });
  await pressButton('Settings');
  await pressButton('Edit profile');
  return app;
}

async function openChangedForm() {
  const app = await openProfileForm();
  await typeText('Name or alias', 'Alex');
  return app;
}

async function saveWithFailingWrite() {
  const app = await openChangedForm();
  app.database.failStatements(/^update/i);
  await pressButton('Save');
  return app;
}

describe('saving', () => {
  it('shows a new name on the profile card', async () => {
    await openChangedForm();
    await pressButton('Save');

    expect(screen.getByText('Alex')).toBeOnTheScreen();
  });

  it('confirms with a toast', async () => {
    await openChangedForm();
    await pressButton('Save');

    expect(screen.getByText('Profile saved')).toBeOnTheScreen();
  });

  it('confirms with a haptic', async () => {
    const { system } = await openChangedForm();
    await pressButton('Save');

    expect(system.hapticCount).toBe(1);
  });

  it('shows a new weight on the profile card', async () => {
    await openProfileForm({ weightKg: 48 });
    await typeText('Weight', '49,25');
    await pressButton('Save');

    expect(screen.getByText('49.25 kg')).toBeOnTheScreen();
  });

  it('clears the date of birth', async () => {
    const { services } = await openProfileForm({ birthDate: '1980-05-04' });
    await pressButton('Clear Date of birth');
    await pressButton('Save');

    expect((await services.profile.findProfile()).birthDate).toBeNull();
  });

  it('enables the category of a nutrition type that was added', async () => {
    const { services } = await openProfileForm({ enabledCategories: ['PN'] });
    await pressCheckbox('Enteral nutrition');
    await pressButton('Save');

    expect((await services.profile.findProfile()).enabledCategories).toEqual([
      'PN',
      'EN',
    ]);
  });

  it('writes once for two taps during a slow write', async () => {
    const { services } = await openChangedForm();
    const updateProfile = jest
      .spyOn(services.profile, 'updateProfile')
      .mockImplementation(
        () => new Promise(resolve => setTimeout(resolve, 500)),
      );

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTimers(80);
    await pressButton('Save');
    await waitForIdle();

    expect(updateProfile).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the write fails', async () => {
    await saveWithFailingWrite();

    expect(
      screen.getByRole('alert', { name: /Could not save/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the values when the write fails', async () => {
    await saveWithFailingWrite();

    expect(screen.getByLabelText('Name or alias')).toHaveDisplayValue('Alex');
  });

  it('saves on a second attempt after a failed write', async () => {
    const { database, services } = await saveWithFailingWrite();
    database.setStatementListener(null);
    await pressButton('Save');

    expect((await services.profile.findProfile()).alias).toBe('Alex');
  });
});

describe('leaving', () => {
  it('asks nothing when no field changed', async () => {
    await openProfileForm();
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('keeps the changes after "Keep editing"', async () => {
    await openChangedForm();
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name or alias')).toHaveDisplayValue('Alex');
  });

  it('drops the changes after "Discard"', async () => {
    await openChangedForm();
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Sam')).toBeOnTheScreen();
  });
});
