import { parseRecord } from './parseRecord';
import type { CollectionName } from './recordSchemas';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

function omitNull(_key: string, value: unknown): unknown {
  return value ?? undefined;
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns a stored record as JSON, or throws the `BackupError` that its import would. */
export function serializeRecord(
  collection: CollectionName,
  record: unknown,
  recordIndex: number,
): string {
  const validRecord = parseRecord(collection, record, recordIndex);
  // One character outside ASCII would double the memory that the file's text takes on import.
  return JSON.stringify(validRecord, omitNull).replace(
    NON_ASCII_PATTERN,
    escapeCodeUnit,
  );
}
