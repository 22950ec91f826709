import type { Appearance, IconName } from '../../constants/appearance';
import type { ToneName } from '../../constants/theme';
import type { EventSuggestionKey } from '../../domain/agenda/eventSuggestions';
import type { OccurrenceStatus } from '../../domain/agenda/occurrences';
import type { AgendaEvent } from '../../domain/entities/event';

const KIND_APPEARANCE: Record<AgendaEvent['kind'], Appearance> = {
  appointment: { icon: 'stethoscope', tone: 'blue' },
  treatment: { icon: 'medical-bag', tone: 'primary' },
};

export const SUGGESTION_ICONS: Record<EventSuggestionKey, IconName> = {
  fridge: 'fridge-outline',
  connect: 'iv-bag',
  dressing: 'bandage',
  lineLock: 'needle',
  bloodTest: 'test-tube',
  delivery: 'truck-delivery-outline',
  clinic: 'stethoscope',
};

export const STATUS_TONES: Record<OccurrenceStatus, ToneName> = {
  planned: 'blue',
  done: 'primary',
  missed: 'danger',
  skipped: 'neutral',
};

export function getEventAppearance({
  kind,
  suggestionKey,
}: Pick<AgendaEvent, 'kind' | 'suggestionKey'>): Appearance {
  const { icon, tone } = KIND_APPEARANCE[kind];
  return { icon: suggestionKey ? SUGGESTION_ICONS[suggestionKey] : icon, tone };
}
