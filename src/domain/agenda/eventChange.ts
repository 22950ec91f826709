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

type EventChangeResult = EventRecords & {
  /** The one of `events` that holds `newValues`. */
  newEvent: AgendaEvent | null;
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

/** Returns null when `event` has no occurrence on `date`. */
function moveOutcome(
  outcome: EventOutcome,
  event: AgendaEvent,
  date: LocalDate,
): EventOutcome | null {
  const occurrenceAt = joinDateAndTime(date, getTimePart(event.at));
  return hasOccurrenceAt(event, occurrenceAt)
    ? { ...outcome, eventId: event.id, occurrenceAt }
    : null;
}

/** Moving a single event to a past date corrects its record, so its outcome follows. */
function findCorrectedDate({
  event,
  newValues,
  today,
}: EventChange): LocalDate | null {
  const newDate = newValues && getDatePart(newValues.at);
  return event.repeat === 'none' && newDate !== null && newDate < today
    ? newDate
    : null;
}

/** A skipped single event that gets a new time is planned again, so that its reminder fires. */
function isRescheduled(change: EventChange, outcome: EventOutcome): boolean {
  return (
    outcome.status === 'skipped' &&
    change.event.repeat === 'none' &&
    change.newValues?.at !== change.event.at &&
    findCorrectedDate(change) === null
  );
}

function isPastOutcome(
  { occurrenceAt, status }: EventOutcome,
  today: LocalDate,
): boolean {
  const date = getDatePart(occurrenceAt);
  return date < today || (date === today && status === 'done');
}

/**
 * Returns the records that replace `event` and `outcomes`. An outcome moves to the new
 * occurrence on its date. Without one, a past outcome becomes a single event.
 */
export function computeEventChange(change: EventChange): EventChangeResult {
  const { event, occurrenceAt, outcomes, newValues, today, generateId } =
    change;
  const endedSeries = endSeriesBefore(event, occurrenceAt);
  const newEvent =
    newValues && createEvent(endedSeries ? generateId() : event.id, newValues);
  const correctedDate = findCorrectedDate(change);
  const records: EventRecords = {
    events: [endedSeries, newEvent].filter(record => record !== null),
    outcomes: [],
  };

  for (const outcome of outcomes) {
    const at = outcome.occurrenceAt;
    const date = correctedDate ?? getDatePart(at);
    const movedOutcome = newEvent && moveOutcome(outcome, newEvent, date);
    const isDeletedOccurrence = newEvent === null && at === occurrenceAt;

    if (movedOutcome && !isRescheduled(change, outcome)) {
      records.outcomes.push(movedOutcome);
    } else if (isPastOutcome(outcome, today) && !isDeletedOccurrence) {
      const eventId = generateId();
      records.events.push(
        createEvent(eventId, { ...event, ...SINGLE_EVENT_VALUES, at }),
      );
      records.outcomes.push({ ...outcome, eventId });
    }
  }
  return { ...records, newEvent };
}
