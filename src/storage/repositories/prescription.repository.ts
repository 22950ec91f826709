import { and, desc, gte, isNull, lte, or } from 'drizzle-orm';
import type { Prescription } from '../../domain/entities/prescription';
import type { DateRange } from '../../domain/time/localDate';
import type { Connection } from '../database';
import {
  deleteRecord,
  findRecord,
  ROW_ID,
  upsertRecord,
} from '../queryHelpers';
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

export function findPrescription(
  connection: Connection,
  id: string,
): Promise<Prescription | null> {
  return findRecord(connection, prescriptions, id);
}

export function upsertPrescription(
  connection: Connection,
  prescription: Prescription,
): Promise<void> {
  return upsertRecord(connection, prescriptions, prescription);
}

export function deletePrescription(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, prescriptions, id);
}
