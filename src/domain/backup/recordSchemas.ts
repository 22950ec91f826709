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
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  toWallClockTime,
  type WallClockTime,
} from '../time/wallClock';
import { getBackupPhotoPath } from './backupFormat';

function isCategory(name: string): name is Category {
  return CATEGORIES.some(category => category === name);
}

/** A time with an offset is already the user's wall-clock time. A UTC time is not. */
function convertEventTime(dateTime: string): WallClockTime {
  return dateTime.endsWith('Z')
    ? toWallClockTime(new Date(dateTime))
    : joinDateAndTime(getDatePart(dateTime), getTimePart(dateTime));
}

const backupProfileSchema = profileSchema.extend({
  enabledCategories: z
    .array(z.string())
    .transform(names => names.filter(isCategory)),
});

const backupEventSchema = agendaEventSchema
  .omit({ notificationIds: true })
  .extend({
    at: z
      .union([
        z.iso.datetime({ local: true, offset: true }),
        z.iso.datetime({ local: true, offset: true, precision: -1 }),
      ])
      .transform(convertEventTime),
    status: makeOptional(z.enum(['planned', 'done', 'missed'])),
  })
  .transform(event => ({ ...event, notificationIds: [] }));

/** The file's `fileUri` is a path on another phone, so it is never read. */
const backupPhotoSchema = photoSchema
  .omit({ fileUri: true })
  .transform(photo => ({ ...photo, fileUri: getBackupPhotoPath(photo.id) }));

const schemas = {
  profile: backupProfileSchema,
  prescriptions: prescriptionSchema,
  nutritionEntries: nutritionEntrySchema,
  activeInfusions: activeInfusionSchema,
  intakeOutputs: intakeOutputSchema,
  qolEntries: qolEntrySchema,
  parameters: parameterSchema,
  parameterValues: parameterValueSchema,
  events: backupEventSchema,
  eventOutcomes: eventOutcomeSchema,
  collectionPeriods: collectionPeriodSchema,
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
