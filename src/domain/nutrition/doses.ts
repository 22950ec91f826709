import { sumNumbers } from '../../helpers/array.helper';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';

export type Dose = Pick<NutritionEntry, 'givenMl' | 'kcal'>;

export type DoseProgress = {
  givenCount: number;
  doseCount: number;
  /** Null once every dose is recorded. */
  nextDose: Dose | null;
};

export function hasSeveralDoses({ dosesPerDay }: Prescription): boolean {
  return dosesPerDay !== null && dosesPerDay > 1;
}

/** Splits `total` into `partCount` whole numbers that differ by at most 1 and sum to `total`. */
export function splitTotal(total: number, partCount: number): number[] {
  const remainder = total % partCount;
  return Array.from(
    { length: partCount },
    (_, index) => Math.floor(total / partCount) + (index < remainder ? 1 : 0),
  );
}

function listDoses({ volumeMl, kcal, dosesPerDay }: Prescription): Dose[] {
  const doseCount = dosesPerDay ?? 1;
  const energies = kcal === null ? [] : splitTotal(kcal, doseCount);
  return splitTotal(volumeMl, doseCount).map((givenMl, index) => ({
    givenMl,
    kcal: energies[index] ?? null,
  }));
}

export function sumGivenMl(doses: Dose[]): number {
  return sumNumbers(doses.map(dose => dose.givenMl));
}

/** Returns none for a null `prescriptionId`, because entries without a prescription are unrelated. */
export function filterByPrescription(
  entries: NutritionEntry[],
  prescriptionId: string | null,
): NutritionEntry[] {
  return entries.filter(
    entry => prescriptionId !== null && entry.prescriptionId === prescriptionId,
  );
}

/**
 * A prescription without `dosesPerDay` has one dose. An entry counts as one dose
 * however small it is, and as several when its volume covers them.
 */
export function computeDoseProgress(
  prescription: Prescription,
  dayEntries: NutritionEntry[],
): DoseProgress {
  const doses = listDoses(prescription);
  const givenEntries = filterByPrescription(dayEntries, prescription.id).filter(
    entry => entry.givenMl > 0,
  );
  const coveredDoses = doses.filter(
    (_, index) =>
      sumGivenMl(doses.slice(0, index + 1)) <= sumGivenMl(givenEntries),
  );
  const givenCount = Math.max(givenEntries.length, coveredDoses.length);
  return {
    givenCount,
    doseCount: doses.length,
    nextDose: doses[givenCount] ?? null,
  };
}
