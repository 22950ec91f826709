import type { ReactElement } from 'react';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../src/types/device.type';
import { formatPickerText, parsePickerText } from '../../test/fakes/pickerText';

/** The input is uncontrolled, because clamping a half-typed year would overwrite it. */
function PickerView(props: DateTimePickerProps): ReactElement {
  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && props.mode === 'date'
      ? formatPickerText({ ...props, value: limit })
      : undefined;
  }

  return (
    <input
      className="date-time-picker"
      style={{ colorScheme: props.colorScheme, borderColor: props.accentColor }}
      type={props.mode}
      aria-label={`${props.accessibilityLabel} picker`}
      min={formatLimit(props.minimumDate)}
      max={formatLimit(props.maximumDate)}
      defaultValue={formatPickerText(props)}
      onChange={event => {
        const value = parsePickerText(event.target.value, props);
        if (value) {
          props.onChange(value);
        }
      }}
      onBlur={event => {
        event.target.value = formatPickerText(props);
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  PickerView,
};
