import { z } from 'zod';
import {
  type EntryTemplate,
  entryTemplateSchema,
  getQuickAddHistoryRange,
} from '../domain/diary/quickAdd';
import type { LocalDate } from '../domain/time/localDate';
import { listEntryTemplates } from '../storage/repositories/intakeOutput.repository';
import { findProfile } from '../storage/repositories/profile.repository';
import type { ServiceContext } from './serviceContext';

const SNAPSHOT_FLAG = 'quickAddHistory';

const snapshotSchema = z.object({
  profileId: z.string(),
  date: z.string(),
  templates: z.array(entryTemplateSchema),
});

type Snapshot = z.infer<typeof snapshotSchema>;

async function readSnapshot({
  dependencies: { flagStore },
}: ServiceContext): Promise<Snapshot | null> {
  const json = await flagStore.getFlag(SNAPSHOT_FLAG);
  return json === null ? null : snapshotSchema.parse(JSON.parse(json));
}

/**
 * Returns the templates used before `today`, most used first. The day's first
 * result is stored, so that a late entry for yesterday cannot change a button.
 */
export async function loadUsedTemplates(
  context: ServiceContext,
  today: LocalDate,
): Promise<EntryTemplate[]> {
  const { database, dependencies } = context;
  const profile = await database.runQuery(findProfile);
  if (profile === null) {
    return [];
  }
  // The snapshot can be recomputed, so a failure to read or write it must not block Today.
  const stored = await readSnapshot(context).catch(() => null);
  if (stored?.profileId === profile.id && stored.date === today) {
    return stored.templates;
  }
  const templates = await database.runQuery(connection =>
    listEntryTemplates(connection, getQuickAddHistoryRange(today)),
  );
  const snapshot: Snapshot = { profileId: profile.id, date: today, templates };
  await dependencies.flagStore
    .setFlag(SNAPSHOT_FLAG, JSON.stringify(snapshot))
    .catch(() => null);
  return templates;
}
