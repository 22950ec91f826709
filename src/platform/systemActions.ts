import { reloadAppAsync } from 'expo';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemActions } from '../types/device.type';

/** Reaching a button with a screen reader takes several swipes. */
const SCREEN_READER_TIMEOUT_FACTOR = 3;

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

  // Without `queue`, VoiceOver's own speech about a tap or a new screen competes with the message.
  announceMessage: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),

  async getAccessibleTimeoutMs(timeoutMs) {
    const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
    return AccessibilityInfo.getRecommendedTimeoutMillis(
      hasScreenReader ? timeoutMs * SCREEN_READER_TIMEOUT_FACTOR : timeoutMs,
    );
  },
};
