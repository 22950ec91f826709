import { between, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DateRange } from '../domain/time/localDate';
import type { Connection } from './database';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** Orders rows by insertion. */
export const ROW_ID = sql`rowid`;

export function isInRange(dateColumn: SQLiteColumn, range: DateRange): SQL {
  return between(dateColumn, range.from, range.to);
}

/** Timestamps with different offsets do not sort as text. */
export function toEpochSeconds(timestampColumn: SQLiteColumn): SQL<number> {
  return sql`unixepoch(${timestampColumn})`;
}

export async function findRecord<Table extends TableWithId>(
  connection: Connection,
  table: Table,
  id: string,
): Promise<Table['$inferSelect'] | null> {
  const [record] = await connection
    .select()
    .from(table)
    .where(eq(table.id, id));
  return record ?? null;
}

/** For a table whose `date` column is generated from a timestamp, and is no field of its entity. */
export async function findTimestampedRecord<
  Table extends TableWithId & { date: SQLiteColumn },
>(
  connection: Connection,
  table: Table,
  id: string,
): Promise<Omit<Table['$inferSelect'], 'date'> | null> {
  const row = await findRecord(connection, table, id);
  if (row === null) {
    return null;
  }
  const { date, ...record } = row;
  return record;
}

export async function upsertRecord<Table extends TableWithId>(
  connection: Connection,
  table: Table,
  record: Table['$inferInsert'],
): Promise<void> {
  await connection
    .insert(table)
    .values(record)
    .onConflictDoUpdate({ target: table.id, set: record });
}

export async function deleteRecord(
  connection: Connection,
  table: TableWithId,
  id: string,
): Promise<void> {
  await connection.delete(table).where(eq(table.id, id));
}
