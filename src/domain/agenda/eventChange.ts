import type { AgendaEvent, EventOutcome } from '../entities/event';
import { addDaysToDate, type LocalDate } from '../time/localDate';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type WallClockTime,
} from '../time/wallClock';
import type { EventRecords } from './occurrences';
import { findPreviousOccurrenceTime, hasOccurrenceAt } from './recurrence';

/** The fields of an event that the user edits. */
export type EventValues = Omit<AgendaEvent, 'id' | 'notificationIds'>;

type EventChange = {
  event: AgendaEvent;
  /** The first occurrence that the change applies to. */
  occurrenceAt: WallClockTime;
  /** The outcomes of `event` from `occurrenceAt` onward. */
  outcomes: EventOutcome[];
  /** Null deletes the occurrences. */
  newValues: EventValues | null;
  today: LocalDate;
  generateId(): string;
};

const SINGLE_EVENT_VALUES = {
  repeat: 'none',
  repeatIntervalDays: null,
  repeatWeekdays: null,
  endDate: null,
} as const;

export function createEvent(id: string, values: EventValues): AgendaEvent {
  return { ...values, id, notificationIds: [] };
}

/** Returns null when no occurrence precedes `occurrenceAt`. */
function endSeriesBefore(
  event: AgendaEvent,
  occurrenceAt: WallClockTime,
): AgendaEvent | null {
  return findPreviousOccurrenceTime(event, occurrenceAt) === null
    ? null
    : { ...event, endDate: addDaysToDate(getDatePart(occurrenceAt), -1) };
}

/** Returns null when `event` has no occurrence on the date of `outcome`. */
function moveOutcome(
  outcome: EventOutcome,
  event: AgendaEvent,
): EventOutcome | null {
  const occurrenceAt = joinDateAndTime(
    getDatePart(outcome.occurrenceAt),
    getTimePart(event.at),
  );
  return hasOccurrenceAt(event, occurrenceAt)
    ? { ...outcome, eventId: event.id, occurrenceAt }
    : null;
}

/**
 * Returns the records that replace `event` and `outcomes`. An outcome moves to the new
 * occurrence on its date. Without one, care that was already done becomes a single event.
 */
export function computeEventChange({
  event,
  occurrenceAt,
  outcomes,
  newValues,
  today,
  generateId,
}: EventChange): EventRecords {
  const endedSeries = endSeriesBefore(event, occurrenceAt);
  const newEvent =
    newValues && createEvent(endedSeries ? generateId() : event.id, newValues);
  const records: EventRecords = {
    events: [endedSeries, newEvent].filter(record => record !== null),
    outcomes: [],
  };

  for (const outcome of outcomes) {
    const at = outcome.occurrenceAt;
    const movedOutcome = newEvent && moveOutcome(outcome, newEvent);
    const isPastCare = outcome.status === 'done' && getDatePart(at) <= today;

    if (movedOutcome) {
      records.outcomes.push(movedOutcome);
    } else if (isPastCare && at !== occurrenceAt) {
      const eventId = generateId();
      records.events.push(
        createEvent(eventId, { ...event, ...SINGLE_EVENT_VALUES, at }),
      );
      records.outcomes.push({ ...outcome, eventId });
    }
  }
  return records;
}
