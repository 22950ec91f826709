import {
  and,
  count,
  eq,
  getTableColumns,
  isNotNull,
  ne,
  sql,
} from 'drizzle-orm';
import type { IntakeOutput } from '../../domain/entities/intakeOutput';
import {
  groupParameterSeries,
  type ParameterSeries,
} from '../../domain/report/parameterSeries';
import type {
  BristolCount,
  ReportRecords,
} from '../../domain/report/reportData';
import { createRangeFrom, type DateRange } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { isInRange, toEpochSeconds } from '../queryHelpers';
import { intakeOutputs, qolEntries } from '../schema/diary.schema';
import { nutritionEntries } from '../schema/nutrition.schema';
import { parameterValues } from '../schema/parameters.schema';
import { photos } from '../schema/photos.schema';
import { listFinishedCollectionResults } from './collection.repository';
import { listOccurrences } from './occurrence.repository';
import { listParameters } from './parameter.repository';
import { listParameterValues } from './parameterValue.repository';
import { listPhotosInRange } from './photo.repository';
import { listPrescriptionsInRange } from './prescription.repository';
import { findProfile } from './profile.repository';

const { date: dateColumn, ...entryColumns } = getTableColumns(intakeOutputs);

const OBSERVATION_TABLES = [
  nutritionEntries,
  intakeOutputs,
  qolEntries,
  parameterValues,
  photos,
];

/** Counts the days of `range` that have at least one observation. */
export async function countRecordedDays(
  connection: Connection,
  range: DateRange,
): Promise<number> {
  const dates = new Set<string>();
  for (const table of OBSERVATION_TABLES) {
    const rows = await connection
      .selectDistinct({ date: table.date })
      .from(table)
      .where(isInRange(table.date, range));
    rows.forEach(row => dates.add(row.date));
  }
  return dates.size;
}

async function listIntakeOutputsWithNotes(
  connection: Connection,
  range: DateRange,
): Promise<IntakeOutput[]> {
  return connection
    .select(entryColumns)
    .from(intakeOutputs)
    .where(and(isInRange(dateColumn, range), ne(intakeOutputs.notes, '')))
    .orderBy(dateColumn, toEpochSeconds(intakeOutputs.at));
}

async function countStoolsByBristolType(
  connection: Connection,
  range: DateRange,
): Promise<BristolCount[]> {
  const { kind, bristol } = intakeOutputs;
  return connection
    .select({ bristol: sql<number>`${bristol}`, stoolCount: count() })
    .from(intakeOutputs)
    .where(
      and(isInRange(dateColumn, range), eq(kind, 'stool'), isNotNull(bristol)),
    )
    .groupBy(bristol)
    .orderBy(bristol);
}

export async function listParameterSeries(
  connection: Connection,
  range: DateRange,
): Promise<ParameterSeries[]> {
  return groupParameterSeries(
    await listParameters(connection),
    await listParameterValues(connection, range),
  );
}

export async function loadReportRecords(
  connection: Connection,
  range: DateRange,
  now: Date,
): Promise<ReportRecords> {
  const profile = await findProfile(connection);
  if (profile === null) {
    throw new Error('A report requires a profile');
  }
  return {
    profile,
    prescriptions: await listPrescriptionsInRange(
      connection,
      createRangeFrom(range.from),
    ),
    parameterSeries: await listParameterSeries(connection, range),
    intakeOutputsWithNotes: await listIntakeOutputsWithNotes(connection, range),
    bristolCounts: await countStoolsByBristolType(connection, range),
    collectionResults: await listFinishedCollectionResults(
      connection,
      range,
      now,
    ),
    occurrences: await listOccurrences(connection, range, now),
    photos: await listPhotosInRange(connection, range),
  };
}
