import type { AgendaEvent, EventOutcome } from '../entities/event';
import type { Prescription } from '../entities/prescription';
import { getWeekday, type LocalDate } from '../time/localDate';
import {
  getDatePart,
  getTimePart,
  type WallClockTime,
} from '../time/wallClock';
import { getOutcomeKey } from './recordConsistency';
import type { BackupRecord } from './recordSchemas';

type BackupEvent = BackupRecord['events'];

/** Adds an outcome for each event whose `status` is `done`, unless it already has one. */
export function addDoneOutcomes(
  outcomes: EventOutcome[],
  events: BackupEvent[],
): EventOutcome[] {
  const existingKeys = new Set(outcomes.map(getOutcomeKey));
  const doneOutcomes = events
    .filter(event => event.status === 'done')
    .map(({ id, at }): EventOutcome => ({
      eventId: id,
      occurrenceAt: at,
      status: 'done',
    }))
    .filter(outcome => !existingKeys.has(getOutcomeKey(outcome)));
  return outcomes.concat(doneOutcomes);
}

function getSeriesKey({ kind, title, repeat, at }: AgendaEvent): string {
  const weekday = repeat === 'weekly' ? getWeekday(getDatePart(at)) : null;
  return JSON.stringify([kind, title, repeat, weekday, getTimePart(at)]);
}

/**
 * A file may hold one record for each occurrence of a series. A done or missed record
 * that a later one continues becomes a single event, so that the series repeats only once.
 */
export function convertPastOccurrences(events: BackupEvent[]): AgendaEvent[] {
  const latestTimes = new Map<string, WallClockTime>();
  for (const event of events) {
    const seriesKey = getSeriesKey(event);
    if (event.at > (latestTimes.get(seriesKey) ?? '')) {
      latestTimes.set(seriesKey, event.at);
    }
  }
  return events.map(({ status, ...event }) => {
    const isPast = status === 'done' || status === 'missed';
    const isLatest = event.at === latestTimes.get(getSeriesKey(event));
    return isPast && !isLatest ? { ...event, repeat: 'none' } : event;
  });
}

/** An `ended` prescription is scheduled until its `endDate`, so that date must not follow `latestDate`. */
export function limitEndDate(
  prescription: Prescription,
  latestDate: LocalDate,
): Prescription {
  const { status, endDate } = prescription;
  return status === 'ended' && endDate !== null && endDate > latestDate
    ? { ...prescription, endDate: latestDate }
    : prescription;
}
