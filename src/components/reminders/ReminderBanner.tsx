import type { ReactElement } from 'react';
import { usePermissionAction } from '../../hooks/reminders/usePermissionAction';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { Banner } from '../Banner';
import { ReminderFailureBanner } from './ReminderFailureBanner';

/** Shows the most serious reason why reminders will not arrive on time, or nothing. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useLocalization();
  const { permissions, nextReminder, hasFailed } = useReminderStatus();
  const changePermission = usePermissionAction();

  const isDenied = permissions?.notifications === 'denied';
  const needsRequest =
    permissions?.notifications === 'undetermined' && nextReminder !== null;

  if (isDenied || needsRequest) {
    return (
      <Banner
        icon="bell-off-outline"
        title={t('reminders.banners.offTitle')}
        message={t('reminders.banners.offMessage')}
        action={{
          label: t(
            isDenied ? 'common.openSettings' : 'reminders.banners.allow',
          ),
          onPress: () => changePermission('notifications'),
        }}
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
          onPress: () => changePermission('exactAlarms'),
        }}
      />
    );
  }
  return null;
}
