import { count, max } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { findLatestDate } from '../../domain/backup/diaryContents';
import type { CollectionName } from '../../domain/backup/recordSchemas';
import type { DiaryRecords } from '../../domain/entities/diaryRecords';
import type { LocalDate } from '../../domain/time/localDate';
import { splitIntoChunks } from '../../helpers/array.helper';
import type { ProgressCounter } from '../../helpers/progress.helper';
import {
  BULK_CHUNK_SIZE,
  insertRecordChunk,
  type StoredRecord,
} from '../bulkRows';
import type { Connection } from '../database';
import { eventOutcomes, events, snoozes } from '../schema/agenda.schema';
import {
  collectionPeriods,
  intakeOutputs,
  qolEntries,
  quickAddSnapshots,
} from '../schema/diary.schema';
import {
  activeInfusions,
  nutritionEntries,
  prescriptions,
} from '../schema/nutrition.schema';
import { parameters, parameterValues } from '../schema/parameters.schema';
import { photos } from '../schema/photos.schema';
import { profiles } from '../schema/profile.schema';
import { reports } from '../schema/reports.schema';

/** The tables that a backup holds. A table precedes the tables that reference it. */
export const RECORD_TABLES: [CollectionName, SQLiteTable][] = [
  ['profile', profiles],
  ['prescriptions', prescriptions],
  ['nutritionEntries', nutritionEntries],
  ['activeInfusions', activeInfusions],
  ['intakeOutputs', intakeOutputs],
  ['qolEntries', qolEntries],
  ['parameters', parameters],
  ['parameterValues', parameterValues],
  ['events', events],
  ['eventOutcomes', eventOutcomes],
  ['collectionPeriods', collectionPeriods],
  ['photos', photos],
];

/** These describe the current records, so they are not backed up and do not outlive them. */
const DERIVED_TABLES = [quickAddSnapshots, reports, snoozes];

const ENTRY_TABLES = [
  intakeOutputs,
  nutritionEntries,
  qolEntries,
  parameterValues,
];

export async function deleteAllRecords(connection: Connection): Promise<void> {
  const recordTables = RECORD_TABLES.map(([, table]) => table).reverse();
  for (const table of [...DERIVED_TABLES, ...recordTables]) {
    await connection.delete(table);
  }
}

/** A collection that `records` omits ends up empty. */
export async function replaceAllRecords(
  connection: Connection,
  records: Partial<DiaryRecords>,
  advanceProgress?: ProgressCounter,
): Promise<void> {
  await deleteAllRecords(connection);
  for (const [collection, table] of RECORD_TABLES) {
    const rows: StoredRecord[] = [records[collection] ?? []].flat();
    for (const chunk of splitIntoChunks(rows, BULK_CHUNK_SIZE)) {
      await insertRecordChunk(connection, table, chunk);
      await advanceProgress?.(chunk.length);
    }
  }
}

export async function countRecords(
  connection: Connection,
): Promise<Map<CollectionName, number>> {
  const recordCounts = new Map<CollectionName, number>();
  for (const [collection, table] of RECORD_TABLES) {
    const row = await connection.select({ value: count() }).from(table).get();
    recordCounts.set(collection, row?.value ?? 0);
  }
  return recordCounts;
}

export async function findLastEntryDate(
  connection: Connection,
): Promise<LocalDate | null> {
  const dates: (LocalDate | null)[] = [];
  for (const table of ENTRY_TABLES) {
    const row = await connection
      .select({ date: max(table.date) })
      .from(table)
      .get();
    dates.push(row?.date ?? null);
  }
  return findLatestDate(dates);
}

/** The profile and the parameters that setup creates do not count as data. */
export async function hasRecordedData(
  connection: Connection,
): Promise<boolean> {
  for (const table of [...ENTRY_TABLES, photos, prescriptions, events]) {
    if (await connection.select({ id: table.id }).from(table).limit(1).get()) {
      return true;
    }
  }
  return false;
}

/** Rewrites the database file without its free pages. It cannot run in a transaction. */
export async function vacuumDatabase(connection: Connection): Promise<void> {
  await connection.executeSql('VACUUM', []);
}
