import type { ReactElement } from 'react';
import { AddEventCard } from '../../components/agenda/AddEventCard';
import { MonthCalendar } from '../../components/agenda/MonthCalendar';
import { OccurrenceDays } from '../../components/agenda/OccurrenceDays';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { SectionTitle } from '../../components/SectionTitle';
import type { LocalDate } from '../../domain/time/localDate';
import { getMonthRange } from '../../domain/time/monthRange';
import { getDatePart } from '../../domain/time/wallClock';
import { useOccurrences } from '../../hooks/agenda/useOccurrences';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';

type Props = {
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
  onAddEvent(): void;
};

/** The calendar, the selected day, and what follows in its month apart from repeating treatments. */
export function AgendaMonthView({
  selectedDate,
  onSelectDate,
  onAddEvent,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const { occurrences, isError, refetch } = useOccurrences(
    getMonthRange(selectedDate),
  );

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  const isDayEmpty = occurrences?.every(
    ({ at }) => getDatePart(at) !== selectedDate,
  );
  const listedOccurrences = occurrences?.filter(({ event, at }) => {
    const isRoutine = event.kind === 'treatment' && event.repeat !== 'none';
    return isRoutine
      ? getDatePart(at) === selectedDate
      : getDatePart(at) >= selectedDate;
  });

  return (
    <>
      <MonthCalendar
        occurrences={occurrences ?? []}
        selectedDate={selectedDate}
        today={today}
        onSelectDate={onSelectDate}
      />
      {isDayEmpty && (
        <>
          <SectionTitle title={format.relativeDay(selectedDate, today)} />
          <AddEventCard title={t('agenda.nothingOnDay')} onPress={onAddEvent} />
        </>
      )}
      {listedOccurrences ? (
        <OccurrenceDays occurrences={listedOccurrences} />
      ) : (
        <LoadingSkeleton rowCount={2} />
      )}
      {selectedDate !== today && (
        <Button
          variant="text"
          icon="calendar-today"
          label={t('agenda.backToToday')}
          onPress={() => onSelectDate(today)}
        />
      )}
    </>
  );
}
