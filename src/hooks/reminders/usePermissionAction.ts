import type { ReminderPermissionStatus } from '../../types/reminders.type';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';
import { useServices } from '../useServices';

export type ReminderPermission = keyof ReminderPermissionStatus;

/** Returns the function that shows the system prompt or, once that was answered, the system settings. */
export function usePermissionAction(): (
  permission: ReminderPermission,
) => void {
  const services = useServices();
  const dependencies = useDependencies();

  return useAction((permission: ReminderPermission) =>
    services.reminders.getStatus().permissions?.[permission] === 'undetermined'
      ? services.reminders.requestPermissionIfUndetermined()
      : dependencies.reminders.openSettings(permission),
  ).run;
}
