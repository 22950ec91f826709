import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';
import {
  type PrescribedValues,
  scaleEnergy,
} from '../nutrition/prescribedValues';
import { addDaysToDate, type LocalDate } from '../time/localDate';
import { isPrescriptionEnded } from './prescriptionSchedule';

export type PrescriptionRevision = {
  before: Prescription;
  after: Prescription;
};

function haveSameWeekdays({ before, after }: PrescriptionRevision): boolean {
  return (
    before.weekdays.every(weekday => after.weekdays.includes(weekday)) &&
    after.weekdays.every(weekday => before.weekdays.includes(weekday))
  );
}

/** Past days are measured against these fields, so changing one needs an effective date. */
export function hasRegimenChanged(revision: PrescriptionRevision): boolean {
  const { before, after } = revision;
  return (
    before.volumeMl !== after.volumeMl ||
    before.kcal !== after.kcal ||
    (before.dosesPerDay ?? 1) !== (after.dosesPerDay ?? 1) ||
    !haveSameWeekdays(revision)
  );
}

/** The result is within the prescription's dates. Its start date means a correction in place. */
export function getDefaultEffectiveDate(
  prescription: Prescription,
  today: LocalDate,
  isUsedToday: boolean,
): LocalDate {
  if (
    prescription.startDate > today ||
    isPrescriptionEnded(prescription, today)
  ) {
    return prescription.startDate;
  }
  return isUsedToday && prescription.endDate !== today
    ? addDaysToDate(today, 1)
    : today;
}

/** Returns `prescription` with its last day before `effectiveDate`. */
export function truncatePrescription(
  prescription: Prescription,
  effectiveDate: LocalDate,
): Prescription {
  if (prescription.endDate !== null && prescription.endDate < effectiveDate) {
    return prescription;
  }
  // With the `ended` status, nothing would be scheduled on its last day.
  const endDate = addDaysToDate(effectiveDate, -1);
  return { ...prescription, endDate, status: 'active' };
}

/** Returns the prescription that a change ended in order to start `prescription`. */
export function findPredecessor(
  { type, product, startDate }: Prescription,
  prescriptions: Prescription[],
): Prescription | null {
  const endDate = addDaysToDate(startDate, -1);
  const candidates = prescriptions.filter(
    other =>
      other.type === type &&
      other.status === 'active' &&
      other.endDate === endDate,
  );
  // A change can also rename the product.
  return (
    candidates.find(other => other.product === product) ?? candidates[0] ?? null
  );
}

/** Points `record` at the revised prescription. A prescribed volume that the user typed is kept. */
export function reassignRecord<Entity extends PrescribedValues>(
  record: Entity,
  { before, after }: PrescriptionRevision,
): Entity {
  const reassigned = { ...record, prescriptionId: after.id };
  return record.prescribedMl === before.volumeMl
    ? {
        ...reassigned,
        prescribedMl: after.volumeMl,
        prescribedKcal: after.kcal,
      }
    : reassigned;
}

/** A correction in place also corrects an energy that was prefilled from the mistaken values. */
export function reassignEntry(
  entry: NutritionEntry,
  revision: PrescriptionRevision,
): NutritionEntry {
  const { before, after } = revision;
  const hasMistakenEnergy =
    before.id === after.id &&
    entry.kcal !== null &&
    entry.kcal === scaleEnergy(before, entry.givenMl);
  return {
    ...reassignRecord(entry, revision),
    kcal: hasMistakenEnergy ? scaleEnergy(after, entry.givenMl) : entry.kcal,
  };
}
