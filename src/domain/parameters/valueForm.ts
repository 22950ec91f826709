import { z } from 'zod';
import {
  type Parameter,
  type ParameterValue,
  parameterValueSchema,
} from '../entities/parameter';
import {
  dateTimeFieldsSchema,
  isChangedToFuture,
  resolveDateTimeFields,
} from '../form/dateTimeFields';
import { createDecimalField } from '../form/formFields';
import { toTimestamp, type Timestamp } from '../time/timestamp';
import { findMeasurementError, roundMeasurement } from './measurementRules';

type ValueFormContext = {
  parameters: Parameter[];
  /** Null for a new value. */
  editedValue: ParameterValue | null;
  getCurrentTime(): Date;
};

export type ValueFormInput = Record<
  'parameterKey' | 'value' | 'date' | 'time',
  string
>;

export type ValueFormOutput = {
  parameter: Parameter;
  value: number;
  at: Timestamp;
};

/** Identifies a preset also before it is stored, while its id is provisional. */
export function getParameterKey({
  presetKey,
  id,
}: Pick<Parameter, 'id' | 'presetKey'>): string {
  return presetKey === null ? `id:${id}` : `preset:${presetKey}`;
}

export function findParameterByKey(
  parameters: Parameter[],
  key: string,
): Parameter | undefined {
  return parameters.find(parameter => getParameterKey(parameter) === key);
}

export function createValueFormSchema({
  parameters,
  editedValue,
  getCurrentTime,
}: ValueFormContext): z.ZodType<ValueFormOutput, ValueFormInput> {
  return dateTimeFieldsSchema
    .extend({
      parameterKey: z.string(),
      value: createDecimalField(parameterValueSchema.shape.value),
    })
    .transform(({ parameterKey, value, date, time }, { addIssue }) => {
      const addError = (field: keyof ValueFormInput, message: string): void =>
        addIssue({ code: 'custom', path: [field], message });

      const parameter = findParameterByKey(parameters, parameterKey);
      if (!parameter) {
        addError('parameterKey', 'parameters.errors.noParameter');
        return z.NEVER;
      }
      const valueError = findMeasurementError(value, parameter);
      if (valueError) {
        addError('value', valueError);
      }
      const now = getCurrentTime();
      const at = resolveDateTimeFields(
        { date, time },
        editedValue?.at ?? toTimestamp(now),
      );
      if (isChangedToFuture(at, editedValue?.at ?? null, now)) {
        addError('time', 'validation.futureTime');
      }
      const isUnchanged = value === editedValue?.value;
      return {
        parameter,
        at,
        value: isUnchanged ? value : roundMeasurement(value, parameter),
      };
    });
}
