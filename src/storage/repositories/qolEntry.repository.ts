import type { QolEntry } from '../../domain/entities/qolEntry';
import type { DateRange } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { isInRange } from '../queryHelpers';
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
