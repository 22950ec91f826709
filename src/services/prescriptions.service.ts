import type { ActiveInfusion } from '../domain/entities/activeInfusion';
import type { Prescription } from '../domain/entities/prescription';
import {
  getDefaultEffectiveDate,
  type PrescriptionRevision,
  reassignEntry,
  reassignRecord,
  truncatePrescription,
} from '../domain/prescriptions/prescriptionChange';
import type { LocalDate } from '../domain/time/localDate';
import { getDatePart } from '../domain/time/wallClock';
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
  findPrescription,
  listPrescriptions,
  upsertPrescription,
} from '../storage/repositories/prescription.repository';
import { createReconcilingBinder } from './createReconcilingBinder';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type PrescriptionsService = {
  /** Returns every prescription, newest first. */
  listPrescriptions(): Promise<Prescription[]>;
  findPrescription(id: string): Promise<Prescription | null>;
  getDefaultEffectiveDate(prescription: Prescription): Promise<LocalDate>;
  savePrescription(prescription: Prescription): Promise<void>;
  /**
   * Ends `before` on the day before `effectiveDate` and starts `after` under a new id.
   * With the start date as `effectiveDate`, corrects the prescription in place.
   */
  changePrescription(
    revision: PrescriptionRevision,
    effectiveDate: LocalDate,
  ): Promise<void>;
  endPrescription(prescription: Prescription): Promise<void>;
  /** Keeps the prescription's entries. */
  deletePrescription(id: string): Promise<void>;
};

async function listPrescriptionInfusions(
  connection: Connection,
  prescriptionId: string,
  fromDate: LocalDate,
): Promise<ActiveInfusion[]> {
  return (await listActiveInfusions(connection)).filter(
    infusion =>
      infusion.prescriptionId === prescriptionId &&
      getDatePart(infusion.startAt) >= fromDate,
  );
}

/** A day whose records kept the old id would count both prescriptions. */
async function reassignRecords(
  connection: Connection,
  revision: PrescriptionRevision,
): Promise<void> {
  const { id } = revision.before;
  const { startDate } = revision.after;
  const entries = await listPrescriptionEntries(connection, id, startDate);
  for (const entry of entries) {
    await upsertNutritionEntry(connection, reassignEntry(entry, revision));
  }
  const infusions = await listPrescriptionInfusions(connection, id, startDate);
  for (const infusion of infusions) {
    await upsertActiveInfusion(connection, reassignRecord(infusion, revision));
  }
}

export function createPrescriptionsService(
  { database, dependencies, getToday }: ServiceContext,
  reminders: RemindersService,
): PrescriptionsService {
  const bindWrite = createReconcilingBinder(database, reminders);

  async function findDefaultEffectiveDate(
    connection: Connection,
    prescription: Prescription,
  ): Promise<LocalDate> {
    const today = getToday();
    const records = [
      ...(await listPrescriptionEntries(connection, prescription.id, today)),
      ...(await listPrescriptionInfusions(connection, prescription.id, today)),
    ];
    return getDefaultEffectiveDate(prescription, today, records.length > 0);
  }

  async function changePrescription(
    connection: Connection,
    { before, after }: PrescriptionRevision,
    effectiveDate: LocalDate,
  ): Promise<void> {
    const { startDate } = after;
    let revised = after;
    if (effectiveDate > startDate) {
      await upsertPrescription(
        connection,
        truncatePrescription({ ...before, startDate }, effectiveDate),
      );
      revised = {
        ...after,
        id: dependencies.generateId(),
        startDate: effectiveDate,
      };
    }
    await upsertPrescription(connection, revised);
    await reassignRecords(connection, { before, after: revised });
  }

  return {
    listPrescriptions: database.bindQuery(listPrescriptions),
    findPrescription: database.bindQuery(findPrescription),
    getDefaultEffectiveDate: database.bindQuery(findDefaultEffectiveDate),
    savePrescription: bindWrite(upsertPrescription),
    changePrescription: bindWrite(changePrescription),
    endPrescription: bindWrite((connection, prescription) =>
      upsertPrescription(connection, {
        ...prescription,
        status: 'ended',
        endDate: getToday(),
      }),
    ),
    deletePrescription: bindWrite(deletePrescription),
  };
}
