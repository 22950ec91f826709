import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { AgendaEvent, EventOutcome } from '../entities/event';
import type { DateRange } from '../time/localDate';
import { parseWallClockTime, type WallClockTime } from '../time/wallClock';
import { listOccurrenceTimes } from './recurrence';

export type OccurrenceStatus = 'planned' | 'missed' | EventOutcome['status'];

export type Occurrence = {
  event: AgendaEvent;
  at: WallClockTime;
  status: OccurrenceStatus;
};

export type OccurrenceKey = Pick<EventOutcome, 'eventId' | 'occurrenceAt'>;

export type EventRecords = { events: AgendaEvent[]; outcomes: EventOutcome[] };

export type OccurrenceResolver = (
  event: AgendaEvent,
  at: WallClockTime,
) => Occurrence;

const MISSED_AFTER_HOURS = 24;

export function getOccurrenceKey({ event, at }: Occurrence): OccurrenceKey {
  return { eventId: event.id, occurrenceAt: at };
}

/** Returns a function that gives an occurrence its status at `now`. */
export function createOccurrenceResolver(
  outcomes: EventOutcome[],
  now: Date,
): OccurrenceResolver {
  const storedStatuses = new Map(
    outcomes.map(({ eventId, occurrenceAt, status }) => [
      `${occurrenceAt}:${eventId}`,
      status,
    ]),
  );
  const missedThreshold = addHours(now, -MISSED_AFTER_HOURS);

  return (event, at) => ({
    event,
    at,
    status:
      storedStatuses.get(`${at}:${event.id}`) ??
      (parseWallClockTime(at) <= missedThreshold ? 'missed' : 'planned'),
  });
}

/** Orders by time, earliest first. */
export function compareOccurrences(
  left: Occurrence,
  right: Occurrence,
): number {
  if (left.at === right.at) {
    return 0;
  }
  return left.at < right.at ? -1 : 1;
}

/** Returns every occurrence in `range`, earliest first. */
export function computeOccurrences(
  { events, outcomes }: EventRecords,
  range: DateRange,
  now: Date,
): Occurrence[] {
  const resolveOccurrence = createOccurrenceResolver(outcomes, now);
  return events
    .flatMap(event =>
      listOccurrenceTimes(event, range).map(at => resolveOccurrence(event, at)),
    )
    .sort(compareOccurrences);
}

export function hasOutcome({ status }: Occurrence): boolean {
  return status === 'done' || status === 'skipped';
}

export function isUpcomingConsultation(
  { event, at, status }: Occurrence,
  now: Date,
): boolean {
  return (
    isConsultation(event) &&
    status === 'planned' &&
    parseWallClockTime(at) > now
  );
}

/** An appointment at which the care team can read a report, unlike a delivery or a blood test. */
export function isConsultation({ kind, suggestionKey }: AgendaEvent): boolean {
  return (
    kind === 'appointment' &&
    suggestionKey !== 'delivery' &&
    suggestionKey !== 'bloodTest'
  );
}

export function computeReminderTime(
  at: WallClockTime,
  reminderMin: number,
): Date {
  return subMinutes(parseWallClockTime(at), reminderMin);
}
