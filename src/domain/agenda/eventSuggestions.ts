import type { EVENT_SUGGESTION_KEYS } from '../entities/event';
import type { EventFormValues } from './eventForm';

export type EventSuggestionKey = (typeof EVENT_SUGGESTION_KEYS)[number];

type Suggestion = Pick<EventFormValues, 'kind' | 'repeat' | 'reminderMin'>;

/** What each suggestion fills in besides the title. The date and time stay the user's. */
export const EVENT_SUGGESTIONS: Record<EventSuggestionKey, Suggestion> = {
  fridge: { kind: 'treatment', repeat: 'daily', reminderMin: '0' },
  connect: { kind: 'treatment', repeat: 'daily', reminderMin: '15' },
  dressing: { kind: 'treatment', repeat: 'weekly', reminderMin: '0' },
  lineLock: { kind: 'treatment', repeat: 'daily', reminderMin: '0' },
  bloodTest: { kind: 'appointment', repeat: 'none', reminderMin: '60' },
  delivery: { kind: 'appointment', repeat: 'none', reminderMin: '60' },
  clinic: { kind: 'appointment', repeat: 'none', reminderMin: '1440' },
};
