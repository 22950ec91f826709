import { createTestServices } from '../../test/createTestServices';

async function createWithLock(isAppLockEnabled, authentication = {}) {
  const app = await createTestServices();
  await app.services.preferences.updatePreferences({ isAppLockEnabled });
  Object.assign(app.deviceAuthentication, authentication);
  return app;
}

it.each([true, false])(
  'sets the lock to %s after a successful authentication',
  async isEnabled => {
    const { services } = await createWithLock(!isEnabled);

    expect(await services.appLock.setAppLockEnabled(isEnabled)).toBe('changed');
    expect(services.preferences.getPreferences().isAppLockEnabled).toBe(
      isEnabled,
    );
  },
);

it.each([true, false])(
  'leaves the lock at %s after a failed authentication',
  async isEnabled => {
    const { services } = await createWithLock(isEnabled, {
      isPromptAccepted: false,
    });

    expect(await services.appLock.setAppLockEnabled(!isEnabled)).toBe(
      'notAuthenticated',
    );
    expect(services.preferences.getPreferences().isAppLockEnabled).toBe(
      isEnabled,
    );
  },
);

it('refuses to enable the lock without a passcode', async () => {
  const { services } = await createWithLock(false, { hasPasscode: false });

  expect(await services.appLock.setAppLockEnabled(true)).toBe('notEnrolled');
});

it('disables the lock once the passcode has been removed', async () => {
  const { services } = await createWithLock(true, { hasPasscode: false });

  expect(await services.appLock.setAppLockEnabled(false)).toBe('changed');
});

it('starts no grace period after a failed authentication', async () => {
  const { services } = await createWithLock(true, { isPromptAccepted: false });

  await services.appLock.requestUnlock();

  expect(services.appLock.isGracePeriodActive()).toBe(false);
});

it('prompts in the language of the app', async () => {
  const { services, deviceAuthentication } = await createWithLock(true);
  await services.preferences.updatePreferences({ language: 'fr' });

  await services.appLock.requestUnlock();

  expect(deviceAuthentication.promptMessages).toEqual([
    'Déverrouiller Steadyline',
  ]);
});
