import {
  computeOccurrences,
  createOccurrenceResolver,
  type EventRecords,
  isConsultation,
  type Occurrence,
  type OccurrenceKey,
} from '../../domain/agenda/occurrences';
import { hasOccurrenceAt } from '../../domain/agenda/recurrence';
import type { AgendaEvent } from '../../domain/entities/event';
import {
  addDaysToDate,
  countRangeDays,
  createRangeEndingOn,
  type DateRange,
  type LocalDate,
  parseLocalDate,
} from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import type { Connection } from '../database';
import {
  deleteEvent,
  findEvent,
  findFirstEventTime,
  listEventsInRange,
  upsertEvent,
} from './event.repository';
import {
  deleteOutcome,
  findOutcome,
  listOutcomesInRange,
  upsertOutcome,
} from './eventOutcome.repository';

type LatestOccurrencesQuery = {
  /** Defaults to the date of the first event. */
  firstDate?: LocalDate;
  lastDate: LocalDate;
  limit: number;
  now: Date;
  includesEvent?(event: AgendaEvent): boolean;
  includesOccurrence(occurrence: Occurrence): boolean;
};

const INITIAL_SEARCH_DAY_COUNT = 7;

export async function loadEventRecords(
  connection: Connection,
  range: DateRange,
): Promise<EventRecords> {
  return {
    events: await listEventsInRange(connection, range),
    outcomes: await listOutcomesInRange(connection, range),
  };
}

/** Returns every occurrence in `range` with its status at `now`, earliest first. */
export async function listOccurrences(
  connection: Connection,
  range: DateRange,
  now: Date,
): Promise<Occurrence[]> {
  const records = await loadEventRecords(connection, range);
  return computeOccurrences(records, range, now);
}

/** Returns null when the event was deleted or no longer occurs at that time. */
export async function findOccurrence(
  connection: Connection,
  key: OccurrenceKey,
  now: Date,
): Promise<Occurrence | null> {
  const event = await findEvent(connection, key.eventId);
  if (!event || !hasOccurrenceAt(event, key.occurrenceAt)) {
    return null;
  }
  const outcome = await findOutcome(connection, key);
  const resolveOccurrence = createOccurrenceResolver(
    outcome ? [outcome] : [],
    now,
  );
  return resolveOccurrence(event, key.occurrenceAt);
}

/** Returns the latest matches first. It searches backwards in ranges that double in length. */
export async function listLatestOccurrences(
  connection: Connection,
  {
    firstDate,
    lastDate,
    limit,
    now,
    includesEvent = () => true,
    includesOccurrence,
  }: LatestOccurrencesQuery,
): Promise<Occurrence[]> {
  const firstEventTime = await findFirstEventTime(connection);
  if (firstEventTime === null) {
    return [];
  }
  const earliestDate = firstDate ?? getDatePart(firstEventTime);
  let matches: Occurrence[] = [];
  let range = createRangeEndingOn(lastDate, INITIAL_SEARCH_DAY_COUNT);

  while (matches.length < limit && range.to >= earliestDate) {
    const events = (await listEventsInRange(connection, range)).filter(
      includesEvent,
    );
    if (events.length > 0) {
      const outcomes = await listOutcomesInRange(connection, range);
      const occurrences = computeOccurrences({ events, outcomes }, range, now);
      matches = matches.concat(
        occurrences.filter(includesOccurrence).reverse(),
      );
    }
    range = createRangeEndingOn(
      addDaysToDate(range.from, -1),
      2 * countRangeDays(range),
    );
  }
  return matches.filter(({ at }) => at >= earliestDate).slice(0, limit);
}

/** Returns the latest consultation from `firstDate` to yesterday that was not skipped, even if it was not marked done. */
export async function findLastAppointment(
  connection: Connection,
  today: LocalDate,
  firstDate: LocalDate,
): Promise<Occurrence | null> {
  const [appointment] = await listLatestOccurrences(connection, {
    firstDate,
    lastDate: addDaysToDate(today, -1),
    limit: 1,
    now: parseLocalDate(today),
    includesEvent: isConsultation,
    includesOccurrence: ({ status }) => status !== 'skipped',
  });
  return appointment ?? null;
}

/** Calling it again with the arguments swapped undoes the replacement. */
export async function replaceEventRecords(
  connection: Connection,
  oldRecords: EventRecords,
  newRecords: EventRecords,
): Promise<void> {
  for (const outcome of oldRecords.outcomes) {
    await deleteOutcome(connection, outcome);
  }
  for (const { id } of oldRecords.events) {
    // Deleting an event that is only updated would also delete its earlier outcomes.
    if (!newRecords.events.some(event => event.id === id)) {
      await deleteEvent(connection, id);
    }
  }
  for (const event of newRecords.events) {
    await upsertEvent(connection, event);
  }
  for (const outcome of newRecords.outcomes) {
    await upsertOutcome(connection, outcome);
  }
}
