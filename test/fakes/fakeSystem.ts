import type { SystemActions } from '../../src/types/device.type';

export type FakeSystem = SystemActions & {
  isSplashScreenHidden: boolean;
  reloadCount: number;
  settingsOpenCount: number;
  hapticCount: number;
  canDial: boolean;
  dialedNumbers: string[];
  announcements: string[];
};

export function createFakeSystem(): FakeSystem {
  const fake: FakeSystem = {
    isSplashScreenHidden: false,
    reloadCount: 0,
    settingsOpenCount: 0,
    hapticCount: 0,
    canDial: true,
    dialedNumbers: [],
    announcements: [],
    async hideSplashScreen() {
      fake.isSplashScreenHidden = true;
    },
    async reloadApp() {
      fake.reloadCount += 1;
    },
    async openAppSettings() {
      fake.settingsOpenCount += 1;
    },
    async dialPhoneNumber(phoneNumber) {
      if (!fake.canDial) {
        throw new Error('The device cannot make calls');
      }
      fake.dialedNumbers.push(phoneNumber);
    },
    playHapticFeedback() {
      fake.hapticCount += 1;
    },
    announceMessage(message) {
      fake.announcements.push(message);
    },
    getAccessibleTimeoutMs: async timeoutMs => timeoutMs,
  };
  return fake;
}
