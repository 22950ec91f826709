import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type View } from 'react-native';
import { ReminderFailureBanner } from '../../components/reminders/ReminderFailureBanner';
import { Screen, screenStyles } from '../../components/Screen';
import { TodayHeader } from '../../components/today/TodayHeader';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import type { TabScreenProps } from '../../types/navigation.type';
import { DayEventsSection } from '../agenda/DayEventsSection';
import { BackupPromptSection } from '../backup/BackupPromptSection';
import { CurrentCollectionSection } from '../care/CurrentCollectionSection';
import { RunningInfusionsSection } from '../nutrition/RunningInfusionsSection';
import { ParametersSection } from '../parameters/ParametersSection';
import { DateSection } from './DateSection';
import { DayOverviewSection } from './DayOverviewSection';

export function TodayScreen({
  navigation,
}: TabScreenProps<'Today'>): ReactElement {
  const { alias } = useProfile();
  const { selectedDate } = useSelectedDate();
  const isToday = useToday() === selectedDate;
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  // Over a quick-add button, the toast would turn a second tap into Undo.
  const quickAddCardsRef = useRef<View>(null);

  const header = (
    <TodayHeader
      alias={alias}
      onReportPress={() => navigation.navigate('Report')}
      onSettingsPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      header={header}
      isScrollable={false}
      toastAvoidedViewRef={quickAddCardsRef}
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={screenStyles.content}
      >
        <DateSection />
        <ReminderFailureBanner />
        {isToday && <RunningInfusionsSection />}
        <DayOverviewSection
          date={selectedDate}
          quickAddCardsRef={quickAddCardsRef}
          afterCards={
            <>
              {isToday && <CurrentCollectionSection />}
              <ParametersSection date={selectedDate} />
              {isToday && <BackupPromptSection />}
              <DayEventsSection date={selectedDate} />
            </>
          }
        />
      </ScrollView>
    </Screen>
  );
}
