import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import type { FieldBinding } from '../../types/field.type';
import { TextBox, type TextBoxOptions } from './TextBox';

export type TextFieldProps<Input extends FieldValues, Output> = FieldBinding<
  Input,
  Output
> &
  TextBoxOptions & { onValueChange?(text: string): void };

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...textBoxProps
}: TextFieldProps<Input, Output>): ReactElement {
  const { value, error, changeValue, inputRef } = useField(
    { control, name },
    onValueChange,
  );
  return (
    <TextBox
      {...textBoxProps}
      ref={inputRef}
      value={value}
      error={error}
      onChangeText={changeValue}
    />
  );
}
