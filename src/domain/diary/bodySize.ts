import { differenceInYears } from 'date-fns/differenceInYears';
import type { Profile } from '../entities/profile';
import { type LocalDate, parseLocalDate } from '../time/localDate';

/** Selects the volume presets, the stepper's increment and the default quick-add buttons. */
export type VolumeScale = 'small' | 'standard';

/** `weightKg` is the weight that applies on `date`. */
type DatedWeight = { date: LocalDate; weightKg: number | null };

const SMALL_SCALE_WEIGHT_LIMIT_KG = 20;
const SMALL_SCALE_AGE_LIMIT_YEARS = 6;
const CHILD_WEIGHT_LIMIT_KG = 35;
const CHILD_AGE_LIMIT_YEARS = 18;

function computeAgeYears(birthDate: LocalDate, date: LocalDate): number {
  return differenceInYears(parseLocalDate(date), parseLocalDate(birthDate));
}

export function getVolumeScale(
  { birthDate, enabledCategories }: Profile,
  { date, weightKg }: DatedWeight,
): VolumeScale {
  if (weightKg !== null) {
    return weightKg < SMALL_SCALE_WEIGHT_LIMIT_KG ? 'small' : 'standard';
  }
  const isYoungChild =
    birthDate === null
      ? enabledCategories.includes('nappy')
      : computeAgeYears(birthDate, date) < SMALL_SCALE_AGE_LIMIT_YEARS;
  return isYoungChild ? 'small' : 'standard';
}

/** Returns the divisor of Today's per-kg figures, which paediatric teams use. Null for an adult. */
export function getPerKgWeight(
  { birthDate }: Profile,
  { date, weightKg }: DatedWeight,
): number | null {
  if (weightKg === null) {
    return null;
  }
  const isChild =
    birthDate === null
      ? weightKg < CHILD_WEIGHT_LIMIT_KG
      : computeAgeYears(birthDate, date) < CHILD_AGE_LIMIT_YEARS;
  return isChild ? weightKg : null;
}
