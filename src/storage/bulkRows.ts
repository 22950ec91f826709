// drizzle spends longer on each value than SQLite does, so bulk transfers use the driver directly.
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlValue } from '../types/sql.type';
import type { Connection } from './database';

/** Keeps the widest table under SQLite's limit of 32,766 parameters in a statement. */
export const BULK_CHUNK_SIZE = 500;

export type StoredRecord = Record<string, unknown>;

type Field = { name: string; column: SQLiteColumn };

function listWritableFields(table: SQLiteTable): Field[] {
  return Object.entries(getTableColumns(table))
    .map(([name, column]) => ({ name, column }))
    .filter(({ column }) => column.generated === undefined);
}

function joinColumnNames(fields: Field[]): string {
  return fields.map(({ column }) => `"${column.name}"`).join(', ');
}

function encodeValue({ name, column }: Field, record: StoredRecord): SqlValue {
  const value = record[name] ?? null;
  // drizzle types the result as unknown.
  return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
}

function decodeRow(fields: Field[], row: SqlValue[]): StoredRecord {
  const record: StoredRecord = {};
  fields.forEach(({ name, column }, index) => {
    const value = row[index];
    record[name] = value === null ? null : column.mapFromDriverValue(value);
  });
  return record;
}

/** `records` holds from 1 to `BULK_CHUNK_SIZE` records. */
export async function insertRecordChunk(
  connection: Connection,
  table: SQLiteTable,
  records: StoredRecord[],
): Promise<void> {
  const fields = listWritableFields(table);
  const rowPlaceholders = `(${fields.map(() => '?').join(',')})`;
  const placeholders = records.map(() => rowPlaceholders).join(',');
  await connection.executeSql(
    `insert into "${getTableName(table)}" (${joinColumnNames(fields)}) values ${placeholders}`,
    records.flatMap(record => fields.map(field => encodeValue(field, record))),
  );
}

/** Passes all records of `table` to `onChunk` in insertion order, which breaks ties in lists. */
export async function readRecordChunks(
  connection: Connection,
  table: SQLiteTable,
  onChunk: (records: StoredRecord[]) => Promise<void>,
): Promise<void> {
  const fields = listWritableFields(table);
  const query = `select ${joinColumnNames(fields)}, rowid from "${getTableName(table)}" where rowid > ? order by rowid limit ${BULK_CHUNK_SIZE}`;

  let rows = await connection.executeSql(query, [0]);
  while (rows.length > 0) {
    await onChunk(rows.map(row => decodeRow(fields, row)));
    const lastRowId = Number(rows.at(-1)?.at(-1));
    rows = await connection.executeSql(query, [lastRowId]);
  }
}
