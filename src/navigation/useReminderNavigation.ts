import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import { useServices } from '../hooks/useServices';
import { setSelectedDate } from '../store/selectedDate.slice';
import type { RootScreenProps } from '../types/navigation.type';

/** Opens the screen for a tapped notification. The tab navigator calls this once. */
export function useReminderNavigation(): void {
  const navigation = useNavigation<RootScreenProps<'Tabs'>['navigation']>();
  const dispatch = useDispatch();
  const { reminders } = useServices();

  const openTarget = useEffectEvent((target: ReminderTarget) => {
    if (target.kind === 'occurrence') {
      const { eventId, occurrenceAt } = target;
      navigation.navigate('Occurrence', { eventId, occurrenceAt });
    } else if (target.kind === 'collection') {
      navigation.navigate('Collections');
    } else if (target.kind !== 'app') {
      dispatch(setSelectedDate(null));
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  });

  useEffect(
    () => reminders.subscribeToTaps(target => openTarget(target)),
    [reminders],
  );
}
