import { eq } from 'drizzle-orm';
import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import type { Connection } from '../database';
import { ROW_ID, upsertRecord } from '../queryHelpers';
import { activeInfusions } from '../schema/nutrition.schema';

export async function listActiveInfusions(
  connection: Connection,
): Promise<ActiveInfusion[]> {
  return connection.select().from(activeInfusions).orderBy(ROW_ID);
}

export async function findActiveInfusion(
  connection: Connection,
  id: string,
): Promise<ActiveInfusion | null> {
  const infusion = await connection
    .select()
    .from(activeInfusions)
    .where(eq(activeInfusions.id, id))
    .get();
  return infusion ?? null;
}

export async function upsertActiveInfusion(
  connection: Connection,
  infusion: ActiveInfusion,
): Promise<void> {
  await upsertRecord(connection, activeInfusions, infusion);
}

export async function deleteActiveInfusion(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.delete(activeInfusions).where(eq(activeInfusions.id, id));
}
