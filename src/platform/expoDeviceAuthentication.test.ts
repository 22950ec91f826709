import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { expoDeviceAuthentication } from './expoDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: () => mockWindowProtections.delete('secureFlag'),
  preventScreenCapture: () => mockWindowProtections.add('secureFlag'),
  disableAppSwitcherProtection: () => mockWindowProtections.delete('blur'),
  enableAppSwitcherProtection: () => mockWindowProtections.add('blur'),
}));
jest.mock('expo', () => ({
  PermissionStatus: {},
  createPermissionHook: jest.fn(),
}));
jest.mock('expo-modules-core', () => ({}));

const mockWindowProtections = new Set();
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

describe.each([
  ['android', 'secureFlag'],
  ['ios', 'blur'],
])('on %s', (platform, expectedProtection) => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockWindowProtections.clear();
    await setAppSwitcherPreviewHidden(true);
  });

  it('hides the app-switcher preview', () => {
    expect([...mockWindowProtections]).toEqual([expectedProtection]);
  });

  it('shows the app-switcher preview again', async () => {
    await setAppSwitcherPreviewHidden(false);

    expect([...mockWindowProtections]).toEqual([]);
  });

  it('hides the preview of a recreated window', async () => {
    mockWindowProtections.clear();

    await setAppSwitcherPreviewHidden(true);

    expect([...mockWindowProtections]).toEqual([expectedProtection]);
  });
});
