import { and, desc, eq, getTableColumns, lte } from 'drizzle-orm';
import type { ParameterValue } from '../../domain/entities/parameter';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import type { Connection } from '../database';
import {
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
export async function listParameterValues(
  connection: Connection,
  range: DateRange,
  parameterId?: string,
): Promise<ParameterValue[]> {
  const parameterCondition =
    parameterId === undefined
      ? undefined
      : eq(parameterValues.parameterId, parameterId);
  return connection
    .select(valueColumns)
    .from(parameterValues)
    .where(and(parameterCondition, isInRange(dateColumn, range)))
    .orderBy(...CHRONOLOGICAL_ORDER);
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

export function upsertParameterValue(
  connection: Connection,
  value: ParameterValue,
): Promise<void> {
  return upsertRecord(connection, parameterValues, value);
}
