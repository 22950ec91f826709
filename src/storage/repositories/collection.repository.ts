import { desc, gte } from 'drizzle-orm';
import {
  type CollectionResult,
  type CollectionTotals,
  computeCollectionResult,
  getCollectionEnd,
  isCollectionRunning,
} from '../../domain/care/collection';
import type { CollectionPeriod } from '../../domain/entities/collectionPeriod';
import {
  addDaysToDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import type { Connection } from '../database';
import {
  deleteRecord,
  findRecord,
  toEpochSeconds,
  upsertRecord,
} from '../queryHelpers';
import { collectionPeriods } from '../schema/diary.schema';
import { listSubtotalsBetween } from './subtotal.repository';

/** The longest period, plus the largest difference between two zones. */
const LOOKBACK_DAY_COUNT = 4;

export function findCollectionPeriod(
  connection: Connection,
  id: string,
): Promise<CollectionPeriod | null> {
  return findRecord(connection, collectionPeriods, id);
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

/** Returns every period, newest first. */
export async function listCollectionPeriods(
  connection: Connection,
): Promise<CollectionPeriod[]> {
  return connection
    .select()
    .from(collectionPeriods)
    .orderBy(desc(toEpochSeconds(collectionPeriods.startAt)));
}

export function upsertCollectionPeriod(
  connection: Connection,
  period: CollectionPeriod,
): Promise<void> {
  return upsertRecord(connection, collectionPeriods, period);
}

export function deleteCollectionPeriod(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, collectionPeriods, id);
}

async function loadTotals(
  connection: Connection,
  period: CollectionPeriod,
): Promise<CollectionTotals> {
  const subtotals = await listSubtotalsBetween(
    connection,
    new Date(period.startAt),
    getCollectionEnd(period),
  );
  return { period, subtotals };
}

/** Compares each selected period with the latest finished one that started before it. */
async function selectResults(
  connection: Connection,
  now: Date,
  isSelected: (period: CollectionPeriod) => boolean,
): Promise<CollectionResult[]> {
  const periods = await listCollectionPeriods(connection);
  const results: CollectionResult[] = [];
  for (const period of periods.filter(isSelected)) {
    const previousPeriod = periods
      .slice(periods.indexOf(period) + 1)
      .find(earlier => !isCollectionRunning(earlier, now));
    const previousTotals = previousPeriod
      ? await loadTotals(connection, previousPeriod)
      : null;
    results.push(
      computeCollectionResult(
        await loadTotals(connection, period),
        previousTotals,
      ),
    );
  }
  return results;
}

export async function findCollectionResult(
  connection: Connection,
  id: string,
  now: Date,
): Promise<CollectionResult | null> {
  const [result] = await selectResults(
    connection,
    now,
    period => period.id === id,
  );
  return result ?? null;
}

/** Returns the finished collections that overlap `range`, newest first. */
export function listFinishedCollectionResults(
  connection: Connection,
  range: DateRange,
  now: Date,
): Promise<CollectionResult[]> {
  return selectResults(
    connection,
    now,
    period =>
      !isCollectionRunning(period, now) &&
      getDatePart(period.startAt) <= range.to &&
      toLocalDate(getCollectionEnd(period)) >= range.from,
  );
}
