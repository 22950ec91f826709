import { createElement, type ReactElement } from 'react';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../src/types/device.type';
import { formatPickerText, parsePickerText } from './pickerText';

function PickerView(props: DateTimePickerProps): ReactElement {
  return createElement('TextInput', {
    accessibilityLabel: `${props.accessibilityLabel} picker`,
    value: formatPickerText(props),
    onChangeText(text: string) {
      const value = parsePickerText(text, props);
      if (!value) {
        throw new Error(`"${text}" is not valid for mode ${props.mode}`);
      }
      props.onChange(value);
    },
  });
}

/**
 * A text input labelled "<accessibilityLabel> picker" that holds `2027-02-01` or `20:00`:
 * `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-02-02')`.
 */
export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', PickerView };
}
