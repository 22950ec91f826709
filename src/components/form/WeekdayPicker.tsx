import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toggleSelection } from '../../helpers/selection.helper';
import { useField } from '../../hooks/useField';
import { useLocalization } from '../../hooks/useLocalization';
import type { FieldBinding } from '../../types/field.type';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  FieldLabelProps & { onValueChange?(weekdays: number[]): void };

/** Holds weekday indexes in ascending order. 0 is Sunday. */
export function WeekdayPicker<Input extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...labelProps
}: Props<Input, Output>): ReactElement {
  const { format } = useLocalization();
  const { value, error, changeValue } = useField(
    { control, name },
    onValueChange,
  );
  return (
    <FieldFrame {...labelProps} error={error}>
      <ChipRow role="group" aria-label={labelProps.label}>
        {format.orderedWeekdays.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={format.weekday(weekday)}
            accessibilityLabel={format.weekday(weekday, 'long')}
            isSelected={value.includes(weekday)}
            onPress={() =>
              changeValue(toggleSelection(WEEKDAYS, value, weekday))
            }
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
