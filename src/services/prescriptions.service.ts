import type { Prescription } from '../domain/entities/prescription';
import {
  getDefaultEffectiveDate,
  type PrescriptionRevision,
} from '../domain/prescriptions/prescriptionChange';
import type { LocalDate } from '../domain/time/localDate';
import type { Connection } from '../storage/database';
import {
  deletePrescription,
  findPrescription,
  listPrescriptions,
  upsertPrescription,
} from '../storage/repositories/prescription.repository';
import {
  type AppliedChange,
  applyPrescriptionChange,
  loadPrescriptionRecords,
  revertPrescriptionChange,
} from './applyPrescriptionChange';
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
  ): Promise<AppliedChange>;
  revertChange(change: AppliedChange): Promise<void>;
  endPrescription(prescription: Prescription): Promise<void>;
  /** Keeps the prescription's entries. */
  deletePrescription(id: string): Promise<void>;
};

export function createPrescriptionsService(
  { database, dependencies, getToday }: ServiceContext,
  reminders: RemindersService,
): PrescriptionsService {
  const bindWrite = createReconcilingBinder(database, reminders);

  async function loadDefaultEffectiveDate(
    connection: Connection,
    prescription: Prescription,
  ): Promise<LocalDate> {
    const today = getToday();
    const { entries, infusions } = await loadPrescriptionRecords(
      connection,
      prescription.id,
      today,
    );
    const isUsedToday = entries.length > 0 || infusions.length > 0;
    return getDefaultEffectiveDate(prescription, today, isUsedToday);
  }

  return {
    listPrescriptions: database.bindQuery(listPrescriptions),
    findPrescription: database.bindQuery(findPrescription),
    getDefaultEffectiveDate: database.bindQuery(loadDefaultEffectiveDate),
    savePrescription: bindWrite(upsertPrescription),
    changePrescription: bindWrite((connection, revision, effectiveDate) =>
      applyPrescriptionChange(
        connection,
        revision,
        effectiveDate,
        dependencies.generateId(),
      ),
    ),
    revertChange: bindWrite(revertPrescriptionChange),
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
