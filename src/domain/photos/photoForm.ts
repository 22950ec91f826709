import { z } from 'zod';
import type { Photo } from '../entities/photo';
import { longTextSchema } from '../entities/valueSchemas';
import {
  createFutureLimitCheck,
  dateTimeFieldsSchema,
  resolveDateTimeFields,
  type DateTimeFields,
} from '../form/dateTimeFields';
import { createTextField } from '../form/formFields';
import type { Timestamp } from '../time/timestamp';

type PhotoFormInput = DateTimeFields & { caption: string };

export type PhotoFormValues = Pick<Photo, 'caption' | 'takenAt'>;

export function createPhotoFormSchema(
  initialTakenAt: Timestamp,
  getCurrentTime: () => Date,
): z.ZodType<PhotoFormValues, PhotoFormInput> {
  return dateTimeFieldsSchema
    .extend({
      caption: createTextField(longTextSchema.nullable()),
    })
    .transform(({ caption, ...dateTime }) => ({
      caption,
      takenAt: resolveDateTimeFields(dateTime, initialTakenAt),
    }))
    .check(createFutureLimitCheck('takenAt', getCurrentTime, initialTakenAt));
}
