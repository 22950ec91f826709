import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

const KEYBOARD_TYPES = {
  whole: 'number-pad',
  decimal: 'decimal-pad',
  // No iOS number pad has a minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

type Props<Input extends FieldValues, Output> = TextFieldProps<
  Input,
  Output
> & {
  keypad?: keyof typeof KEYBOARD_TYPES;
};

/** Holds the text as typed. The form's schema parses it. */
export function NumberField<Input extends FieldValues, Output>({
  keypad = 'whole',
  ...fieldProps
}: Props<Input, Output>): ReactElement {
  return (
    <TextField
      keyboardType={KEYBOARD_TYPES[keypad]}
      autoCorrect={false}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
