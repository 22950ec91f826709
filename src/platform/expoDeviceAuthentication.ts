import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceAuthentication } from '../types/device.type';

const MAX_BLUR_INTENSITY = 1;

export const expoDeviceAuthentication: DeviceAuthentication = {
  async isEnrolled() {
    // The library's `isEnrolledAsync` ignores the passcode.
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateUser(promptMessage, cancelLabel) {
    const { success } = await authenticateAsync({ promptMessage, cancelLabel });
    return success;
  },

  setAppSwitcherPreviewHidden(isHidden) {
    if (Platform.OS === 'android') {
      // This sets FLAG_SECURE, which also blocks screenshots.
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
