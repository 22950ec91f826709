import {
  type EntryTemplate,
  getQuickAddHistoryRange,
} from '../domain/diary/quickAdd';
import type { LocalDate } from '../domain/time/localDate';
import type { Connection } from '../storage/database';
import { listEntryTemplates } from '../storage/repositories/intakeOutput.repository';
import {
  findQuickAddSnapshot,
  replaceQuickAddSnapshot,
} from '../storage/repositories/quickAddSnapshot.repository';

/**
 * Returns the templates used before `today`, most used first. The day's first
 * result is stored, so that a late entry for yesterday cannot change a button.
 */
export async function loadUsedTemplates(
  connection: Connection,
  today: LocalDate,
): Promise<EntryTemplate[]> {
  const snapshot = await findQuickAddSnapshot(connection);
  if (snapshot?.date === today) {
    return snapshot.templates;
  }
  const templates = await listEntryTemplates(
    connection,
    getQuickAddHistoryRange(today),
  );
  // The snapshot can be recomputed, so a failed write must not block Today.
  await replaceQuickAddSnapshot(connection, { date: today, templates }).catch(
    () => null,
  );
  return templates;
}
