import { useSyncExternalStore } from 'react';
import { useServices } from '../useServices';

/** True when a reminder is planned and notifications are not granted. */
export function useHasBlockedReminder(): boolean {
  const { reminders } = useServices();
  return useSyncExternalStore(reminders.subscribeToStatus, () => {
    const { permissions, nextReminder } = reminders.getStatus();
    return nextReminder !== null && permissions?.notifications !== 'granted';
  });
}
