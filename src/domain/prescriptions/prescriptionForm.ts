import { z } from 'zod';
import {
  type Prescription,
  prescriptionSchema,
} from '../entities/prescription';
import { localDateSchema } from '../entities/valueSchemas';
import { createTextField, createWholeNumberField } from '../form/formFields';

const { shape } = prescriptionSchema;

export const prescriptionFormSchema = z
  .object({
    type: shape.type,
    product: createTextField(shape.product),
    volumeMl: createWholeNumberField(shape.volumeMl),
    kcal: createWholeNumberField(shape.kcal),
    dosesPerDay: createWholeNumberField(shape.dosesPerDay),
    isAsNeeded: z.boolean(),
    weekdays: shape.weekdays,
    hoursStart: createTextField(shape.hoursStart),
    hoursEnd: createTextField(shape.hoursEnd),
    reminderMin: createWholeNumberField(shape.reminderMin),
    startDate: shape.startDate,
    endDate: createTextField(shape.endDate),
    /** Empty until the form asks when a change applies. */
    effectiveDate: createTextField(localDateSchema.nullable()),
  })
  .refine(({ isAsNeeded, weekdays }) => isAsNeeded || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'validation.weekdays',
  })
  .refine(
    ({ hoursStart, hoursEnd }) => hoursEnd === null || hoursStart !== null,
    {
      path: ['hoursStart'],
      error: 'prescriptions.form.startTimeRequired',
    },
  )
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    {
      path: ['endDate'],
      error: 'validation.endBeforeStart',
    },
  )
  .refine(
    ({ effectiveDate, startDate, endDate }) =>
      effectiveDate === null ||
      (effectiveDate >= startDate &&
        (endDate === null || effectiveDate <= endDate)),
    { path: ['effectiveDate'], error: 'prescriptions.change.outOfRange' },
  )
  .transform(({ isAsNeeded, effectiveDate, ...fields }) => ({
    fields: isAsNeeded ? { ...fields, weekdays: [] } : fields,
    effectiveDate,
  }));

export type PrescriptionFormInput = z.input<typeof prescriptionFormSchema>;
export type PrescriptionFormOutput = z.output<typeof prescriptionFormSchema>;

/** A new end date replaces the one that "End" stored, and so also its status. */
export function applyPrescriptionFields(
  stored: Prescription,
  fields: PrescriptionFormOutput['fields'],
): Prescription {
  const status = fields.endDate === stored.endDate ? stored.status : 'active';
  return { ...stored, ...fields, status };
}
