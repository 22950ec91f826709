import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { EntryList } from '../../components/today/EntryList';
import type { LocalDate } from '../../domain/time/localDate';
import { listDayEntries } from '../../domain/today/dayEntries';
import { useOpenEntryForm } from '../../hooks/today/useOpenEntryForm';
import { useToday } from '../../hooks/useNow';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadDayOverview } from '../../services/loadDayOverview';
import { NutritionSection } from '../nutrition/NutritionSection';
import { BalanceSection } from './BalanceSection';
import { DiaryCardsSection } from './DiaryCardsSection';

type Props = {
  date: LocalDate;
  quickAddCardsRef: Ref<View>;
  /** This and `afterCards` hold sections that load their own data. As props, they skip the render after a quick add. */
  afterBalance: ReactNode;
  afterCards: ReactNode;
};

export function DayOverviewSection({
  date,
  quickAddCardsRef,
  afterBalance,
  afterCards,
}: Props): ReactElement {
  // At midnight a day becomes a past day, which changes its states and flags.
  const today = useToday();
  const query = useServiceQuery(['dayOverview', date, today], services =>
    loadDayOverview(services, date),
  );
  const openForm = useOpenEntryForm(date);

  return (
    <QueryView query={query} skeletonRowCount={6}>
      {overview => (
        <>
          <BalanceSection summary={overview.summary} />
          {afterBalance}
          <NutritionSection summary={overview.summary} />
          <DiaryCardsSection
            overview={overview}
            quickAddCardsRef={quickAddCardsRef}
            onOpenForm={openForm}
          />
          {afterCards}
          <EntryList
            entries={listDayEntries(overview.summary, overview.intakeOutputs)}
            onOpenForm={openForm}
          />
        </>
      )}
    </QueryView>
  );
}
