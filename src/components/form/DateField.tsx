import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import type { DateLimits } from '../DateTimePicker';
import { PickerField, type PickerFieldOptions } from './PickerField';

type Props<Input extends FieldValues, Output> = PickerFieldOptions<
  Input,
  Output
> &
  DateLimits;

/** Holds `YYYY-MM-DD`, or the empty string. */
export function DateField<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactElement {
  const { format } = useLocalization();
  const today = useToday();
  return (
    <PickerField
      {...props}
      mode="date"
      formatValue={date => format.calendarDate(date, today)}
    />
  );
}
