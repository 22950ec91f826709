import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import type { Connection } from '../database';
import {
  deleteRecord,
  findRecord,
  ROW_ID,
  upsertRecord,
} from '../queryHelpers';
import { activeInfusions } from '../schema/nutrition.schema';

export async function listActiveInfusions(
  connection: Connection,
): Promise<ActiveInfusion[]> {
  return connection.select().from(activeInfusions).orderBy(ROW_ID);
}

export function findActiveInfusion(
  connection: Connection,
  id: string,
): Promise<ActiveInfusion | null> {
  return findRecord(connection, activeInfusions, id);
}

export function upsertActiveInfusion(
  connection: Connection,
  infusion: ActiveInfusion,
): Promise<void> {
  return upsertRecord(connection, activeInfusions, infusion);
}

export function deleteActiveInfusion(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, activeInfusions, id);
}
