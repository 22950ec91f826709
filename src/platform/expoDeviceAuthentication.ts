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

/** FLAG_SECURE hides the preview and also blocks screenshots. */
async function setAndroidSecureFlag(isSet: boolean): Promise<void> {
  // The library ignores a repeated request, although a recreated activity has lost the flag.
  await allowScreenCaptureAsync();
  if (isSet) {
    await preventScreenCaptureAsync();
  }
}

export const expoDeviceAuthentication: DeviceAuthentication = {
  async isEnrolled() {
    // The library's `isEnrolledAsync` ignores the passcode.
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateUser(promptMessage, cancelLabel) {
    const { success } = await authenticateAsync({ promptMessage, cancelLabel });
    return success;
  },

  async setAppSwitcherPreviewHidden(isHidden) {
    if (Platform.OS === 'android') {
      await setAndroidSecureFlag(isHidden);
    } else if (isHidden) {
      await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    } else {
      await disableAppSwitcherProtectionAsync();
    }
  },
};
