import { eq, gte } from 'drizzle-orm';
import type { CollectionPeriod } from '../../domain/entities/collectionPeriod';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { collectionPeriods } from '../schema/diary.schema';

/** The longest period, plus the largest difference between two zones. */
const LOOKBACK_DAY_COUNT = 4;

export async function findCollectionPeriod(
  connection: Connection,
  id: string,
): Promise<CollectionPeriod | null> {
  const query = connection
    .select()
    .from(collectionPeriods)
    .where(eq(collectionPeriods.id, id));
  return (await query.get()) ?? null;
}

/** Includes every period that ends on or after `date`. */
export async function listRecentCollectionPeriods(
  connection: Connection,
  date: LocalDate,
): Promise<CollectionPeriod[]> {
  return connection
    .select()
    .from(collectionPeriods)
    .where(
      gte(collectionPeriods.startAt, addDaysToDate(date, -LOOKBACK_DAY_COUNT)),
    );
}
