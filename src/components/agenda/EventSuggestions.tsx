import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  EVENT_SUGGESTIONS,
  type EventSuggestionKey,
} from '../../domain/agenda/eventSuggestions';
import { EVENT_SUGGESTION_KEYS } from '../../domain/entities/event';
import type { EventForm } from '../../hooks/agenda/useEventForm';
import { useLocalization } from '../../hooks/useLocalization';
import { ScrollingChipGroup } from '../ScrollingChipGroup';
import { SUGGESTION_ICONS } from './eventAppearance';

type Props = { form: EventForm };

export function EventSuggestions({ form }: Props): ReactElement {
  const { t } = useLocalization();
  const selectedKey = useWatch({
    control: form.control,
    name: 'suggestionKey',
  });

  function applySuggestion(key: EventSuggestionKey): void {
    const { kind, repeat, reminderMin } = EVENT_SUGGESTIONS[key];
    form.changeValue('suggestionKey', key);
    form.changeValue('title', t(`agenda.suggestions.${key}`));
    form.changeValue('kind', kind);
    form.changeValue('repeat', repeat);
    form.changeValue('reminderMin', reminderMin);
  }

  return (
    <ScrollingChipGroup
      accessibilityLabel={t('agenda.form.suggestions')}
      options={EVENT_SUGGESTION_KEYS.map(key => ({
        value: key,
        label: t(`agenda.suggestions.${key}`),
        icon: SUGGESTION_ICONS[key],
      }))}
      value={selectedKey}
      onChange={applySuggestion}
    />
  );
}
