import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import {
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../domain/time/localDate';
import {
  joinDateAndTime,
  parseWallClockTime,
  toClockTime,
} from '../domain/time/wallClock';
import { useDependencies } from '../hooks/useDependencies';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../hooks/useTheme';
import type { DateTimePickerProps } from '../types/device.type';
import { Button } from './Button';
import { Sheet } from './Sheet';

export type DateLimits = { minimumDate?: LocalDate; maximumDate?: LocalDate };

type Props = DateLimits & {
  isVisible: boolean;
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. An empty value opens on the current date or time. */
  value: string;
  /** Called once, when the user confirms. */
  onChange(value: string): void;
  onClose(): void;
};

/** No zone changed its clocks on this day, so every time of day exists on it. */
const TIME_PICKER_DATE = '2026-01-15';

function parseValue(mode: Props['mode'], value: string, now: Date): Date {
  return parseWallClockTime(
    mode === 'date'
      ? joinDateAndTime(value || toLocalDate(now), '12:00')
      : joinDateAndTime(TIME_PICKER_DATE, value || toClockTime(now)),
  );
}

/** Holds the value that an inline picker reports on every change until the user presses Done. */
function InlinePicker({
  value,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t } = useLocalization();
  const { PickerView } = useDependencies().dateTimePicker;
  const [draftValue, setDraftValue] = useState(value);
  return (
    <>
      <PickerView
        {...pickerProps}
        value={draftValue}
        onChange={setDraftValue}
      />
      <Button label={t('common.done')} onPress={() => onChange(draftValue)} />
    </>
  );
}

/** The system's picker: a dialog on Android, and a sheet on iOS. */
export function DateTimePicker({
  isVisible,
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: Props): ReactElement | null {
  const { dateTimePicker, getCurrentTime } = useDependencies();
  const { localeTag, format } = useLocalization();
  const { scheme, colors } = useTheme();
  const earliest = minimumDate ? parseLocalDate(minimumDate) : undefined;
  // After travel westward, a stored date can be later than today.
  const latest = maximumDate
    ? endOfDay(parseLocalDate(value > maximumDate ? value : maximumDate))
    : undefined;

  function clampToLimits(date: Date): Date {
    return clamp(date, { start: earliest ?? minTime, end: latest ?? maxTime });
  }

  const pickerProps: DateTimePickerProps = {
    mode,
    value: clampToLimits(parseValue(mode, value, getCurrentTime())),
    minimumDate: earliest,
    maximumDate: latest,
    accessibilityLabel: label,
    localeTag,
    uses24HourClock: format.uses24HourClock,
    colorScheme: scheme,
    accentColor: colors.primary,
    onChange(date) {
      onClose();
      onChange(mode === 'date' ? toLocalDate(date) : toClockTime(date));
    },
    onDismiss: onClose,
  };

  if (dateTimePicker.presentation === 'dialog') {
    return isVisible ? <dateTimePicker.PickerView {...pickerProps} /> : null;
  }
  return (
    <Sheet isVisible={isVisible} title={label} onClose={onClose}>
      <InlinePicker {...pickerProps} />
    </Sheet>
  );
}
