import { and, desc, eq, gte, isNull, lte, or } from 'drizzle-orm';
import type { Prescription } from '../../domain/entities/prescription';
import type { DateRange } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { ROW_ID, upsertRecord } from '../queryHelpers';
import { prescriptions } from '../schema/nutrition.schema';

/** Returns the prescriptions whose dates overlap `range`, oldest first. */
export async function listPrescriptionsInRange(
  connection: Connection,
  range: DateRange,
): Promise<Prescription[]> {
  return connection
    .select()
    .from(prescriptions)
    .where(
      and(
        lte(prescriptions.startDate, range.to),
        or(
          isNull(prescriptions.endDate),
          gte(prescriptions.endDate, range.from),
        ),
      ),
    )
    .orderBy(prescriptions.startDate, ROW_ID);
}

/** Returns every prescription, newest first. */
export async function listPrescriptions(
  connection: Connection,
): Promise<Prescription[]> {
  return connection
    .select()
    .from(prescriptions)
    .orderBy(desc(prescriptions.startDate), ROW_ID);
}

export async function findPrescription(
  connection: Connection,
  id: string,
): Promise<Prescription | null> {
  const prescription = await connection
    .select()
    .from(prescriptions)
    .where(eq(prescriptions.id, id))
    .get();
  return prescription ?? null;
}

export async function upsertPrescription(
  connection: Connection,
  prescription: Prescription,
): Promise<void> {
  await upsertRecord(connection, prescriptions, prescription);
}

export async function deletePrescription(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.delete(prescriptions).where(eq(prescriptions.id, id));
}
