import type { ReactElement } from 'react';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';

/** Renders nothing unless the latest reconciliation failed. */
export function ReminderFailureBanner(): ReactElement | null {
  const { t } = useLocalization();
  const { reminders } = useServices();
  const { hasFailed } = useReminderStatus();
  const retryAction = useAction(async () => {
    await reminders.reconcileReminders();
    if (reminders.getStatus().hasFailed) {
      return { message: t('common.errors.actionFailed'), isError: true };
    }
  });

  if (!hasFailed) {
    return null;
  }
  return (
    <Banner
      variant="danger"
      icon="bell-alert-outline"
      title={t('reminders.banners.failedTitle')}
      message={t('reminders.banners.failedMessage')}
      action={{
        label: t('common.retry'),
        onPress: retryAction.run,
        isBusy: retryAction.isRunning,
      }}
    />
  );
}
