import { eq, min } from 'drizzle-orm';
import type { NutritionType } from '../../domain/entities/category';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import type { Connection } from '../database';
import { isInRange, ROW_ID } from '../queryHelpers';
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
