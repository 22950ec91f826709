import { count, desc, getTableColumns, max } from 'drizzle-orm';
import type { EntryTemplate } from '../../domain/diary/quickAdd';
import type { IntakeOutput } from '../../domain/entities/intakeOutput';
import type { DateRange } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { listPlainRows } from '../listPlainRows';
import {
  deleteRecord,
  findTimestampedRecord,
  isInRange,
  ROW_ID,
  toEpochSeconds,
  upsertRecord,
} from '../queryHelpers';
import { intakeOutputs } from '../schema/diary.schema';

const { date: dateColumn, ...entryColumns } = getTableColumns(intakeOutputs);

/** Returns the entries by date, then by instant. */
export function listIntakeOutputs(
  connection: Connection,
  range: DateRange,
): Promise<IntakeOutput[]> {
  const query = connection
    .select(entryColumns)
    .from(intakeOutputs)
    .where(isInRange(dateColumn, range))
    .orderBy(dateColumn, toEpochSeconds(intakeOutputs.at), ROW_ID);
  return listPlainRows(entryColumns, query);
}

/** Returns the distinct entries of `range`, most used first, then most recently used. */
export async function listEntryTemplates(
  connection: Connection,
  range: DateRange,
): Promise<EntryTemplate[]> {
  const { kind, drinkType, nappyContent, volumeMl } = intakeOutputs;
  return connection
    .select({ kind, drinkType, nappyContent, volumeMl })
    .from(intakeOutputs)
    .where(isInRange(dateColumn, range))
    .groupBy(kind, drinkType, nappyContent, volumeMl)
    .orderBy(desc(count()), desc(max(dateColumn)), volumeMl, drinkType);
}

export function findIntakeOutput(
  connection: Connection,
  id: string,
): Promise<IntakeOutput | null> {
  return findTimestampedRecord(connection, intakeOutputs, id);
}

export function upsertIntakeOutput(
  connection: Connection,
  entry: IntakeOutput,
): Promise<void> {
  return upsertRecord(connection, intakeOutputs, entry);
}

export function deleteIntakeOutput(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, intakeOutputs, id);
}
