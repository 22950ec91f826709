import { z } from 'zod';
import { normalizeText } from '../../helpers/text.helper';
import {
  type Parameter,
  type ParameterPresetKey,
  parameterSchema,
} from '../entities/parameter';
import { createDecimalField, createTextField } from '../form/formFields';
import { findMeasurementError } from './measurementRules';
import { convertValue, findPresetUnit, findUnitConversion } from './units';

export type ParameterFormContext = {
  /** Null for a new parameter. */
  editedParameter: Parameter | null;
  parameters: Parameter[];
  findPresetKey(name: string): ParameterPresetKey | null;
  getDefaultUnit(presetKey: ParameterPresetKey): string;
};

/** What the name in the form stands for. */
export type NameResolution = {
  presetKey: ParameterPresetKey | null;
  /** The stored parameter that saving would replace. */
  storedParameter: Parameter | null;
  /** The initial unit and bounds for this name. */
  defaults: Pick<Parameter, 'unit' | 'low' | 'high'>;
};

export const BOUND_FIELDS = ['low', 'high'] as const;

const { shape } = parameterSchema;

const fieldsSchema = z.object({
  name: createTextField(shape.name),
  unit: shape.unit.trim(),
  low: createDecimalField(shape.low),
  high: createDecimalField(shape.high),
});

export type ParameterFormInput = z.input<typeof fieldsSchema>;
export type ParameterFormOutput = Omit<Parameter, 'id' | 'archived'>;

function findParameterByName(
  name: string,
  { parameters, findPresetKey }: ParameterFormContext,
): Parameter | undefined {
  const presetKey = findPresetKey(name);
  if (presetKey === null) {
    return parameters.find(
      parameter => normalizeText(parameter.name) === normalizeText(name),
    );
  }
  // An imported parameter can have a preset's name without its key.
  return (
    parameters.find(parameter => parameter.presetKey === presetKey) ??
    parameters.find(parameter => findPresetKey(parameter.name) === presetKey)
  );
}

export function resolveParameterName(
  name: string,
  context: ParameterFormContext,
): NameResolution {
  const presetKey = context.findPresetKey(name);
  const storedParameter =
    context.editedParameter ?? findParameterByName(name, context) ?? null;
  const storedUnit = storedParameter?.unit ?? '';
  const unit = presetKey
    ? (findPresetUnit(presetKey, storedUnit) ??
      context.getDefaultUnit(presetKey))
    : storedUnit;
  const conversion =
    unit === storedUnit
      ? null
      : findUnitConversion(presetKey, storedUnit, unit);

  function getBound(field: 'low' | 'high'): number | null {
    const bound = storedParameter?.[field] ?? null;
    return bound !== null && conversion
      ? convertValue(bound, conversion)
      : bound;
  }

  return {
    presetKey,
    storedParameter,
    defaults: { unit, low: getBound('low'), high: getBound('high') },
  };
}

function isNameTaken(name: string, context: ParameterFormContext): boolean {
  const { editedParameter } = context;
  const namedParameter = findParameterByName(name, context);
  return (
    !!editedParameter &&
    !!namedParameter &&
    namedParameter.id !== editedParameter.id
  );
}

export function createParameterFormSchema(
  context: ParameterFormContext,
): z.ZodType<ParameterFormOutput, ParameterFormInput> {
  return fieldsSchema.transform((fields, { addIssue }) => {
    const parameter = {
      ...fields,
      presetKey: context.findPresetKey(fields.name),
    };
    const addError = (field: keyof ParameterFormInput, message: string): void =>
      addIssue({ code: 'custom', path: [field], message });

    if (isNameTaken(fields.name, context)) {
      addError('name', 'parameters.errors.nameTaken');
    }
    for (const field of BOUND_FIELDS) {
      const bound = fields[field];
      const error = bound !== null && findMeasurementError(bound, parameter);
      if (error) {
        addError(field, error);
      }
    }
    const { low, high } = fields;
    if (low !== null && high !== null && high < low) {
      addError('high', 'parameters.errors.highBelowLow');
    }
    return parameter;
  });
}
