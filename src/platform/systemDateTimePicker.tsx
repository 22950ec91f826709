import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../types/device.type';

/** The library's component resets the open dialog whenever a callback prop changes identity. */
function AndroidDialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const reportChange = useEffectEvent(props.onChange);
  const reportDismissal = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      is24Hour: props.uses24HourClock,
      onValueChange: (_event, date) => reportChange(date),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  // UIDatePicker takes its clock format from the locale.
  const hourCycle = props.uses24HourClock ? 'h23' : 'h12';
  return (
    <NativeDateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      accessibilityLabel={props.accessibilityLabel}
      locale={`${props.localeTag}@hours=${hourCycle}`}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      style={styles.inlinePicker}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

export function getSystemDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', PickerView: AndroidDialogPicker }
    : { presentation: 'inline', PickerView: IosInlinePicker };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
