import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import type { Connection } from '../database';
import { ROW_ID } from '../queryHelpers';
import { activeInfusions } from '../schema/nutrition.schema';

export async function listActiveInfusions(
  connection: Connection,
): Promise<ActiveInfusion[]> {
  return connection.select().from(activeInfusions).orderBy(ROW_ID);
}
