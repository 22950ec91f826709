import type {
  DeviceAuthentication,
  SystemActions,
} from '../../src/types/device.type';
import {
  showSettingsDialog,
  showSystemDialog,
} from '../phone/showSystemDialog';
import type { PreviewOptions } from '../previewOptions';

/** Mutable, because the settings dialog can lift a denial. */
export type MediaAccess = Pick<PreviewOptions, 'camera' | 'gallery'>;

export function createBrowserAuthentication({
  passcode,
}: PreviewOptions): DeviceAuthentication {
  const hasPasscode = passcode !== 'none';

  return {
    isEnrolled: async () => hasPasscode,
    authenticateUser: async (promptMessage, cancelLabel) =>
      hasPasscode &&
      showSystemDialog({
        title: promptMessage,
        message: 'A phone asks here for a fingerprint, a face or its passcode.',
        confirmLabel: 'Authenticate',
        cancelLabel,
      }),
    // A browser has no app switcher.
    setAppSwitcherPreviewHidden: async () => {},
  };
}

export async function hideSplashScreen(): Promise<void> {
  document.getElementById('splash')?.remove();
}

export function createBrowserSystem(mediaAccess: MediaAccess): SystemActions {
  return {
    hideSplashScreen,
    reloadApp: async () => location.reload(),
    openAppSettings: () =>
      showSettingsDialog('the camera and photos', () => {
        delete mediaAccess.camera;
        delete mediaAccess.gallery;
      }),
    async dialPhoneNumber(phoneNumber) {
      await showSystemDialog({
        title: `Call ${phoneNumber}`,
        message: 'A phone opens its dialler here.',
        confirmLabel: 'OK',
      });
    },
    // The preview has no haptics, speech or accessibility settings.
    playHapticFeedback: () => {},
    announceMessage: () => {},
    getAccessibleTimeoutMs: async timeoutMs => timeoutMs,
  };
}
