import { between, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DateRange } from '../domain/time/localDate';
import type { Connection } from './database';

/** Orders rows by insertion. */
export const ROW_ID = sql`rowid`;

export function isInRange(dateColumn: SQLiteColumn, range: DateRange): SQL {
  return between(dateColumn, range.from, range.to);
}

/** Timestamps with different offsets do not sort as text. */
export function toEpochSeconds(timestampColumn: SQLiteColumn): SQL<number> {
  return sql`unixepoch(${timestampColumn})`;
}

export async function upsertRecord<
  Table extends SQLiteTable & { id: SQLiteColumn },
>(
  connection: Connection,
  table: Table,
  record: Table['$inferInsert'],
): Promise<void> {
  await connection
    .insert(table)
    .values(record)
    .onConflictDoUpdate({ target: table.id, set: record });
}
