import {
  useController,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import type { FieldBinding } from '../types/field.type';

type Field<Value> = {
  value: Value;
  /** A translation key. */
  error: string | undefined;
  changeValue(value: Value): void;
  inputRef: RefCallBack;
};

/** `onValueChange` runs after the user changes the value, and not after `setValue`. */
export function useField<Value, Input extends FieldValues, Output>(
  { control, name }: FieldBinding<Input, Output>,
  onValueChange?: (value: Value) => void,
): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    changeValue(value) {
      field.onChange(value);
      onValueChange?.(value);
    },
    inputRef: field.ref,
  };
}
