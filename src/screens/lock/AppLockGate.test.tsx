import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTimers,
  foregroundApp,
  pressButton,
  setAppState,
  typeText,
} from '../../../test/userActions';

function renderWithLock(authentication = {}) {
  return renderApp({
    preferences: { isAppLockEnabled: true },
    prepareFakes: ({ deviceAuthentication }) =>
      Object.assign(deviceAuthentication, authentication),
  });
}

async function advanceClocks({ clock }, durationMs) {
  clock.advanceMinutes(durationMs / 60_000);
  await advanceTimers(durationMs);
}

/** Returns from `durationMs` in the background, and cancels any prompt. */
async function resumeAfter(app, durationMs) {
  app.deviceAuthentication.isPromptAccepted = false;
  await setAppState('background');
  await advanceClocks(app, durationMs);
  await setAppState('active');
}

async function unlockApp({ deviceAuthentication }) {
  deviceAuthentication.isPromptAccepted = true;
  await pressButton('Unlock');
}

function querySettingsButton(options) {
  return screen.queryByLabelText('Settings', options);
}

function listButtonLabels() {
  return screen
    .queryAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

describe('at launch', () => {
  it('mounts no screen until the user authenticates', async () => {
    await renderWithLock({ isPromptAccepted: false });

    expect(querySettingsButton({ includeHiddenElements: true })).toBeNull();
  });

  it('opens from the Unlock button after a cancelled prompt', async () => {
    const app = await renderWithLock({ isPromptAccepted: false });

    await unlockApp(app);

    expect(querySettingsButton()).toBeVisible();
  });

  it('does not prompt again when a cancelled prompt foregrounds the app', async () => {
    const app = await renderWithLock({ isPromptAccepted: false });

    await foregroundApp();

    expect(app.deviceAuthentication.promptMessages).toEqual([
      'Unlock Steadyline',
    ]);
  });

  it('stays locked after a moment in the background', async () => {
    await renderWithLock({ isPromptAccepted: false });

    await foregroundApp();

    expect(listButtonLabels()).toEqual(['Unlock']);
  });

  it('stays locked when the enrolment check fails', async () => {
    await renderWithLock({
      isEnrolled: () => Promise.reject(new Error('Unavailable')),
    });

    expect(listButtonLabels()).toEqual(['Unlock']);
  });

  it('opens once the passcode has been removed', async () => {
    await renderWithLock({ hasPasscode: false });

    expect(querySettingsButton()).toBeVisible();
  });

  it('hides the app-switcher preview on every mount', async () => {
    const app = await renderWithLock();
    app.deviceAuthentication.isAppSwitcherPreviewHidden = false;

    await app.restartApp();

    expect(app.deviceAuthentication.isAppSwitcherPreviewHidden).toBe(true);
  });
});

describe('on leaving the app', () => {
  it('hides the diary at once', async () => {
    await renderWithLock();

    await setAppState('background');

    expect(
      querySettingsButton({ includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  it('ignores the inactive state of Face ID', async () => {
    await renderWithLock();

    await setAppState('inactive');

    expect(querySettingsButton()).toBeVisible();
  });

  it('stays unlocked for 50 seconds', async () => {
    await resumeAfter(await renderWithLock(), 50_000);

    expect(querySettingsButton()).toBeVisible();
  });

  it('exposes only the Unlock button after 60 seconds', async () => {
    await resumeAfter(await renderWithLock(), 60_000);

    expect(listButtonLabels()).toEqual(['Unlock']);
  });

  it('locks although the clock was set back', async () => {
    const app = await renderWithLock();
    await setAppState('background');
    app.clock.advanceMinutes(-10);

    await resumeAfter(app, 600_000);

    expect(listButtonLabels()).toEqual(['Unlock']);
  });

  it('never locks with the lock turned off', async () => {
    await resumeAfter(await renderApp(), 600_000);

    expect(querySettingsButton()).toBeVisible();
  });

  it('stays unlocked after a slow passcode prompt that resolves in the background', async () => {
    const app = await renderWithLock({ isPromptAccepted: false });
    jest
      .spyOn(app.deviceAuthentication, 'authenticateUser')
      .mockReturnValueOnce(
        new Promise(resolve => setTimeout(resolve, 120_500, true)),
      );
    await pressButton('Unlock');

    await resumeAfter(app, 120_000);

    expect(querySettingsButton()).toBeVisible();
  });
});

describe('with a changed form open', () => {
  async function openChangedForm() {
    const app = await renderWithLock();
    await pressButton('Settings');
    await pressButton('Edit profile');
    await typeText('Name or alias', 'Robin');
    return app;
  }

  it('keeps the typed values', async () => {
    const app = await openChangedForm();

    await resumeAfter(app, 60_000);
    await unlockApp(app);

    expect(screen.getByLabelText('Name or alias')).toHaveDisplayValue('Robin');
  });

  it('hides an open sheet', async () => {
    const app = await openChangedForm();
    await pressButton('Back');

    await resumeAfter(app, 60_000);

    expect(
      screen.queryByText('Discard', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('applies the answer of a sheet that was still closing', async () => {
    await openChangedForm();
    await pressButton('Back');

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    await foregroundApp();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
