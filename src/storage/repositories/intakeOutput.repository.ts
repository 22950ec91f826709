import { getTableColumns } from 'drizzle-orm';
import type { IntakeOutput } from '../../domain/entities/intakeOutput';
import type { DateRange } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { isInRange, ROW_ID, toEpochSeconds } from '../queryHelpers';
import { intakeOutputs } from '../schema/diary.schema';

const { date: dateColumn, ...entryColumns } = getTableColumns(intakeOutputs);

/** Returns the entries by date, then by instant. */
export async function listIntakeOutputs(
  connection: Connection,
  range: DateRange,
): Promise<IntakeOutput[]> {
  return connection
    .select(entryColumns)
    .from(intakeOutputs)
    .where(isInRange(dateColumn, range))
    .orderBy(dateColumn, toEpochSeconds(intakeOutputs.at), ROW_ID);
}
