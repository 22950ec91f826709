import { eq, type SQL } from 'drizzle-orm';
import type {
  Parameter,
  ParameterPresetKey,
} from '../../domain/entities/parameter';
import type { Connection } from '../database';
import { ROW_ID, upsertRecord } from '../queryHelpers';
import { parameters } from '../schema/parameters.schema';

/** Includes archived parameters. */
export async function listParameters(
  connection: Connection,
): Promise<Parameter[]> {
  return connection.select().from(parameters).orderBy(ROW_ID);
}

async function selectParameter(
  connection: Connection,
  condition: SQL,
): Promise<Parameter | null> {
  const parameter = await connection
    .select()
    .from(parameters)
    .where(condition)
    .get();
  return parameter ?? null;
}

export function findParameter(
  connection: Connection,
  id: string,
): Promise<Parameter | null> {
  return selectParameter(connection, eq(parameters.id, id));
}

export function findPresetParameter(
  connection: Connection,
  presetKey: ParameterPresetKey,
): Promise<Parameter | null> {
  return selectParameter(connection, eq(parameters.presetKey, presetKey));
}

export function upsertParameter(
  connection: Connection,
  parameter: Parameter,
): Promise<void> {
  return upsertRecord(connection, parameters, parameter);
}

export async function deleteParameter(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.delete(parameters).where(eq(parameters.id, id));
}
