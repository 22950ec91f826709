import { useState, type ReactElement } from 'react';
import { AddEventCard } from '../../components/agenda/AddEventCard';
import { OccurrenceDays } from '../../components/agenda/OccurrenceDays';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SectionTitle } from '../../components/SectionTitle';
import { useAgendaQuery } from '../../hooks/agenda/useAgendaQuery';
import { useLocalization } from '../../hooks/useLocalization';
import type { AgendaList } from '../../services/agenda.service';

const HISTORY_PAGE_SIZE = 15;

type Props = { onAddEvent(): void };

export function AgendaListView({ onAddEvent }: Props): ReactElement {
  const { t } = useLocalization();
  const [historyLimit, setHistoryLimit] = useState(HISTORY_PAGE_SIZE);
  const query = useAgendaQuery(['agendaList', historyLimit], agenda =>
    agenda.getAgendaList(historyLimit),
  );

  function renderList({
    current,
    history,
    hasMoreHistory,
  }: AgendaList): ReactElement {
    if (current.length === 0 && history.length === 0) {
      return (
        <EmptyState
          icon="calendar-heart"
          title={t('agenda.emptyTitle')}
          message={t('agenda.emptyMessage')}
        >
          <Button label={t('agenda.addFirstEvent')} onPress={onAddEvent} />
        </EmptyState>
      );
    }
    return (
      <>
        <OccurrenceDays occurrences={current} />
        {current.length === 0 && (
          <AddEventCard
            title={t('agenda.nothingUpcoming')}
            onPress={onAddEvent}
          />
        )}
        {history.length > 0 && <SectionTitle title={t('agenda.history')} />}
        <OccurrenceDays occurrences={history} isNested />
        {hasMoreHistory && (
          <Button
            variant="secondary"
            label={t('agenda.showEarlier')}
            onPress={() => setHistoryLimit(history.length + HISTORY_PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return <QueryView query={query}>{renderList}</QueryView>;
}
