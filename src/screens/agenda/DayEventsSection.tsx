import type { ReactNode } from 'react';
import { OccurrenceCard } from '../../components/agenda/OccurrenceCard';
import { Banner } from '../../components/Banner';
import { RemindersOffBanner } from '../../components/reminders/RemindersOffBanner';
import { SectionTitle } from '../../components/SectionTitle';
import { selectRemainingOccurrences } from '../../domain/agenda/agendaList';
import type { Occurrence } from '../../domain/agenda/occurrences';
import {
  createRangeEndingOn,
  type LocalDate,
  toLocalDate,
} from '../../domain/time/localDate';
import { useOccurrences } from '../../hooks/agenda/useOccurrences';
import { useHasBlockedReminder } from '../../hooks/reminders/useHasBlockedReminder';
import { useLocalization } from '../../hooks/useLocalization';
import { useCurrentMinute } from '../../hooks/useNow';

type Props = { date: LocalDate };

/** What remains to do today, or every event of another day. */
export function DayEventsSection({ date }: Props): ReactNode {
  const { t } = useLocalization();
  const now = useCurrentMinute();
  const hasBlockedReminder = useHasBlockedReminder();
  const isToday = date === toLocalDate(now);
  const {
    occurrences = [],
    isError,
    refetch,
  } = useOccurrences(createRangeEndingOn(date, isToday ? 2 : 1));

  function renderList(title: string, listed: Occurrence[]): ReactNode {
    return (
      listed.length > 0 && (
        <>
          <SectionTitle title={title} />
          <OccurrenceCard occurrences={listed} now={now} />
        </>
      )
    );
  }

  if (isError) {
    return (
      <Banner
        variant="danger"
        title={t('agenda.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!isToday) {
    return renderList(t('agenda.events'), occurrences);
  }
  const remaining = selectRemainingOccurrences(occurrences, now);
  return (
    <>
      {hasBlockedReminder && <RemindersOffBanner />}
      {renderList(t('common.yesterday'), remaining.fromYesterday)}
      {renderList(t('agenda.comingUp'), remaining.fromToday)}
    </>
  );
}
