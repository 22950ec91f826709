import { differenceInHours } from 'date-fns/differenceInHours';
import type { AgendaEvent } from '../entities/event';
import { addDaysToDate, type LocalDate, toLocalDate } from '../time/localDate';
import { getDatePart, parseWallClockTime } from '../time/wallClock';
import {
  compareOccurrences,
  createOccurrenceResolver,
  type EventRecords,
  type Occurrence,
  type OccurrenceResolver,
} from './occurrences';
import { generateOccurrenceTimes, listOccurrenceTimes } from './recurrence';

/** A missed occurrence stays at the top of the list for this long, unless its series has a newer one. */
const RECENTLY_MISSED_DAY_COUNT = 7;

const CARRY_OVER_HOURS = 12;

/** The first date whose records `listCurrentOccurrences` reads. */
export function getListStartDate(today: LocalDate): LocalDate {
  return addDaysToDate(today, -RECENTLY_MISSED_DAY_COUNT);
}

function listNextPlanned(
  event: AgendaEvent,
  today: LocalDate,
  resolveOccurrence: OccurrenceResolver,
): Occurrence[] {
  for (const at of generateOccurrenceTimes(event, addDaysToDate(today, 1))) {
    const occurrence = resolveOccurrence(event, at);
    if (occurrence.status === 'planned') {
      return [occurrence];
    }
  }
  return [];
}

/**
 * Returns, for each event, its planned occurrences up to today. An event with none
 * contributes its next planned occurrence, and its latest one if that was recently missed.
 */
export function listCurrentOccurrences(
  { events, outcomes }: EventRecords,
  now: Date,
): Occurrence[] {
  const today = toLocalDate(now);
  const recentRange = { from: getListStartDate(today), to: today };
  const resolveOccurrence = createOccurrenceResolver(outcomes, now);

  function selectOccurrences(event: AgendaEvent): Occurrence[] {
    const recent = listOccurrenceTimes(event, recentRange).map(at =>
      resolveOccurrence(event, at),
    );
    const planned = recent.filter(({ status }) => status === 'planned');
    if (planned.length > 0) {
      return planned;
    }
    return [
      ...recent.slice(-1).filter(({ status }) => status === 'missed'),
      ...listNextPlanned(event, today, resolveOccurrence),
    ];
  }

  return events.flatMap(selectOccurrences).sort(compareOccurrences);
}

/**
 * Splits what remains to do on Today. Last night's occurrences stay for `CARRY_OVER_HOURS`,
 * or care given after midnight would be marked on tonight's and cancel its reminder.
 */
export function selectRemainingOccurrences(
  occurrences: Occurrence[],
  now: Date,
): { fromYesterday: Occurrence[]; fromToday: Occurrence[] } {
  const today = toLocalDate(now);
  const planned = occurrences.filter(({ status }) => status === 'planned');
  return {
    fromYesterday: planned.filter(
      ({ at }) =>
        getDatePart(at) < today &&
        differenceInHours(now, parseWallClockTime(at)) < CARRY_OVER_HOURS,
    ),
    fromToday: planned.filter(({ at }) => getDatePart(at) === today),
  };
}
