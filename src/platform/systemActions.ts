import { reloadAppAsync } from 'expo';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemActions } from '../types/device.type';

export const systemActions: SystemActions = {
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  reloadApp: () => reloadAppAsync(),
  openAppSettings: () => Linking.openSettings(),

  async dialPhoneNumber(phoneNumber) {
    const compactNumber = phoneNumber.replace(/\s/g, '');
    await Linking.openURL(`tel:${encodeURIComponent(compactNumber)}`);
  },

  playHapticFeedback() {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {
      // The feedback is optional, so its failure must not affect the caller.
    });
  },
};
