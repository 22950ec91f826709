import type { EntryTemplate } from '../domain/diary/quickAdd';
import {
  type IntakeOutput,
  intakeOutputSchema,
} from '../domain/entities/intakeOutput';
import type { QolEntry } from '../domain/entities/qolEntry';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import { toTimestamp } from '../domain/time/timestamp';
import {
  deleteIntakeOutput,
  findIntakeOutput,
  listIntakeOutputs,
  upsertIntakeOutput,
} from '../storage/repositories/intakeOutput.repository';
import { updateProfile } from '../storage/repositories/profile.repository';
import {
  deleteQolEntry,
  findLatestQolEntry,
  findQolEntry,
  upsertQolEntry,
} from '../storage/repositories/qolEntry.repository';
import { loadUsedTemplates } from './quickAddHistory';
import type { ServiceContext } from './serviceContext';

export type DiaryService = {
  /** Returns the entries oldest first. */
  listIntakeOutputs(range: DateRange): Promise<IntakeOutput[]>;
  findIntakeOutput(id: string): Promise<IntakeOutput | null>;
  /** `defaultDryWeightG` becomes the profile's dry nappy weight, in the same transaction. */
  saveIntakeOutput(
    entry: IntakeOutput,
    defaultDryWeightG?: number | null,
  ): Promise<void>;
  deleteIntakeOutput(id: string): Promise<void>;

  /** Returns the distinct entries of the previous 14 days, most used first. The result is fixed for the day. */
  listUsedTemplates(): Promise<EntryTemplate[]>;
  /** Records a new entry at the current time. */
  addFromTemplate(template: EntryTemplate): Promise<IntakeOutput>;

  findQolEntry(date: LocalDate): Promise<QolEntry | null>;
  /** Returns the latest entry on or before `date`. */
  findLatestQolEntry(date: LocalDate): Promise<QolEntry | null>;
  /** Rejects when another entry has the same date, unless `replacedId` is its id. */
  saveQolEntry(entry: QolEntry, replacedId?: string): Promise<void>;
  deleteQolEntry(id: string): Promise<void>;
};

export function createDiaryService({
  database,
  dependencies,
  getToday,
}: ServiceContext): DiaryService {
  function saveIntakeOutput(
    entry: IntakeOutput,
    defaultDryWeightG: number | null = null,
  ): Promise<void> {
    return database.runTransaction(async connection => {
      await upsertIntakeOutput(connection, entry);
      if (defaultDryWeightG !== null) {
        await updateProfile(connection, { nappyDryWeightG: defaultDryWeightG });
      }
    });
  }

  return {
    listIntakeOutputs: database.bindQuery(listIntakeOutputs),
    findIntakeOutput: database.bindQuery(findIntakeOutput),
    saveIntakeOutput,
    deleteIntakeOutput: database.bindTransaction(deleteIntakeOutput),

    listUsedTemplates: database.bindQuery(connection =>
      loadUsedTemplates(connection, getToday()),
    ),
    async addFromTemplate(template) {
      const entry = intakeOutputSchema.parse({
        ...template,
        id: dependencies.generateId(),
        at: toTimestamp(dependencies.getCurrentTime()),
      });
      await saveIntakeOutput(entry);
      return entry;
    },

    findQolEntry: database.bindQuery(findQolEntry),
    findLatestQolEntry: database.bindQuery(findLatestQolEntry),
    saveQolEntry: (entry, replacedId) =>
      database.runTransaction(async connection => {
        if (replacedId !== undefined) {
          await deleteQolEntry(connection, replacedId);
        }
        await upsertQolEntry(connection, entry);
      }),
    deleteQolEntry: database.bindTransaction(deleteQolEntry),
  };
}
