import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { EventValues } from '../../domain/agenda/eventChange';
import {
  createEditFormSchema,
  eventFormSchema,
  type EventFormValues,
  getEditFormValues,
  getNewEventFormValues,
} from '../../domain/agenda/eventForm';
import {
  getOccurrenceKey,
  type Occurrence,
} from '../../domain/agenda/occurrences';
import type { LocalDate } from '../../domain/time/localDate';
import type { RootScreenProps } from '../../types/navigation.type';
import { type AppForm, useAppForm } from '../useAppForm';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

export type EventForm = AppForm<EventFormValues, EventValues>;

/** Edits the event of `edited` from that occurrence onward. Without it, adds an event on `date`. */
export function useEventForm(edited?: Occurrence, date?: LocalDate): EventForm {
  const { t } = useLocalization();
  const { agenda } = useServices();
  const { generateId, getCurrentTime } = useDependencies();
  const navigation =
    useNavigation<RootScreenProps<'EventForm'>['navigation']>();
  const [newEventId] = useState(generateId);
  const [defaultValues] = useState(() =>
    edited
      ? getEditFormValues(edited)
      : getNewEventFormValues(getCurrentTime(), date),
  );

  return useAppForm({
    schema: edited ? createEditFormSchema(edited) : eventFormSchema,
    defaultValues,
    async onSave(values) {
      const undo = await (edited
        ? agenda.editEvent(getOccurrenceKey(edited), values)
        : agenda.addEvent(newEventId, values));
      return { message: t('agenda.toasts.saved'), undo };
    },
    // An edit can replace the occurrence that the previous screen shows.
    onLeave: () => navigation.popTo('Tabs'),
  });
}
