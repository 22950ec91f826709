import type { DiaryRecords } from '../entities/diaryRecords';
import type { EventOutcome } from '../entities/event';
import { BackupError, type RecordProblem } from './backupError';
import type { CollectionName } from './recordSchemas';

const COLLECTIONS_WITH_IDS = [
  'prescriptions',
  'nutritionEntries',
  'activeInfusions',
  'intakeOutputs',
  'qolEntries',
  'parameters',
  'parameterValues',
  'events',
  'collectionPeriods',
  'photos',
] as const;

/** A separator leaves the photo directory, and NUL ends a native path early. */
const UNSAFE_PHOTO_ID_PATTERN = /[/\\\0]/;

export function getOutcomeKey({ eventId, occurrenceAt }: EventOutcome): string {
  return `${occurrenceAt} ${eventId}`;
}

/** `values` has one element for each record. As in SQL, nulls are all distinct. */
function assertUnique(
  collection: CollectionName,
  field: RecordProblem['field'],
  values: (string | null)[],
): void {
  const seenValues = new Set<string | null>();
  values.forEach((value, recordIndex) => {
    if (value !== null && seenValues.has(value)) {
      const cause = 'duplicateValue';
      throw new BackupError({ cause, collection, recordIndex, field });
    }
    seenValues.add(value);
  });
}

function assertReferencesExist(
  collection: CollectionName,
  field: RecordProblem['field'],
  referencedIds: string[],
  targets: { id: string }[],
): void {
  const targetIds = new Set(targets.map(target => target.id));
  const recordIndex = referencedIds.findIndex(id => !targetIds.has(id));
  if (recordIndex !== -1) {
    const cause = 'danglingReference';
    throw new BackupError({ cause, collection, recordIndex, field });
  }
}

/**
 * Checks the rules that span records. A `prescriptionId` is not checked,
 * because an entry keeps it after its prescription is deleted.
 */
export function assertRecordsConsistent(records: DiaryRecords): void {
  const { qolEntries, parameters, parameterValues, events, eventOutcomes } =
    records;

  if (records.photos.some(photo => UNSAFE_PHOTO_ID_PATTERN.test(photo.id))) {
    throw new BackupError({ cause: 'unsafePath' });
  }
  for (const collection of COLLECTIONS_WITH_IDS) {
    const ids = records[collection].map(record => record.id);
    assertUnique(collection, 'id', ids);
  }
  assertUnique(
    'qolEntries',
    'date',
    qolEntries.map(entry => entry.date),
  );
  assertUnique(
    'parameters',
    'presetKey',
    parameters.map(parameter => parameter.presetKey),
  );
  assertUnique(
    'eventOutcomes',
    'occurrenceAt',
    eventOutcomes.map(getOutcomeKey),
  );
  assertReferencesExist(
    'parameterValues',
    'parameterId',
    parameterValues.map(value => value.parameterId),
    parameters,
  );
  assertReferencesExist(
    'eventOutcomes',
    'eventId',
    eventOutcomes.map(outcome => outcome.eventId),
    events,
  );
}
