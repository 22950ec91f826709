import type { ActiveInfusion } from '../domain/entities/activeInfusion';
import type { NutritionEntry } from '../domain/entities/nutritionEntry';
import {
  type PrescriptionRevision,
  reassignEntry,
  reassignRecord,
  truncatePrescription,
} from '../domain/prescriptions/prescriptionChange';
import type { LocalDate } from '../domain/time/localDate';
import { getDatePart } from '../domain/time/wallClock';
import { copyPrescriptionSnoozes } from '../notifications/snoozes';
import type { Connection } from '../storage/database';
import {
  listActiveInfusions,
  upsertActiveInfusion,
} from '../storage/repositories/activeInfusion.repository';
import {
  listPrescriptionEntries,
  upsertNutritionEntry,
} from '../storage/repositories/nutritionEntry.repository';
import {
  deletePrescription,
  upsertPrescription,
} from '../storage/repositories/prescription.repository';

type PrescriptionRecords = {
  entries: NutritionEntry[];
  infusions: ActiveInfusion[];
};

/** `after` is the prescription as stored, which has a new id unless it was corrected in place. */
export type AppliedChange = PrescriptionRevision & {
  originalRecords: PrescriptionRecords;
};

export async function loadPrescriptionRecords(
  connection: Connection,
  prescriptionId: string,
  fromDate: LocalDate,
): Promise<PrescriptionRecords> {
  const entries = await listPrescriptionEntries(
    connection,
    prescriptionId,
    fromDate,
  );
  const infusions = (await listActiveInfusions(connection)).filter(
    infusion =>
      infusion.prescriptionId === prescriptionId &&
      getDatePart(infusion.startAt) >= fromDate,
  );
  return { entries, infusions };
}

async function saveRecords(
  connection: Connection,
  { entries, infusions }: PrescriptionRecords,
): Promise<void> {
  for (const entry of entries) {
    await upsertNutritionEntry(connection, entry);
  }
  for (const infusion of infusions) {
    await upsertActiveInfusion(connection, infusion);
  }
}

/** `newId` is unused when `effectiveDate` is the start date. */
export async function applyPrescriptionChange(
  connection: Connection,
  { before, after }: PrescriptionRevision,
  effectiveDate: LocalDate,
  newId: string,
): Promise<AppliedChange> {
  const { startDate } = after;
  const revision = { before, after };
  if (effectiveDate > startDate) {
    await upsertPrescription(
      connection,
      truncatePrescription({ ...before, startDate }, effectiveDate),
    );
    revision.after = { ...after, id: newId, startDate: effectiveDate };
  }
  await upsertPrescription(connection, revision.after);

  // A day whose records kept the old id would count both prescriptions.
  const originalRecords = await loadPrescriptionRecords(
    connection,
    before.id,
    effectiveDate,
  );
  await saveRecords(connection, {
    entries: originalRecords.entries.map(entry =>
      reassignEntry(entry, revision),
    ),
    infusions: originalRecords.infusions.map(infusion =>
      reassignRecord(infusion, revision),
    ),
  });
  await copyPrescriptionSnoozes(connection, revision);
  return { ...revision, originalRecords };
}

export async function revertPrescriptionChange(
  connection: Connection,
  { before, after, originalRecords }: AppliedChange,
): Promise<void> {
  if (after.id !== before.id) {
    await deletePrescription(connection, after.id);
  }
  await upsertPrescription(connection, before);
  await saveRecords(connection, originalRecords);
}
