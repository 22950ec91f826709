import { splitIntoChunks, sumNumbers } from '../../helpers/array.helper';
import { createProgressCounter } from '../../helpers/progress.helper';
import type { ProgressListener } from '../../types/files.type';
import type { DiaryRecords } from '../entities/diaryRecords';
import type { Timestamp } from '../time/timestamp';
import { BackupError } from './backupError';
import type { BackupDocument } from './parseDocument';
import { parseRecord } from './parseRecord';
import { assertRecordsConsistent } from './recordConsistency';
import type { BackupRecord, CollectionName } from './recordSchemas';
import { addDoneOutcomes, convertPastOccurrences } from './recordStatuses';
import { backupTimestampSchema } from './timeSchemas';

export type ParsedBackup = {
  /** Null when the file has no valid `exportedAt`, which no record depends on. */
  exportedAt: Timestamp | null;
  isAppLockEnabled: boolean;
  records: DiaryRecords;
};

const VALIDATION_CHUNK_SIZE = 500;

const OPTIONAL_COLLECTIONS: CollectionName[] = [
  'activeInfusions',
  'eventOutcomes',
  'collectionPeriods',
];

async function parseRecords(
  document: BackupDocument,
  onProgress: ProgressListener,
): Promise<DiaryRecords> {
  const recordCounts = Object.values(document)
    .filter(Array.isArray)
    .map(inputs => inputs.length);
  const advanceProgress = createProgressCounter(
    sumNumbers(recordCounts),
    onProgress,
  );

  async function parseCollection<Name extends CollectionName>(
    collection: Name,
  ): Promise<BackupRecord[Name][]> {
    const defaultInputs = OPTIONAL_COLLECTIONS.includes(collection) ? [] : null;
    const inputs: unknown = document[collection] ?? defaultInputs;
    if (!Array.isArray(inputs)) {
      throw new BackupError({ cause: 'invalidCollection', collection });
    }
    const records: BackupRecord[Name][] = [];
    for (const chunk of splitIntoChunks(inputs, VALIDATION_CHUNK_SIZE)) {
      for (const input of chunk) {
        records.push(parseRecord(collection, input, records.length));
      }
      await advanceProgress(chunk.length);
    }
    return records;
  }

  const profile = parseRecord('profile', document.profile, 0);
  const events = await parseCollection('events');
  return {
    profile,
    prescriptions: await parseCollection('prescriptions'),
    nutritionEntries: await parseCollection('nutritionEntries'),
    activeInfusions: await parseCollection('activeInfusions'),
    intakeOutputs: await parseCollection('intakeOutputs'),
    qolEntries: await parseCollection('qolEntries'),
    parameters: await parseCollection('parameters'),
    parameterValues: await parseCollection('parameterValues'),
    events: convertPastOccurrences(events),
    eventOutcomes: addDoneOutcomes(
      await parseCollection('eventOutcomes'),
      events,
    ),
    collectionPeriods: await parseCollection('collectionPeriods'),
    photos: await parseCollection('photos'),
  };
}

/** Returns records that the database accepts, or rejects with a `BackupError`. */
export async function parseBackup(
  document: BackupDocument,
  onProgress: ProgressListener,
): Promise<ParsedBackup> {
  const records = await parseRecords(document, onProgress);
  assertRecordsConsistent(records);
  return {
    exportedAt:
      backupTimestampSchema.safeParse(document.exportedAt).data ?? null,
    isAppLockEnabled: document.isAppLockEnabled === true,
    records,
  };
}
