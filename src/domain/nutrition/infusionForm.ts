import { z } from 'zod';
import type { ActiveInfusion } from '../entities/activeInfusion';
import {
  createFutureLimitCheck,
  dateTimeFieldsSchema,
  resolveDateTimeFields,
  type DateTimeFields,
} from '../form/dateTimeFields';

export function changeInfusionStart(
  infusion: ActiveInfusion,
  start: DateTimeFields,
): ActiveInfusion {
  const startAt = resolveDateTimeFields(start, infusion.startAt);
  return { ...infusion, startAt };
}

export function createInfusionFormSchema(
  infusion: ActiveInfusion,
  getCurrentTime: () => Date,
): z.ZodType<ActiveInfusion, DateTimeFields> {
  return dateTimeFieldsSchema
    .transform(fields => changeInfusionStart(infusion, fields))
    .check(createFutureLimitCheck('startAt', getCurrentTime, infusion.startAt));
}
