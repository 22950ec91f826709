import type { ReactElement } from 'react';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { ReminderPermissionStatus } from '../../types/reminders.type';
import { Banner } from '../Banner';
import { ReminderFailureBanner } from './ReminderFailureBanner';

/** Shows the most serious reason why reminders will not arrive on time, or nothing. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useLocalization();
  const { reminders } = useServices();
  const dependencies = useDependencies();
  const { permissions, nextReminder, hasFailed } = useReminderStatus();
  const permissionAction = useAction(reminders.requestPermissionIfUndetermined);
  const settingsAction = useAction(
    async (permission: keyof ReminderPermissionStatus) => {
      await dependencies.reminders.openSettings(permission);
    },
  );

  const isDenied = permissions?.notifications === 'denied';
  const needsRequest =
    permissions?.notifications === 'undetermined' && nextReminder !== null;

  if (isDenied || needsRequest) {
    return (
      <Banner
        icon="bell-off-outline"
        title={t('reminders.banners.offTitle')}
        message={t('reminders.banners.offMessage')}
        action={
          isDenied
            ? {
                label: t('common.openSettings'),
                onPress: () => settingsAction.run('notifications'),
              }
            : {
                label: t('reminders.banners.allow'),
                onPress: permissionAction.run,
              }
        }
      />
    );
  }
  if (hasFailed) {
    return <ReminderFailureBanner />;
  }
  if (
    permissions?.notifications === 'granted' &&
    permissions.exactAlarms === 'denied'
  ) {
    return (
      <Banner
        icon="clock-alert-outline"
        title={t('reminders.banners.inexactTitle')}
        message={t('reminders.banners.inexactMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => settingsAction.run('exactAlarms'),
        }}
      />
    );
  }
  return null;
}
