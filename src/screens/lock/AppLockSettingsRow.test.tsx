import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressSwitch } from '../../../test/userActions';

async function toggleLock({
  isAppLockEnabled = false,
  ...authentication
} = {}) {
  const app = await renderApp({ preferences: { isAppLockEnabled } });
  Object.assign(app.deviceAuthentication, authentication);
  await pressButton('Settings');
  await pressSwitch('App lock');
  return app;
}

it('turns on after one authentication', async () => {
  const { deviceAuthentication } = await toggleLock();

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  expect(deviceAuthentication.promptMessages).toEqual(['Turn on the app lock']);
});

it('stays on when the authentication fails', async () => {
  await toggleLock({ isAppLockEnabled: true, isPromptAccepted: false });

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

it('says when the phone has no passcode', async () => {
  await toggleLock({ hasPasscode: false });

  expect(screen.getByRole('alert')).toHaveTextContent(/has no passcode/);
});

it('hides the app-switcher preview when turned on', async () => {
  const { deviceAuthentication } = await toggleLock();

  expect(deviceAuthentication.isAppSwitcherPreviewHidden).toBe(true);
});

it('shows the app-switcher preview when turned off', async () => {
  const { deviceAuthentication } = await toggleLock({ isAppLockEnabled: true });

  expect(deviceAuthentication.isAppSwitcherPreviewHidden).toBe(false);
});
