import { and, eq, gte, min } from 'drizzle-orm';
import type { NutritionType } from '../../domain/entities/category';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import type { Connection } from '../database';
import {
  deleteRecord,
  findRecord,
  isInRange,
  ROW_ID,
  upsertRecord,
} from '../queryHelpers';
import { nutritionEntries } from '../schema/nutrition.schema';

export async function listNutritionEntries(
  connection: Connection,
  range: DateRange,
): Promise<NutritionEntry[]> {
  return connection
    .select()
    .from(nutritionEntries)
    .where(isInRange(nutritionEntries.date, range))
    .orderBy(nutritionEntries.date, ROW_ID);
}

export async function findFirstEntryDate(
  connection: Connection,
  type: NutritionType,
): Promise<LocalDate | null> {
  const row = await connection
    .select({ firstDate: min(nutritionEntries.date) })
    .from(nutritionEntries)
    .where(eq(nutritionEntries.type, type))
    .get();
  return row?.firstDate ?? null;
}

export async function listPrescriptionEntries(
  connection: Connection,
  prescriptionId: string,
  fromDate: LocalDate,
): Promise<NutritionEntry[]> {
  return connection
    .select()
    .from(nutritionEntries)
    .where(
      and(
        gte(nutritionEntries.date, fromDate),
        eq(nutritionEntries.prescriptionId, prescriptionId),
      ),
    );
}

export function findNutritionEntry(
  connection: Connection,
  id: string,
): Promise<NutritionEntry | null> {
  return findRecord(connection, nutritionEntries, id);
}

export function upsertNutritionEntry(
  connection: Connection,
  entry: NutritionEntry,
): Promise<void> {
  return upsertRecord(connection, nutritionEntries, entry);
}

export function deleteNutritionEntry(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, nutritionEntries, id);
}
