import { eq } from 'drizzle-orm';
import type { Connection } from '../database';
import { upsertRecord } from '../queryHelpers';
import { quickAddSnapshots } from '../schema/diary.schema';

const SNAPSHOT_ID = 1;

type QuickAddSnapshot = Omit<typeof quickAddSnapshots.$inferSelect, 'id'>;

export async function findQuickAddSnapshot(
  connection: Connection,
): Promise<QuickAddSnapshot | null> {
  const snapshot = await connection
    .select()
    .from(quickAddSnapshots)
    .where(eq(quickAddSnapshots.id, SNAPSHOT_ID))
    .get();
  return snapshot ?? null;
}

export function replaceQuickAddSnapshot(
  connection: Connection,
  snapshot: QuickAddSnapshot,
): Promise<void> {
  return upsertRecord(connection, quickAddSnapshots, {
    id: SNAPSHOT_ID,
    ...snapshot,
  });
}
