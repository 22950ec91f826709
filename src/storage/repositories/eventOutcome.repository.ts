import { and, between, eq, gte, max, type SQL } from 'drizzle-orm';
import type { OccurrenceKey } from '../../domain/agenda/occurrences';
import type { EventOutcome } from '../../domain/entities/event';
import type { DateRange } from '../../domain/time/localDate';
import type { WallClockTime } from '../../domain/time/wallClock';
import type { Connection } from '../database';
import { eventOutcomes } from '../schema/agenda.schema';

function matchesKey({ eventId, occurrenceAt }: OccurrenceKey): SQL | undefined {
  return and(
    eq(eventOutcomes.eventId, eventId),
    eq(eventOutcomes.occurrenceAt, occurrenceAt),
  );
}

export async function findOutcome(
  connection: Connection,
  key: OccurrenceKey,
): Promise<EventOutcome | null> {
  const query = connection.select().from(eventOutcomes).where(matchesKey(key));
  return (await query.get()) ?? null;
}

export async function listOutcomesInRange(
  connection: Connection,
  range: DateRange,
): Promise<EventOutcome[]> {
  return connection
    .select()
    .from(eventOutcomes)
    .where(
      between(eventOutcomes.occurrenceAt, range.from, `${range.to}T23:59`),
    );
}

/** Returns the outcomes of one event from `occurrenceAt` onward. */
export async function listOutcomesFrom(
  connection: Connection,
  { eventId, occurrenceAt }: OccurrenceKey,
): Promise<EventOutcome[]> {
  return connection
    .select()
    .from(eventOutcomes)
    .where(
      and(
        eq(eventOutcomes.eventId, eventId),
        gte(eventOutcomes.occurrenceAt, occurrenceAt),
      ),
    );
}

export async function findLastOutcomeTime(
  connection: Connection,
): Promise<WallClockTime | null> {
  const query = connection
    .select({ at: max(eventOutcomes.occurrenceAt) })
    .from(eventOutcomes);
  return (await query.get())?.at ?? null;
}

export async function upsertOutcome(
  connection: Connection,
  outcome: EventOutcome,
): Promise<void> {
  await connection
    .insert(eventOutcomes)
    .values(outcome)
    .onConflictDoUpdate({
      target: [eventOutcomes.eventId, eventOutcomes.occurrenceAt],
      set: { status: outcome.status },
    });
}

export async function deleteOutcome(
  connection: Connection,
  key: OccurrenceKey,
): Promise<void> {
  await connection.delete(eventOutcomes).where(matchesKey(key));
}
