import { eq } from 'drizzle-orm';
import type {
  Parameter,
  ParameterPresetKey,
} from '../../domain/entities/parameter';
import type { Connection } from '../database';
import {
  deleteRecord,
  findRecord,
  ROW_ID,
  upsertRecord,
} from '../queryHelpers';
import { parameters } from '../schema/parameters.schema';

/** Includes archived parameters. */
export async function listParameters(
  connection: Connection,
): Promise<Parameter[]> {
  return connection.select().from(parameters).orderBy(ROW_ID);
}

export function findParameter(
  connection: Connection,
  id: string,
): Promise<Parameter | null> {
  return findRecord(connection, parameters, id);
}

export async function findPresetParameter(
  connection: Connection,
  presetKey: ParameterPresetKey,
): Promise<Parameter | null> {
  const [parameter] = await connection
    .select()
    .from(parameters)
    .where(eq(parameters.presetKey, presetKey));
  return parameter ?? null;
}

export function upsertParameter(
  connection: Connection,
  parameter: Parameter,
): Promise<void> {
  return upsertRecord(connection, parameters, parameter);
}

export function deleteParameter(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, parameters, id);
}
