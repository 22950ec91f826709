import type { Prescription } from '../entities/prescription';
import { getWeekday, type LocalDate } from '../time/localDate';

export function isPrescriptionEnded(
  prescription: Prescription,
  today: LocalDate,
): boolean {
  const { status, endDate } = prescription;
  return status === 'ended' || (endDate !== null && endDate < today);
}

function coversDate(
  { startDate, endDate, status }: Prescription,
  date: LocalDate,
): boolean {
  if (date < startDate) {
    return false;
  }
  return endDate === null ? status === 'active' : date <= endDate;
}

/** "End" takes effect at once, so nothing is expected on the day it was pressed. */
export function isScheduledOn(
  prescription: Prescription,
  date: LocalDate,
): boolean {
  const wasEndedOnDate =
    prescription.status === 'ended' && prescription.endDate === date;
  return (
    coversDate(prescription, date) &&
    !wasEndedOnDate &&
    prescription.weekdays.includes(getWeekday(date))
  );
}

/** Returns the prescriptions that can prefill an entry for `date`, newest first. */
export function listEffectivePrescriptions(
  prescriptions: Prescription[],
  date: LocalDate,
  today: LocalDate,
): Prescription[] {
  return prescriptions
    .filter(prescription => coversDate(prescription, date))
    .filter(prescription => prescription.status === 'active' || date < today)
    .sort((left, right) => right.startDate.localeCompare(left.startDate));
}
