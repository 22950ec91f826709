import { REPLACEMENT_CHARACTER } from './parseBackup';
import { parseRecord } from './parseRecord';
import type { CollectionName } from './recordSchemas';

function omitNull(_key: string, value: unknown): unknown {
  return value ?? undefined;
}

/**
 * Returns a stored record as JSON, or throws the `BackupError` that its import would.
 * Null fields are omitted, which nearly halves the file.
 */
export function serializeRecord(
  collection: CollectionName,
  record: unknown,
  recordIndex: number,
): string {
  const json = JSON.stringify(
    parseRecord(collection, record, recordIndex),
    omitNull,
  );
  return json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}
