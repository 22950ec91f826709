import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { Deferred } from '../../components/Deferred';
import { QueryView } from '../../components/QueryView';
import { EntryList } from '../../components/today/EntryList';
import type { LocalDate } from '../../domain/time/localDate';
import { listDayEntries } from '../../domain/today/dayEntries';
import { useDayOverview } from '../../hooks/today/useDayOverview';
import { useOpenEntryForm } from '../../hooks/today/useOpenEntryForm';
import { useToday } from '../../hooks/useNow';
import type { DayOverview } from '../../services/loadDayOverview';
import { NutritionSection } from '../nutrition/NutritionSection';
import { UnrecordedYesterdaySection } from '../nutrition/UnrecordedYesterdaySection';
import { BalanceSection } from './BalanceSection';
import { DiaryCardsSection } from './DiaryCardsSection';

type Props = {
  date: LocalDate;
  quickAddCardsRef: Ref<View>;
  /** Sections that load their own data. As a prop, they skip the render after a quick add. */
  afterCards: ReactNode;
};

/** Memoized, because a query renders its component again whenever another screen opens or closes. */
const DayContent = memo(function DayContent({
  date,
  overview,
  quickAddCardsRef,
  afterCards,
}: Props & { overview: DayOverview }): ReactElement {
  const { summary, previousSummary, intakeOutputs } = overview;
  const isToday = useToday() === date;
  const openForm = useOpenEntryForm(date);
  const yesterdaySection = isToday && (
    <UnrecordedYesterdaySection yesterday={previousSummary} today={summary} />
  );
  // Together with a running card, yesterday's would push the quick-add buttons off screen.
  const hasRunningInfusion = Object.values(summary.nutrition).some(
    ({ runningCount }) => runningCount > 0,
  );

  return (
    <>
      <BalanceSection summary={summary} />
      {!hasRunningInfusion && yesterdaySection}
      <NutritionSection
        date={summary.date}
        isPastDay={summary.isPastDay}
        weightKg={summary.weightKg}
        prescriptions={summary.prescriptions}
        nutritionEntries={summary.nutritionEntries}
        nutrition={summary.nutrition}
      />
      <DiaryCardsSection
        overview={overview}
        quickAddCardsRef={quickAddCardsRef}
        onOpenForm={openForm}
      />
      {hasRunningInfusion && yesterdaySection}
      {afterCards}
      {/* The entries start off screen and cost more than everything above them. */}
      <Deferred>
        <EntryList
          entries={listDayEntries(summary, intakeOutputs)}
          onOpenForm={openForm}
        />
      </Deferred>
    </>
  );
});

export function DayOverviewSection(props: Props): ReactElement {
  const query = useDayOverview(props.date);
  return (
    <QueryView query={query} skeletonRowCount={6}>
      {overview => <DayContent {...props} overview={overview} />}
    </QueryView>
  );
}
