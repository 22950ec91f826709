import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocalization } from '../../hooks/useLocalization';
import { PickerField, type PickerFieldOptions } from './PickerField';

/** Holds `HH:mm`, or the empty string. */
export function TimeField<Input extends FieldValues, Output>(
  props: PickerFieldOptions<Input, Output>,
): ReactElement {
  const { format } = useLocalization();
  return <PickerField {...props} mode="time" formatValue={format.time} />;
}
