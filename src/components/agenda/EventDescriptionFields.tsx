import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type AgendaEvent, EVENT_KINDS } from '../../domain/entities/event';
import type { EventForm } from '../../hooks/agenda/useEventForm';
import { useLocalization } from '../../hooks/useLocalization';
import { FieldCard } from '../FieldCard';
import { TextField } from '../form/TextField';
import { SegmentedControl } from '../SegmentedControl';
import { getEventAppearance } from './eventAppearance';

type Props = { form: EventForm };

export function EventDescriptionFields({ form }: Props): ReactElement {
  const { t } = useLocalization();
  const { control } = form;
  const [kind, suggestionKey] = useWatch({
    control,
    name: ['kind', 'suggestionKey'],
  });

  function handleKindChange(newKind: AgendaEvent['kind']): void {
    if (newKind !== kind) {
      form.changeValue('kind', newKind);
      form.changeValue('suggestionKey', null);
    }
  }

  function handleTitleChange(title: string): void {
    // The user has cleared the suggested title, or is typing over it.
    if (title.length <= 1) {
      form.changeValue('suggestionKey', null);
    }
  }

  return (
    <FieldCard
      {...getEventAppearance({ kind, suggestionKey })}
      title={t('agenda.form.what')}
    >
      <SegmentedControl
        accessibilityLabel={t('agenda.form.kind')}
        options={EVENT_KINDS.map(value => ({
          value,
          label: t(`agenda.kinds.${value}`),
        }))}
        value={kind}
        onChange={handleKindChange}
      />
      <TextField
        control={control}
        name="title"
        label={t('agenda.form.title')}
        onValueChange={handleTitleChange}
      />
      <TextField
        control={control}
        name="place"
        label={t('agenda.form.place')}
        placeholder={t('common.optional')}
      />
    </FieldCard>
  );
}
