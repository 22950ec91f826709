import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';
import { kcalSchema } from '../entities/valueSchemas';

/** The fields that an entry or a running infusion copies from its prescription. */
export type PrescribedValues = Pick<
  NutritionEntry,
  'type' | 'prescriptionId' | 'product' | 'prescribedMl' | 'prescribedKcal'
>;

type EnergyReference = { volumeMl: number | null; kcal: number | null };

export function copyPrescribedValues(
  prescription: Prescription,
): PrescribedValues {
  return {
    type: prescription.type,
    prescriptionId: prescription.id,
    product: prescription.product,
    prescribedMl: prescription.volumeMl,
    prescribedKcal: prescription.kcal,
  };
}

/**
 * Returns the energy of `volumeMl` at the density of `reference`. The result is null when
 * either is unknown, or when a mistyped volume takes it outside the range of `kcalSchema`.
 */
export function scaleEnergy(
  reference: EnergyReference,
  volumeMl: number | null,
): number | null {
  if (volumeMl === null || reference.kcal === null || !reference.volumeMl) {
    return null;
  }
  const kcal = Math.round((reference.kcal * volumeMl) / reference.volumeMl);
  return kcalSchema.safeParse(kcal).data ?? null;
}
