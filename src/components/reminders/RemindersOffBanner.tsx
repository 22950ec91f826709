import type { ReactElement } from 'react';
import { usePermissionAction } from '../../hooks/reminders/usePermissionAction';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { Banner } from '../Banner';

export function RemindersOffBanner(): ReactElement {
  const { t } = useLocalization();
  const isDenied = useReminderStatus().permissions?.notifications === 'denied';
  const changePermission = usePermissionAction();

  return (
    <Banner
      icon="bell-off-outline"
      title={t('reminders.banners.offTitle')}
      message={t('reminders.banners.offMessage')}
      action={{
        label: t(isDenied ? 'common.openSettings' : 'reminders.banners.allow'),
        onPress: () => changePermission('notifications'),
      }}
    />
  );
}
