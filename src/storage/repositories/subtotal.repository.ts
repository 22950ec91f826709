import { and, count, gte, lt, type SQL, sql } from 'drizzle-orm';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { DatedSubtotal } from '../../domain/summary/periodSummary';
import {
  addDaysToDate,
  type DateRange,
  toLocalDate,
} from '../../domain/time/localDate';
import type { Connection } from '../database';
import { listPlainRows } from '../listPlainRows';
import { isInRange, toEpochSeconds } from '../queryHelpers';
import { intakeOutputs } from '../schema/diary.schema';

/** Zone offsets span 26 hours, so an entry's own date is within two days of its date in any zone. */
const ZONE_MARGIN_DAYS = 2;

function selectSubtotals(
  connection: Connection,
  condition: SQL | undefined,
): Promise<DatedSubtotal[]> {
  const { date, kind, drinkType, nappyContent, volumeMl } = intakeOutputs;
  const fields = {
    date,
    kind,
    drinkType,
    nappyContent,
    entryCount: count(),
    measuredCount: count(volumeMl),
    volumeMl: sql<number | null>`sum(${volumeMl})`,
  };
  const query = connection
    .select(fields)
    .from(intakeOutputs)
    .where(condition)
    .groupBy(date, kind, drinkType, nappyContent);
  return listPlainRows(fields, query);
}

export function listDailySubtotals(
  connection: Connection,
  range: DateRange,
): Promise<DatedSubtotal[]> {
  return selectSubtotals(connection, isInRange(intakeOutputs.date, range));
}

/** Sums the entries from `start`, inclusive, to `end`, exclusive. */
export function listSubtotalsBetween(
  connection: Connection,
  start: Date,
  end: Date,
): Promise<DatedSubtotal[]> {
  const indexRange = {
    from: addDaysToDate(toLocalDate(start), -ZONE_MARGIN_DAYS),
    to: addDaysToDate(toLocalDate(end), ZONE_MARGIN_DAYS),
  };
  const epochSeconds = toEpochSeconds(intakeOutputs.at);
  return selectSubtotals(
    connection,
    and(
      isInRange(intakeOutputs.date, indexRange),
      gte(epochSeconds, getUnixTime(start)),
      lt(epochSeconds, getUnixTime(end)),
    ),
  );
}
