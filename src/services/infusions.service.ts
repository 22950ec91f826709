import type { ActiveInfusion } from '../domain/entities/activeInfusion';
import type { Prescription } from '../domain/entities/prescription';
import { createInfusion } from '../domain/nutrition/infusion';
import { getDatePart } from '../domain/time/wallClock';
import type { Connection } from '../storage/database';
import {
  deleteActiveInfusion,
  findActiveInfusion,
  listActiveInfusions,
  upsertActiveInfusion,
} from '../storage/repositories/activeInfusion.repository';
import { deleteNutritionEntry } from '../storage/repositories/nutritionEntry.repository';
import { createReconcilingBinder } from './createReconcilingBinder';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

/** An id is either running or recorded, never both. `NutritionService.saveEntry` finishes an infusion. */
export type InfusionsService = {
  listRunningInfusions(): Promise<ActiveInfusion[]>;
  findInfusion(id: string): Promise<ActiveInfusion | null>;
  /** Returns the infusion that already started today for `prescription`, if there is one. */
  startInfusion(prescription: Prescription): Promise<ActiveInfusion>;
  /** Also removes the entry that has the infusion's id, which undoes Finish. */
  saveInfusion(infusion: ActiveInfusion): Promise<void>;
  discardInfusion(id: string): Promise<void>;
};

async function saveInfusion(
  connection: Connection,
  infusion: ActiveInfusion,
): Promise<void> {
  await deleteNutritionEntry(connection, infusion.id);
  await upsertActiveInfusion(connection, infusion);
}

export function createInfusionsService(
  { database, dependencies, getToday }: ServiceContext,
  reminders: RemindersService,
): InfusionsService {
  const bindWrite = createReconcilingBinder(database, reminders);

  async function startInfusion(
    connection: Connection,
    prescription: Prescription,
  ): Promise<ActiveInfusion> {
    const runningInfusion = (await listActiveInfusions(connection)).find(
      ({ prescriptionId, startAt }) =>
        prescriptionId === prescription.id &&
        getDatePart(startAt) === getToday(),
    );
    if (runningInfusion) {
      return runningInfusion;
    }
    const infusion = createInfusion(
      dependencies.generateId(),
      prescription,
      dependencies.getCurrentTime(),
    );
    await upsertActiveInfusion(connection, infusion);
    return infusion;
  }

  return {
    listRunningInfusions: database.bindQuery(listActiveInfusions),
    findInfusion: database.bindQuery(findActiveInfusion),
    startInfusion: bindWrite(startInfusion),
    saveInfusion: bindWrite(saveInfusion),
    discardInfusion: bindWrite(deleteActiveInfusion),
  };
}
