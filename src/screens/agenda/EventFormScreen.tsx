import type { ReactElement } from 'react';
import { EventDescriptionFields } from '../../components/agenda/EventDescriptionFields';
import { EventReminderFields } from '../../components/agenda/EventReminderFields';
import { EventScheduleFields } from '../../components/agenda/EventScheduleFields';
import { EventSuggestions } from '../../components/agenda/EventSuggestions';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { NoteField } from '../../components/form/NoteField';
import { ListCard } from '../../components/ListCard';
import type { Occurrence } from '../../domain/agenda/occurrences';
import type { LocalDate } from '../../domain/time/localDate';
import { useEventForm } from '../../hooks/agenda/useEventForm';
import { useLocalization } from '../../hooks/useLocalization';
import type { RootScreenProps } from '../../types/navigation.type';
import { OccurrenceLoader } from './OccurrenceLoader';

type Props = { edited?: Occurrence; date?: LocalDate };

function EventEditor({ edited, date }: Props): ReactElement {
  const { t } = useLocalization();
  const form = useEventForm(edited, date);

  return (
    <FormScreen
      title={t(edited ? 'agenda.form.editTitle' : 'agenda.form.newTitle')}
      form={form}
    >
      {!edited && <EventSuggestions form={form} />}
      {edited && edited.event.repeat !== 'none' && (
        <Banner variant="info" title={t('agenda.form.seriesNotice')} />
      )}
      <EventDescriptionFields form={form} />
      <EventScheduleFields form={form} />
      <EventReminderFields form={form} />
      <ListCard>
        <NoteField control={form.control} name="notes" />
      </ListCard>
    </FormScreen>
  );
}

export function EventFormScreen({
  route,
}: RootScreenProps<'EventForm'>): ReactElement {
  const { eventId, occurrenceAt, date } = route.params;
  if (!eventId || !occurrenceAt) {
    return <EventEditor date={date} />;
  }
  return (
    <OccurrenceLoader occurrenceKey={{ eventId, occurrenceAt }} isSnapshot>
      {occurrence => <EventEditor edited={occurrence} />}
    </OccurrenceLoader>
  );
}
