import type { ActiveInfusion } from '../domain/entities/activeInfusion';
import type { NutritionType } from '../domain/entities/category';
import type { NutritionEntry } from '../domain/entities/nutritionEntry';
import type { NutritionDayRecords } from '../domain/nutrition/entryDrafts';
import { createFinishedEntry } from '../domain/nutrition/entryFactories';
import { listEffectivePrescriptions } from '../domain/prescriptions/prescriptionSchedule';
import type { LocalDate } from '../domain/time/localDate';
import type { Connection } from '../storage/database';
import {
  deleteActiveInfusion,
  findActiveInfusion,
  listActiveInfusions,
} from '../storage/repositories/activeInfusion.repository';
import {
  deleteNutritionEntry,
  findNutritionEntry,
  listNutritionEntries,
  upsertNutritionEntry,
} from '../storage/repositories/nutritionEntry.repository';
import { listPrescriptionsInRange } from '../storage/repositories/prescription.repository';
import { createReconcilingBinder } from './createReconcilingBinder';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type NutritionService = {
  getDayRecords(
    type: NutritionType,
    date: LocalDate,
  ): Promise<NutritionDayRecords>;
  /** For the id of a running infusion, returns the unsaved entry that would finish it now. */
  findEditableEntry(id: string): Promise<NutritionEntry | null>;
  /** Also removes the running infusion that has the entry's id, and returns that infusion. */
  saveEntry(entry: NutritionEntry): Promise<ActiveInfusion | null>;
  deleteEntry(id: string): Promise<void>;
};

async function saveEntry(
  connection: Connection,
  entry: NutritionEntry,
): Promise<ActiveInfusion | null> {
  const finishedInfusion = await findActiveInfusion(connection, entry.id);
  if (finishedInfusion) {
    await deleteActiveInfusion(connection, entry.id);
  }
  await upsertNutritionEntry(connection, entry);
  return finishedInfusion;
}

export function createNutritionService(
  { database, dependencies, getToday }: ServiceContext,
  reminders: RemindersService,
): NutritionService {
  const bindWrite = createReconcilingBinder(database, reminders);

  async function loadDayRecords(
    connection: Connection,
    type: NutritionType,
    date: LocalDate,
  ): Promise<NutritionDayRecords> {
    const range = { from: date, to: date };
    const prescriptions = await listPrescriptionsInRange(connection, range);
    const entries = await listNutritionEntries(connection, range);
    const infusions = await listActiveInfusions(connection);
    const hasType = (record: { type: NutritionType }): boolean =>
      record.type === type;
    return {
      type,
      date,
      prescriptions: listEffectivePrescriptions(
        prescriptions.filter(hasType),
        date,
        getToday(),
      ),
      entries: entries.filter(hasType),
      runningInfusions: infusions.filter(hasType),
    };
  }

  async function findEditableEntry(
    connection: Connection,
    id: string,
  ): Promise<NutritionEntry | null> {
    const infusion = await findActiveInfusion(connection, id);
    return infusion
      ? createFinishedEntry(infusion, dependencies.getCurrentTime())
      : findNutritionEntry(connection, id);
  }

  return {
    getDayRecords: database.bindQuery(loadDayRecords),
    findEditableEntry: database.bindQuery(findEditableEntry),
    saveEntry: bindWrite(saveEntry),
    deleteEntry: bindWrite(deleteNutritionEntry),
  };
}
