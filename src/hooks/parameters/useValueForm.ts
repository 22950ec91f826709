import {
  StackActions,
  type StackActionType,
  useNavigation,
} from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import type {
  Parameter,
  ParameterValue,
} from '../../domain/entities/parameter';
import { parseDecimalNumber } from '../../domain/form/numberParsing';
import { requiresFeverAlert } from '../../domain/parameters/temperature';
import {
  createValueFormSchema,
  findParameterByKey,
  getParameterKey,
  type ValueFormInput,
  type ValueFormOutput,
} from '../../domain/parameters/valueForm';
import type { LocalDate } from '../../domain/time/localDate';
import { toTimestamp } from '../../domain/time/timestamp';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import {
  formatParameterName,
  formatParameterValue,
} from '../../i18n/text/parameterText';
import type { ToastContent } from '../../store/toast.slice';
import { type AppForm, useAppForm } from '../useAppForm';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useProfile } from '../useProfile';
import { useServices } from '../useServices';

export type ValueFormOptions = {
  storedParameters: Parameter[];
  /** Undefined when the user chooses the parameter. */
  fixedParameter: Parameter | undefined;
  editedValue: ParameterValue | null;
  /** The initial date of a new value. Defaults to today. */
  date: LocalDate | undefined;
};

type ValueFormState = {
  form: AppForm<ValueFormInput, ValueFormOutput>;
  /** The active parameters, then the presets that saving would add. */
  selectableParameters: Parameter[];
  selectedParameter: Parameter | undefined;
  /** Null while the field holds no number. */
  typedValue: number | null;
};

export function useValueForm({
  storedParameters,
  fixedParameter,
  editedValue,
  date,
}: ValueFormOptions): ValueFormState {
  const localization = useLocalization();
  const { t, format } = localization;
  const navigation = useNavigation();
  const profile = useProfile();
  const { generateId, getCurrentTime } = useDependencies();
  const service = useServices().parameters;
  const [id] = useState(() => editedValue?.id ?? generateId());
  const [initialTimestamp] = useState(
    () => editedValue?.at ?? toTimestamp(getCurrentTime()),
  );
  const leaveActionRef = useRef<StackActionType>(StackActions.pop());
  const missingPresets = useMemo(
    () => service.createMissingPresets(storedParameters),
    [service, storedParameters],
  );

  const activeParameters = storedParameters.filter(({ archived }) => !archived);
  const selectableParameters = fixedParameter
    ? [fixedParameter]
    : [...activeParameters, ...missingPresets];
  // With several parameters none is preselected, so that a temperature is not saved as a weight.
  const initialParameter =
    fixedParameter ??
    (activeParameters.length === 1 ? activeParameters[0] : undefined);

  async function storeValue({
    parameter,
    value,
    at,
  }: ValueFormOutput): Promise<ToastContent> {
    const record = { id, parameterId: parameter.id, value, at };
    if (editedValue) {
      await service.saveValue(record);
      return {
        message: t('common.saved'),
        undo: () => service.saveValue(editedValue),
      };
    }
    const message = t('parameters.valueForm.added', {
      name: formatParameterName(parameter, localization),
      value: formatParameterValue(value, parameter, localization),
    });
    if (missingPresets.some(preset => preset.id === parameter.id)) {
      await service.addParameterWithValue(parameter, record);
      return { message, undo: () => service.deleteParameterWithValue(record) };
    }
    await service.saveValue(record);
    return { message, undo: () => service.deleteValue(id) };
  }

  const form: ValueFormState['form'] = useAppForm({
    schema: createValueFormSchema({
      parameters: selectableParameters,
      editedValue,
      getCurrentTime,
    }),
    defaultValues: {
      parameterKey: initialParameter ? getParameterKey(initialParameter) : '',
      value: format.editableNumber(editedValue?.value),
      date: editedValue || !date ? getDatePart(initialTimestamp) : date,
      time: getTimePart(initialTimestamp),
    },
    async onSave(output) {
      const toast = await storeValue(output);
      const { value, parameter } = output;
      const isFever = requiresFeverAlert(value, parameter, profile);
      leaveActionRef.current = isFever
        ? StackActions.replace('FeverAlert', { value, unit: parameter.unit })
        : StackActions.pop();
      // At large text sizes, a longer toast would cover the fever message.
      return isFever ? { ...toast, message: t('common.saved') } : toast;
    },
    onLeave: () => navigation.dispatch(leaveActionRef.current),
  });

  return {
    form,
    selectableParameters,
    selectedParameter: findParameterByKey(
      selectableParameters,
      form.watch('parameterKey'),
    ),
    typedValue: parseDecimalNumber(form.watch('value')),
  };
}
