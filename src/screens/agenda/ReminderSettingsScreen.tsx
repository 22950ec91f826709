import { useEffect, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { NextReminderRow } from '../../components/reminders/NextReminderRow';
import { PermissionRow } from '../../components/reminders/PermissionRow';
import { ReminderBanner } from '../../components/reminders/ReminderBanner';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { TEST_REMINDER_DELAY_SECONDS } from '../../services/reminders.service';

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const { reminders } = useServices();
  const { permissions, nextReminder, hasFailed } = useReminderStatus();
  const now = useNow();
  const hasNextReminderFired =
    nextReminder !== null && nextReminder.fireAt <= now.getTime();

  // No delivery is reported for a reminder that is blocked or late.
  useEffect(() => {
    if (hasNextReminderFired) {
      void reminders.reconcileReminders();
    }
  }, [hasNextReminderFired, reminders]);

  const testAction = useAction(async () => {
    await reminders.sendTestReminder();
    const status = reminders.getStatus();
    // The banner explains a refusal or a failure.
    if (status.hasFailed || status.permissions?.notifications !== 'granted') {
      return false;
    }
    return {
      message: t('reminders.settings.testSent', {
        seconds: TEST_REMINDER_DELAY_SECONDS,
      }),
    };
  });

  const testButton = (
    <Button
      icon="bell-ring-outline"
      label={t('reminders.settings.sendTest')}
      isDisabled={permissions?.notifications === 'denied'}
      isBusy={testAction.isRunning}
      onPress={testAction.run}
    />
  );

  return (
    <StackScreen title={t('reminders.title')} footer={testButton}>
      <ReminderBanner />
      {!permissions && !hasFailed && <LoadingSkeleton />}
      {permissions && (
        <>
          <SectionTitle title={t('reminders.settings.next')} />
          <ListCard>
            <NextReminderRow reminder={nextReminder} />
          </ListCard>
          <SectionTitle title={t('reminders.settings.permissions')} />
          <ListCard>
            <PermissionRow
              permission="notifications"
              status={permissions.notifications}
            />
            {permissions.exactAlarms !== 'notRequired' && (
              <PermissionRow
                permission="exactAlarms"
                status={permissions.exactAlarms}
              />
            )}
          </ListCard>
        </>
      )}
      <AppText variant="caption" tone="muted">
        {t('reminders.settings.notice')}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t('reminders.settings.batteryNotice')}
      </AppText>
    </StackScreen>
  );
}
