import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { expoDeviceAuthentication } from './expoDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

const { isEnrolled, authenticateUser, setAppSwitcherPreviewHidden } =
  expoDeviceAuthentication;

it('counts a passcode without biometrics as enrolled', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

  expect(await isEnrolled()).toBe(true);
});

it('is not enrolled without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await isEnrolled()).toBe(false);
});

it('prompts with the given labels', async () => {
  await authenticateUser('Déverrouiller', 'Annuler');

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Déverrouiller',
    cancelLabel: 'Annuler',
  });
});

it('resolves to true after a successful prompt', async () => {
  expect(await authenticateUser('Unlock', 'Cancel')).toBe(true);
});

it('resolves to false after a cancelled prompt', async () => {
  authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: 'user_cancel',
  });

  expect(await authenticateUser('Unlock', 'Cancel')).toBe(false);
});

it.each([
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
])(
  'on %s, applies isHidden=%s with %s',
  async (platform, isHidden, expectedFunctionName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await setAppSwitcherPreviewHidden(isHidden);

    expect(ScreenCapture[expectedFunctionName]).toHaveBeenCalledTimes(1);
  },
);
