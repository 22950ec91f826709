import { BackupError } from './backupError';
import {
  type BackupFieldName,
  type BackupRecord,
  type CollectionName,
  RECORD_SCHEMAS,
} from './recordSchemas';

export function parseRecord<Name extends CollectionName>(
  collection: Name,
  input: unknown,
  recordIndex: number,
): BackupRecord[Name] {
  const result = RECORD_SCHEMAS[collection].safeParse(input);
  if (result.success) {
    return result.data;
  }
  // zod types a path as any property key, but its first element is a key of the schema.
  const field = result.error.issues[0]?.path[0] as BackupFieldName | undefined;
  if (field === 'fileUri') {
    throw new BackupError({ cause: 'unsafePath' });
  }
  throw new BackupError({
    cause: 'invalidField',
    collection,
    recordIndex,
    field: field ?? null,
  });
}
