import { z } from 'zod';
import type { ActiveInfusion } from '../entities/activeInfusion';
import { clockTimeSchema, localDateSchema } from '../entities/valueSchemas';
import { exceedsFutureLimit, resolveTimestamp } from '../time/timestamp';
import { joinDateAndTime } from '../time/wallClock';

const fieldsSchema = z.object({ date: localDateSchema, time: clockTimeSchema });

type InfusionFormInput = z.input<typeof fieldsSchema>;

export function changeInfusionStart(
  infusion: ActiveInfusion,
  { date, time }: InfusionFormInput,
): ActiveInfusion {
  const startAt = resolveTimestamp(
    joinDateAndTime(date, time),
    infusion.startAt,
  );
  return { ...infusion, startAt };
}

export function createInfusionFormSchema(
  infusion: ActiveInfusion,
  getCurrentTime: () => Date,
): z.ZodType<ActiveInfusion, InfusionFormInput> {
  return fieldsSchema
    .transform(fields => changeInfusionStart(infusion, fields))
    .refine(({ startAt }) => !exceedsFutureLimit(startAt, getCurrentTime()), {
      path: ['time'],
      error: 'validation.futureTime',
    });
}
