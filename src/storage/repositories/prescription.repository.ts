import { and, gte, isNull, lte, or } from 'drizzle-orm';
import type { Prescription } from '../../domain/entities/prescription';
import type { DateRange } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { ROW_ID } from '../queryHelpers';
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
