import {
  isWithinGracePeriod,
  type ClockReading,
} from '../domain/lock/gracePeriod';
import type { ServiceContext } from './serviceContext';

/** React Native provides this global but does not declare its type. */
declare const performance: { now(): number };

type PromptName = 'unlockPrompt' | 'enablePrompt' | 'disablePrompt';

export type AppLockService = {
  /** Resolves to true, and starts a grace period, when the user may see the diary. */
  requestUnlock(): Promise<boolean>;
  setAppLockEnabled(
    isEnabled: boolean,
  ): Promise<'changed' | 'notAuthenticated' | 'notEnrolled'>;
  startGracePeriod(): void;
  isGracePeriodActive(): boolean;
};

export function createAppLockService({
  dependencies,
  preferences,
}: ServiceContext): AppLockService {
  const { deviceAuthentication } = dependencies;
  let gracePeriodStart: ClockReading | null = null;

  function readClocks(): ClockReading {
    return {
      wallClockMs: dependencies.getCurrentTime().getTime(),
      monotonicMs: performance.now(),
    };
  }

  function startGracePeriod(): void {
    gracePeriodStart = readClocks();
  }

  async function authenticateUser(promptName: PromptName): Promise<boolean> {
    const { t } = preferences.getLocalization();
    // Once the passcode is removed every prompt fails, which would lock the user out for good.
    const isAuthenticated =
      !(await deviceAuthentication.isEnrolled()) ||
      (await deviceAuthentication.authenticateUser(
        t(`lock.${promptName}`),
        t('common.cancel'),
      ));
    if (isAuthenticated) {
      // Android's passcode prompt can resolve before the app has returned to the foreground.
      startGracePeriod();
    }
    return isAuthenticated;
  }

  return {
    startGracePeriod,

    isGracePeriodActive: () =>
      gracePeriodStart !== null &&
      isWithinGracePeriod(gracePeriodStart, readClocks()),

    requestUnlock: () => authenticateUser('unlockPrompt'),

    async setAppLockEnabled(isEnabled) {
      if (isEnabled && !(await deviceAuthentication.isEnrolled())) {
        return 'notEnrolled';
      }
      const promptName = isEnabled ? 'enablePrompt' : 'disablePrompt';
      if (!(await authenticateUser(promptName))) {
        return 'notAuthenticated';
      }
      await preferences.updatePreferences({ isAppLockEnabled: isEnabled });
      return 'changed';
    },
  };
}
