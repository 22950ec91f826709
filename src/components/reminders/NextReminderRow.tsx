import type { ReactElement } from 'react';
import { toWallClockTime } from '../../domain/time/wallClock';
import { useHasBlockedReminder } from '../../hooks/reminders/useHasBlockedReminder';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/text/agendaText';
import type { ReminderStatus } from '../../notifications/reconciler';
import { ListRow } from '../ListRow';

type Props = { reminder: ReminderStatus['nextReminder'] };

export function NextReminderRow({ reminder }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const isBlocked = useHasBlockedReminder();

  if (!reminder) {
    return (
      <ListRow
        icon="bell-sleep-outline"
        tone="neutral"
        title={t('reminders.settings.nonePlanned')}
        subtitle={t('reminders.settings.nonePlannedHint')}
      />
    );
  }
  const at = toWallClockTime(new Date(reminder.fireAt));
  return (
    <ListRow
      icon={isBlocked ? 'bell-off-outline' : 'bell-ring-outline'}
      tone={isBlocked ? 'neutral' : 'amber'}
      title={reminder.title}
      subtitle={formatDayAndTime(at, today, localization)}
    />
  );
}
