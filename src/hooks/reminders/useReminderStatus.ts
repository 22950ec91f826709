import { useSyncExternalStore } from 'react';
import type { ReminderStatus } from '../../notifications/reconciler';
import { useServices } from '../useServices';

/** The result of the latest reconciliation. */
export function useReminderStatus(): ReminderStatus {
  const { reminders } = useServices();
  return useSyncExternalStore(reminders.subscribeToStatus, reminders.getStatus);
}
