import {
  and,
  between,
  eq,
  gte,
  inArray,
  isNull,
  lte,
  min,
  or,
  sql,
} from 'drizzle-orm';
import { type AgendaEvent, REPEAT_RULES } from '../../domain/entities/event';
import type { DateRange } from '../../domain/time/localDate';
import type { WallClockTime } from '../../domain/time/wallClock';
import type { Connection } from '../database';
import { deleteRecord, findRecord, upsertRecord } from '../queryHelpers';
import { events } from '../schema/agenda.schema';

export function findEvent(
  connection: Connection,
  id: string,
): Promise<AgendaEvent | null> {
  return findRecord(connection, events, id);
}

/** Returns the single events in `range` and the series whose dates overlap it. */
export async function listEventsInRange(
  connection: Connection,
  range: DateRange,
): Promise<AgendaEvent[]> {
  const rangeEnd = `${range.to}T23:59`;
  const isSingleEventInRange = and(
    eq(events.repeat, 'none'),
    between(events.at, range.from, rangeEnd),
  );
  const isOverlappingSeries = and(
    inArray(events.repeat, ['daily', 'weekly']),
    lte(events.at, rangeEnd),
    or(isNull(events.endDate), gte(events.endDate, range.from)),
  );
  return connection
    .select()
    .from(events)
    .where(or(isSingleEventInRange, isOverlappingSeries))
    .orderBy(events.title);
}

export async function findFirstEventTime(
  connection: Connection,
): Promise<WallClockTime | null> {
  // The condition is always true, and lets SQLite read one index entry for each rule.
  const query = connection
    .select({ at: min(events.at) })
    .from(events)
    .where(inArray(events.repeat, REPEAT_RULES));
  return (await query.get())?.at ?? null;
}

export async function listEventsWithNotifications(
  connection: Connection,
): Promise<AgendaEvent[]> {
  // The partial index applies only to this literal condition.
  return connection
    .select()
    .from(events)
    .where(sql`${events.notificationIds} <> '[]'`);
}

export async function updateNotificationIds(
  connection: Connection,
  id: string,
  notificationIds: string[],
): Promise<void> {
  await connection
    .update(events)
    .set({ notificationIds })
    .where(eq(events.id, id));
}

export function upsertEvent(
  connection: Connection,
  event: AgendaEvent,
): Promise<void> {
  return upsertRecord(connection, events, event);
}

/** Also deletes the event's outcomes. */
export function deleteEvent(connection: Connection, id: string): Promise<void> {
  return deleteRecord(connection, events, id);
}
