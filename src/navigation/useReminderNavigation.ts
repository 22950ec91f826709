import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import { useServices } from '../hooks/useServices';
import { setSelectedDate } from '../store/selectedDate.slice';
import { useAppSelector } from '../store/store';
import type { RootScreenProps } from '../types/navigation.type';

/** Opens the screen for a tapped notification. The tab navigator calls this once. */
export function useReminderNavigation(): void {
  const navigation = useNavigation<RootScreenProps<'Tabs'>['navigation']>();
  const dispatch = useDispatch();
  const { reminders } = useServices();
  const hasChangedForm = useAppSelector(state => state.changedForms.count > 0);

  const openTarget = useEffectEvent((target: ReminderTarget) => {
    if (target.kind === 'occurrence') {
      const { eventId, occurrenceAt } = target;
      navigation.navigate('Occurrence', { eventId, occurrenceAt });
    } else if (target.kind === 'collection') {
      navigation.navigate('Collections');
    } else if (target.kind !== 'app' && !hasChangedForm) {
      // A changed form stays open, because iOS cannot present its discard question over a picker.
      dispatch(setSelectedDate(null));
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  });

  useEffect(
    () => reminders.subscribeToTaps(target => openTarget(target)),
    [reminders],
  );
}
