import { z } from 'zod';
import type { Photo } from '../entities/photo';
import {
  clockTimeSchema,
  localDateSchema,
  longTextSchema,
} from '../entities/valueSchemas';
import { createTextField } from '../form/formFields';
import {
  exceedsFutureLimit,
  resolveTimestamp,
  type Timestamp,
} from '../time/timestamp';
import { joinDateAndTime } from '../time/wallClock';

type PhotoFormInput = { caption: string; date: string; time: string };

export type PhotoFormValues = Pick<Photo, 'caption' | 'takenAt'>;

export function createPhotoFormSchema(
  initialTakenAt: Timestamp,
  getCurrentTime: () => Date,
): z.ZodType<PhotoFormValues, PhotoFormInput> {
  return z
    .object({
      caption: createTextField(longTextSchema.nullable()),
      date: localDateSchema,
      time: clockTimeSchema,
    })
    .transform(({ caption, date, time }) => ({
      caption,
      takenAt: resolveTimestamp(joinDateAndTime(date, time), initialTakenAt),
    }))
    .refine(({ takenAt }) => !exceedsFutureLimit(takenAt, getCurrentTime()), {
      error: 'validation.futureTime',
      path: ['time'],
    });
}
