import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TodayHeader } from '../../components/today/TodayHeader';
import { useProfile } from '../../hooks/useProfile';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { TabScreenProps } from '../../types/navigation.type';
import { DayEventsSection } from '../agenda/DayEventsSection';
import { BackupPromptSection } from '../backup/BackupPromptSection';
import { RunningCollectionSection } from '../care/RunningCollectionSection';
import { NutritionSection } from '../nutrition/NutritionSection';
import { RunningInfusionsSection } from '../nutrition/RunningInfusionsSection';
import { UnrecordedYesterdaySection } from '../nutrition/UnrecordedYesterdaySection';
import { ParametersSection } from '../parameters/ParametersSection';

export function TodayScreen({
  navigation,
}: TabScreenProps<'Today'>): ReactElement {
  const { alias } = useProfile();
  const { selectedDate } = useSelectedDate();
  const query = useServiceQuery(['todaySummary', selectedDate], services =>
    services.summaries.getDailySummary(selectedDate),
  );
  const header = (
    <TodayHeader
      alias={alias}
      onReportPress={() => navigation.navigate('Report')}
      onSettingsPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen header={header}>
      <RunningInfusionsSection />
      <RunningCollectionSection />
      <UnrecordedYesterdaySection />
      <QueryView query={query}>
        {summary => <NutritionSection summary={summary} />}
      </QueryView>
      <ParametersSection date={selectedDate} />
      <BackupPromptSection />
      <DayEventsSection date={selectedDate} />
    </Screen>
  );
}
