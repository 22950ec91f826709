import type { DeviceAuthentication } from '../../src/types/device.type';

export type FakeDeviceAuthentication = DeviceAuthentication & {
  /** Without a passcode, every authentication fails. */
  hasPasscode: boolean;
  isPromptAccepted: boolean;
  promptMessages: string[];
  isAppSwitcherPreviewHidden: boolean;
};

export function createFakeDeviceAuthentication(): FakeDeviceAuthentication {
  const fake: FakeDeviceAuthentication = {
    hasPasscode: true,
    isPromptAccepted: true,
    promptMessages: [],
    isAppSwitcherPreviewHidden: false,
    isEnrolled: async () => fake.hasPasscode,
    async authenticateUser(promptMessage) {
      fake.promptMessages.push(promptMessage);
      return fake.hasPasscode && fake.isPromptAccepted;
    },
    async setAppSwitcherPreviewHidden(isHidden) {
      fake.isAppSwitcherPreviewHidden = isHidden;
    },
  };
  return fake;
}
