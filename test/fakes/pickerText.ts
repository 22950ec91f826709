import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { DateTimePickerProps } from '../../src/types/device.type';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerText({ value, mode }: DateTimePickerProps): string {
  return format(value, PATTERNS[mode]);
}

/**
 * Replaces the part of `value` that `mode` edits, and clamps the result to the
 * limits, as the system picker does. Returns null when `text` is incomplete.
 */
export function parsePickerText(
  text: string,
  { value, mode, minimumDate, maximumDate }: DateTimePickerProps,
): Date | null {
  const pickedValue = parseISO(
    mode === 'date'
      ? `${text}T${format(value, PATTERNS.time)}`
      : `${format(value, PATTERNS.date)}T${text}`,
  );
  if (text === '' || !isValid(pickedValue)) {
    return null;
  }
  if (minimumDate && pickedValue < minimumDate) {
    return minimumDate;
  }
  return maximumDate && pickedValue > maximumDate ? maximumDate : pickedValue;
}
