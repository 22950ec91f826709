import type { Prescription } from '../../domain/entities/prescription';
import type { Localization } from '../localization';

/** `Every day`, `As needed` or `Mon, Wed, Fri`. */
export function formatPrescriptionDays(
  { weekdays }: Pick<Prescription, 'weekdays'>,
  { t, format }: Localization,
): string {
  const dayNames = format.orderedWeekdays
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => format.weekday(weekday));
  if (dayNames.length === 0) {
    return t('prescriptions.asNeeded');
  }
  return dayNames.length === format.orderedWeekdays.length
    ? t('prescriptions.everyDay')
    : dayNames.join(', ');
}

/** `20:00 to 08:00`, `from 20:00` or `until 08:00`. Returns null without hours. */
export function formatPrescriptionHours(
  { hoursStart, hoursEnd }: Pick<Prescription, 'hoursStart' | 'hoursEnd'>,
  { t, format }: Localization,
): string | null {
  const start = hoursStart && format.time(hoursStart);
  const end = hoursEnd && format.time(hoursEnd);
  if (start && end) {
    return t('prescriptions.hours.range', { start, end });
  }
  if (start) {
    return t('prescriptions.hours.from', { start });
  }
  return end ? t('prescriptions.hours.until', { end }) : null;
}

/** `4 doses a day`. Returns null for a single bag or feed. */
export function formatPrescriptionDoses(
  { dosesPerDay }: Pick<Prescription, 'dosesPerDay'>,
  { t }: Localization,
): string | null {
  return dosesPerDay !== null && dosesPerDay > 1
    ? t('prescriptions.doseCount', { count: dosesPerDay })
    : null;
}
