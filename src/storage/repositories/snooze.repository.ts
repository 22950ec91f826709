import { inArray } from 'drizzle-orm';
import type { Connection } from '../database';
import { upsertRecord } from '../queryHelpers';
import { snoozes } from '../schema/agenda.schema';

/** A reminder at a stored time: a snoozed notification, or the test reminder. */
export type Snooze = typeof snoozes.$inferSelect;

export async function listSnoozes(connection: Connection): Promise<Snooze[]> {
  return connection.select().from(snoozes);
}

export function upsertSnooze(
  connection: Connection,
  snooze: Snooze,
): Promise<void> {
  return upsertRecord(connection, snoozes, snooze);
}

export async function deleteSnoozes(
  connection: Connection,
  ids: string[],
): Promise<void> {
  await connection.delete(snoozes).where(inArray(snoozes.id, ids));
}
