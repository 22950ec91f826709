import { z } from 'zod';
import { activeInfusionSchema } from '../entities/activeInfusion';
import { CATEGORIES, type Category } from '../entities/category';
import { collectionPeriodSchema } from '../entities/collectionPeriod';
import type { DiaryRecords } from '../entities/diaryRecords';
import { agendaEventSchema, eventOutcomeSchema } from '../entities/event';
import { intakeOutputSchema } from '../entities/intakeOutput';
import { nutritionEntrySchema } from '../entities/nutritionEntry';
import { parameterSchema, parameterValueSchema } from '../entities/parameter';
import { photoSchema } from '../entities/photo';
import { prescriptionSchema } from '../entities/prescription';
import { profileSchema } from '../entities/profile';
import { qolEntrySchema } from '../entities/qolEntry';
import { makeOptional } from '../entities/valueSchemas';
import { getBackupPhotoPath, isPhotoPath } from './backupFormat';
import {
  backupClockTimeSchema,
  backupEventTimeSchema,
  backupTimestampSchema,
} from './timeSchemas';

/** Matches `name` in any case, and in the plural. */
function findCategory(name: string): Category | undefined {
  const singularName = name.toLowerCase().replace(/s$/, '');
  return CATEGORIES.find(category => category.toLowerCase() === singularName);
}

const backupProfileSchema = profileSchema.extend({
  enabledCategories: z
    .array(z.string())
    .transform(names => names.flatMap(name => findCategory(name) ?? [])),
  createdAt: backupTimestampSchema,
});

const backupEventSchema = agendaEventSchema
  .omit({ notificationIds: true })
  .extend({
    at: backupEventTimeSchema,
    status: makeOptional(z.enum(['planned', 'done', 'missed'])),
  })
  .transform(event => ({ ...event, notificationIds: [] }));

/** The file's `fileUri` may be a path on another phone, so a photo is located by its id. */
const backupPhotoSchema = photoSchema
  .extend({
    fileUri: makeOptional(z.string().refine(isPhotoPath).or(z.literal(''))),
    takenAt: backupTimestampSchema,
  })
  .transform(photo => ({ ...photo, fileUri: getBackupPhotoPath(photo.id) }));

const schemas = {
  profile: backupProfileSchema,
  prescriptions: prescriptionSchema.extend({
    hoursStart: makeOptional(backupClockTimeSchema),
    hoursEnd: makeOptional(backupClockTimeSchema),
  }),
  nutritionEntries: nutritionEntrySchema.extend({
    startAt: makeOptional(backupTimestampSchema),
    endAt: makeOptional(backupTimestampSchema),
  }),
  activeInfusions: activeInfusionSchema.extend({
    startAt: backupTimestampSchema,
  }),
  intakeOutputs: intakeOutputSchema.extend({ at: backupTimestampSchema }),
  qolEntries: qolEntrySchema,
  parameters: parameterSchema,
  parameterValues: parameterValueSchema.extend({
    at: backupTimestampSchema,
    // A unit conversion can take a stored value past the form's limit.
    value: z.number(),
  }),
  events: backupEventSchema,
  eventOutcomes: eventOutcomeSchema.extend({
    occurrenceAt: backupEventTimeSchema,
  }),
  collectionPeriods: collectionPeriodSchema.extend({
    startAt: backupTimestampSchema,
  }),
  photos: backupPhotoSchema,
};

export type CollectionName = keyof DiaryRecords;

export type BackupRecord = {
  [Name in CollectionName]: z.infer<(typeof schemas)[Name]>;
};

export type BackupFieldName = {
  [Name in CollectionName]: keyof z.input<(typeof schemas)[Name]>;
}[CollectionName];

/** Export and import both use these, so a backup that saves also restores. */
export const RECORD_SCHEMAS: {
  [Name in CollectionName]: z.ZodType<BackupRecord[Name]>;
} = schemas;
