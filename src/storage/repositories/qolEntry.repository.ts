import { desc, lte } from 'drizzle-orm';
import type { QolEntry } from '../../domain/entities/qolEntry';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { deleteRecord, isInRange, upsertRecord } from '../queryHelpers';
import { qolEntries } from '../schema/diary.schema';

export async function listQolEntries(
  connection: Connection,
  range: DateRange,
): Promise<QolEntry[]> {
  return connection
    .select()
    .from(qolEntries)
    .where(isInRange(qolEntries.date, range))
    .orderBy(qolEntries.date);
}

export async function findQolEntry(
  connection: Connection,
  date: LocalDate,
): Promise<QolEntry | null> {
  const [entry] = await listQolEntries(connection, { from: date, to: date });
  return entry ?? null;
}

/** Returns the latest entry on or before `date`. */
export async function findLatestQolEntry(
  connection: Connection,
  date: LocalDate,
): Promise<QolEntry | null> {
  const [entry] = await connection
    .select()
    .from(qolEntries)
    .where(lte(qolEntries.date, date))
    .orderBy(desc(qolEntries.date))
    .limit(1);
  return entry ?? null;
}

/** Rejects when an entry with another id has the same date. */
export function upsertQolEntry(
  connection: Connection,
  entry: QolEntry,
): Promise<void> {
  return upsertRecord(connection, qolEntries, entry);
}

export function deleteQolEntry(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, qolEntries, id);
}
