import { z } from 'zod';
import { NUTRITION_TYPES } from './category';
import {
  clockTimeSchema,
  idSchema,
  kcalSchema,
  localDateSchema,
  makeOptional,
  reminderOffsetSchema,
  shortTextSchema,
  volumeMlSchema,
  weekdaysSchema,
} from './valueSchemas';

export const PRESCRIPTION_STATUSES = ['active', 'ended'] as const;

export const prescriptionSchema = z.object({
  id: idSchema,
  type: z.enum(NUTRITION_TYPES),
  product: shortTextSchema,
  /** `volumeMl` and `kcal` are totals for one scheduled day. */
  volumeMl: volumeMlSchema,
  kcal: makeOptional(kcalSchema),
  dosesPerDay: makeOptional(z.int('validation.doseCountRange').min(1).max(24)),
  /** Empty means as needed. */
  weekdays: weekdaysSchema,
  hoursStart: makeOptional(clockTimeSchema),
  hoursEnd: makeOptional(clockTimeSchema),
  /** Minutes before `hoursStart`, or null for no reminder. */
  reminderMin: makeOptional(reminderOffsetSchema),
  startDate: localDateSchema,
  endDate: makeOptional(localDateSchema),
  /** Only "End" stores `ended`. Use `isPrescriptionEnded` to include a passed end date. */
  status: z.enum(PRESCRIPTION_STATUSES),
});

export type Prescription = z.infer<typeof prescriptionSchema>;
