import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useLocalization } from '../../hooks/useLocalization';
import type { ReminderStatus } from '../../notifications/reconciler';

const SUMMARY_TONES = {
  on: 'primary',
  off: 'amber',
  late: 'amber',
  failed: 'danger',
} as const;

function summarizeStatus({
  permissions,
  hasFailed,
}: ReminderStatus): keyof typeof SUMMARY_TONES | null {
  if (hasFailed) {
    return 'failed';
  }
  if (permissions === null) {
    return null;
  }
  if (permissions.notifications !== 'granted') {
    return 'off';
  }
  return permissions.exactAlarms === 'denied' ? 'late' : 'on';
}

export function RemindersSettingsRow(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const summary = summarizeStatus(useReminderStatus());
  return (
    <ListRow
      icon="bell-outline"
      tone="amber"
      title={t('reminders.title')}
      trailing={
        summary && (
          <Badge
            label={t(`reminders.settings.${summary}`)}
            tone={SUMMARY_TONES[summary]}
          />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
