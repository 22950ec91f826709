import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ReminderBanner } from '../../components/reminders/ReminderBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import type { LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import type { TabScreenProps } from '../../types/navigation.type';
import { AgendaListView } from './AgendaListView';
import { AgendaMonthView } from './AgendaMonthView';

const VIEWS = ['list', 'month'] as const;

type AgendaView = (typeof VIEWS)[number];

export function AgendaScreen({
  navigation,
}: TabScreenProps<'Agenda'>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const [view, setView] = useState<AgendaView>('list');
  // Undefined follows the current day.
  const [chosenDate, setChosenDate] = useState<LocalDate>();

  function openEventForm(): void {
    navigation.navigate('EventForm', {
      date: view === 'month' ? chosenDate : undefined,
    });
  }

  return (
    <TabScreen
      title={t('common.tabs.Agenda')}
      headerAction={
        <IconButton
          icon="calendar-plus"
          accessibilityLabel={t('agenda.addEvent')}
          onPress={openEventForm}
        />
      }
    >
      <ReminderBanner />
      <SegmentedControl<AgendaView>
        accessibilityLabel={t('agenda.view')}
        options={VIEWS.map(value => ({
          value,
          label: t(`agenda.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'list' ? (
        <AgendaListView onAddEvent={openEventForm} />
      ) : (
        <AgendaMonthView
          selectedDate={chosenDate ?? today}
          onSelectDate={date =>
            setChosenDate(date === today ? undefined : date)
          }
          onAddEvent={openEventForm}
        />
      )}
    </TabScreen>
  );
}
