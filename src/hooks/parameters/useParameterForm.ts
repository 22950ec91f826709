import { useState } from 'react';
import type { Parameter } from '../../domain/entities/parameter';
import { parseDecimalNumber } from '../../domain/form/numberParsing';
import { getDefaultPresetUnit } from '../../domain/parameters/defaultUnits';
import { findMeasurementError } from '../../domain/parameters/measurementRules';
import {
  BOUND_FIELDS,
  createParameterFormSchema,
  type NameResolution,
  type ParameterFormContext,
  type ParameterFormInput,
  type ParameterFormOutput,
  resolveParameterName,
} from '../../domain/parameters/parameterForm';
import {
  convertValue,
  findPresetUnit,
  findUnitConversion,
} from '../../domain/parameters/units';
import {
  findPresetKey,
  formatParameterName,
} from '../../i18n/text/parameterText';
import { type AppForm, useAppForm } from '../useAppForm';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useUnitChangeConfirmation } from './useUnitChangeConfirmation';

export type ParameterFormOptions = Pick<
  ParameterFormContext,
  'editedParameter' | 'parameters'
> & {
  /** Navigates after a save. */
  onLeave(parameter: Pick<Parameter, 'id' | 'presetKey'>): void;
};

type ParameterFormState = Omit<NameResolution, 'defaults'> & {
  form: AppForm<ParameterFormInput, ParameterFormOutput>;
  /** Fills in the unit and bounds that go with a new name, except those that the user typed. */
  applyName(name: string): void;
  /** Converts the bounds in the form to a new unit. */
  applyUnit(unit: string): void;
};

export function useParameterForm({
  editedParameter,
  parameters,
  onLeave,
}: ParameterFormOptions): ParameterFormState {
  const localization = useLocalization();
  const { format } = localization;
  const { generateId, getLocaleSettings } = useDependencies();
  const { saveParameter } = useServices().parameters;
  const confirmUnitChange = useUnitChangeConfirmation();
  const [newId] = useState(generateId);
  const context: ParameterFormContext = {
    editedParameter,
    parameters,
    findPresetKey,
    getDefaultUnit: key => getDefaultPresetUnit(key, getLocaleSettings()),
  };

  function getDefaultValues(name: string): ParameterFormInput {
    const { unit, low, high } = resolveParameterName(name, context).defaults;
    return {
      name,
      unit,
      low: format.editableNumber(low),
      high: format.editableNumber(high),
    };
  }

  const form: ParameterFormState['form'] = useAppForm({
    schema: createParameterFormSchema(context),
    defaultValues: getDefaultValues(
      editedParameter ? formatParameterName(editedParameter, localization) : '',
    ),
    async onSave(fields) {
      // Adding an archived parameter again restores it.
      const parameter = { ...fields, id, archived: false };
      if (
        storedParameter &&
        !(await confirmUnitChange(storedParameter, parameter))
      ) {
        return false;
      }
      await saveParameter(parameter);
    },
    onLeave: () => onLeave({ id, presetKey }),
  });
  const [name, unit] = form.watch(['name', 'unit']);
  const { presetKey, storedParameter } = resolveParameterName(name, context);
  const id = storedParameter?.id ?? newId;

  function applyName(newName: string): void {
    const previousDefaults = getDefaultValues(name);
    const newDefaults = getDefaultValues(newName);
    for (const field of ['unit', ...BOUND_FIELDS] as const) {
      if (form.getValues(field) === previousDefaults[field]) {
        form.changeValue(field, newDefaults[field]);
      }
    }
    const newPresetKey = findPresetKey(newName);
    if (newPresetKey) {
      const presetUnit = findPresetUnit(newPresetKey, form.getValues('unit'));
      form.changeValue('unit', presetUnit ?? newDefaults.unit);
    }
  }

  function applyUnit(newUnit: string): void {
    const conversion = findUnitConversion(presetKey, unit, newUnit);
    for (const field of BOUND_FIELDS) {
      const bound = parseDecimalNumber(form.getValues(field));
      // A bound that is impossible in the previous unit was typed for the new one.
      if (
        conversion &&
        bound !== null &&
        !findMeasurementError(bound, { presetKey, unit })
      ) {
        form.changeValue(
          field,
          format.editableNumber(convertValue(bound, conversion)),
        );
      }
    }
  }

  return { form, presetKey, storedParameter, applyName, applyUnit };
}
