import { sumNumbers } from '../../helpers/array.helper';
import type { Prescription } from '../entities/prescription';
import { endsOnNextDay } from '../nutrition/entryTimes';
import type { LocalDate } from '../time/localDate';
import { isPrescriptionEnded } from './prescriptionSchedule';

export type PrescriptionPhase = 'active' | 'upcoming' | 'ended';

export type WeeklyTotal = {
  volumeMl: number;
  dayCount: number;
  /** True when every infusion crosses midnight. */
  isOvernight: boolean;
};

export function getPrescriptionPhase(
  prescription: Prescription,
  today: LocalDate,
): PrescriptionPhase {
  if (isPrescriptionEnded(prescription, today)) {
    return 'ended';
  }
  return prescription.startDate > today ? 'upcoming' : 'active';
}

export function listPrescriptionsInPhase(
  prescriptions: Prescription[],
  phase: PrescriptionPhase,
  today: LocalDate,
): Prescription[] {
  return prescriptions.filter(
    prescription => getPrescriptionPhase(prescription, today) === phase,
  );
}

/** Totals the prescriptions that are active today. Returns null when none has a scheduled day. */
export function computeWeeklyTotal(
  prescriptions: Prescription[],
  today: LocalDate,
): WeeklyTotal | null {
  const scheduled = listPrescriptionsInPhase(
    prescriptions,
    'active',
    today,
  ).filter(({ weekdays }) => weekdays.length > 0);
  if (scheduled.length === 0) {
    return null;
  }
  return {
    volumeMl: sumNumbers(
      scheduled.map(
        ({ volumeMl, weekdays }) => volumeMl * new Set(weekdays).size,
      ),
    ),
    dayCount: new Set(scheduled.flatMap(({ weekdays }) => weekdays)).size,
    isOvernight: scheduled.every(({ hoursStart, hoursEnd }) =>
      endsOnNextDay(hoursStart, hoursEnd),
    ),
  };
}
