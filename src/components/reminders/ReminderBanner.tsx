import type { ReactElement } from 'react';
import { useHasBlockedReminder } from '../../hooks/reminders/useHasBlockedReminder';
import { usePermissionAction } from '../../hooks/reminders/usePermissionAction';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { Banner } from '../Banner';
import { ReminderFailureBanner } from './ReminderFailureBanner';
import { RemindersOffBanner } from './RemindersOffBanner';

/** Shows the most serious reason why reminders will not arrive on time, or nothing. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useLocalization();
  const { permissions, hasFailed } = useReminderStatus();
  const changePermission = usePermissionAction();
  const hasBlockedReminder = useHasBlockedReminder();

  if (permissions?.notifications === 'denied' || hasBlockedReminder) {
    return <RemindersOffBanner />;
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
