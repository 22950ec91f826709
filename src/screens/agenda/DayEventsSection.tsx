import type { ReactNode } from 'react';
import { OccurrenceCard } from '../../components/agenda/OccurrenceCard';
import { Banner } from '../../components/Banner';
import { RemindersOffBanner } from '../../components/reminders/RemindersOffBanner';
import { SectionTitle } from '../../components/SectionTitle';
import { type LocalDate, toLocalDate } from '../../domain/time/localDate';
import { useOccurrences } from '../../hooks/agenda/useOccurrences';
import { useHasBlockedReminder } from '../../hooks/reminders/useHasBlockedReminder';
import { useLocalization } from '../../hooks/useLocalization';
import { useCurrentMinute, useToday } from '../../hooks/useNow';

type Props = { date: LocalDate };

/** What remains to do today, or every event of an earlier day. */
function DayEvents({ date }: Props): ReactNode {
  const { t } = useLocalization();
  const now = useCurrentMinute();
  const {
    occurrences = [],
    isError,
    refetch,
  } = useOccurrences({ from: date, to: date });
  const isToday = date === toLocalDate(now);
  const listedOccurrences = isToday
    ? occurrences.filter(({ status }) => status === 'planned')
    : occurrences;

  if (isError) {
    return (
      <Banner
        variant="danger"
        title={t('agenda.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (listedOccurrences.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(isToday ? 'agenda.comingUp' : 'agenda.events')} />
      <OccurrenceCard occurrences={listedOccurrences} now={now} />
    </>
  );
}

export function DayEventsSection({ date }: Props): ReactNode {
  const isToday = useToday() === date;
  const hasBlockedReminder = useHasBlockedReminder();
  return (
    <>
      {isToday && hasBlockedReminder && <RemindersOffBanner />}
      <DayEvents date={date} />
    </>
  );
}
