import { and, desc, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import type { ParameterValue } from '../../domain/entities/parameter';
import {
  CONVERSION_FRACTION_DIGITS,
  type UnitConversion,
} from '../../domain/parameters/units';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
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
import { parameterValues } from '../schema/parameters.schema';

const { date: dateColumn, ...valueColumns } = getTableColumns(parameterValues);
const CHRONOLOGICAL_ORDER = [
  dateColumn,
  toEpochSeconds(parameterValues.at),
  ROW_ID,
];

/** Returns the values of `parameterId`, or of every parameter when it is omitted, oldest first. */
export function listParameterValues(
  connection: Connection,
  range: DateRange,
  parameterId?: string,
): Promise<ParameterValue[]> {
  const parameterCondition =
    parameterId === undefined
      ? undefined
      : eq(parameterValues.parameterId, parameterId);
  const query = connection
    .select(valueColumns)
    .from(parameterValues)
    .where(and(parameterCondition, isInRange(dateColumn, range)))
    .orderBy(...CHRONOLOGICAL_ORDER);
  return listPlainRows(valueColumns, query);
}

export async function findLatestParameterValue(
  connection: Connection,
  parameterId: string,
  maximumDate: LocalDate,
): Promise<ParameterValue | null> {
  const value = await connection
    .select(valueColumns)
    .from(parameterValues)
    .where(
      and(
        eq(parameterValues.parameterId, parameterId),
        lte(dateColumn, maximumDate),
      ),
    )
    .orderBy(...CHRONOLOGICAL_ORDER.map(desc))
    .limit(1)
    .get();
  return value ?? null;
}

/** Returns the newest `limit` values, newest first. */
export async function listRecentParameterValues(
  connection: Connection,
  parameterId: string,
  limit: number,
): Promise<ParameterValue[]> {
  return connection
    .select(valueColumns)
    .from(parameterValues)
    .where(eq(parameterValues.parameterId, parameterId))
    .orderBy(...CHRONOLOGICAL_ORDER.map(desc))
    .limit(limit);
}

export function findParameterValue(
  connection: Connection,
  id: string,
): Promise<ParameterValue | null> {
  return findTimestampedRecord(connection, parameterValues, id);
}

export function upsertParameterValue(
  connection: Connection,
  value: ParameterValue,
): Promise<void> {
  return upsertRecord(connection, parameterValues, value);
}

export function deleteParameterValue(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, parameterValues, id);
}

export async function convertParameterValues(
  connection: Connection,
  parameterId: string,
  { factor, offset }: UnitConversion,
): Promise<void> {
  await connection
    .update(parameterValues)
    .set({
      value: sql`round(${parameterValues.value} * ${factor} + ${offset}, ${CONVERSION_FRACTION_DIGITS})`,
    })
    .where(eq(parameterValues.parameterId, parameterId));
}
