import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import type { FieldBinding } from '../../types/field.type';
import type { Option, OptionValue } from '../../types/option.type';
import { ChipGroup } from '../ChipGroup';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

type Props<
  Input extends FieldValues,
  Output,
  Value extends OptionValue,
> = FieldBinding<Input, Output> &
  FieldLabelProps & {
    options: readonly Option<Value>[];
    onValueChange?(value: Value): void;
  };

export function ChipField<
  Input extends FieldValues,
  Output,
  Value extends OptionValue,
>({
  control,
  name,
  options,
  onValueChange,
  ...labelProps
}: Props<Input, Output, Value>): ReactElement {
  const { value, error, changeValue } = useField(
    { control, name },
    onValueChange,
  );
  return (
    <FieldFrame {...labelProps} error={error}>
      <ChipGroup
        accessibilityLabel={labelProps.label}
        options={options}
        value={value}
        onChange={changeValue}
      />
    </FieldFrame>
  );
}
