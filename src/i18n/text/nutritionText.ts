import type { NutritionSummary } from '../../domain/summary/nutritionSummary';
import { joinDetails } from '../../helpers/text.helper';
import type { Localization } from '../localization';

/** `1,800 of 2,000 mL`, or `1,800 mL` with nothing prescribed. Empty without an entry. */
export function formatGivenVolume(
  { givenMl, prescribedMl }: NutritionSummary,
  { t, format }: Localization,
): string {
  if (givenMl === null) {
    return '';
  }
  return prescribedMl
    ? t('nutrition.ratio', {
        given: format.number(givenMl),
        prescribed: format.volume(prescribedMl),
      })
    : format.volume(givenMl);
}

/** `1,440 of 1,600 kcal`, or `1,440 kcal` with none prescribed. Empty when the energy is unknown. */
export function formatGivenEnergy(
  { givenKcal, prescribedKcal }: NutritionSummary,
  { t, format }: Localization,
): string {
  if (givenKcal === null) {
    return '';
  }
  return prescribedKcal
    ? t('nutrition.ratio', {
        given: format.number(givenKcal),
        prescribed: format.kcal(prescribedKcal),
      })
    : format.kcal(givenKcal);
}

/** `78 mL/kg · 58 kcal/kg` */
export function formatGivenPerKg(
  { givenMl, givenKcal }: NutritionSummary,
  weightKg: number,
  { format }: Localization,
): string {
  return joinDetails([
    givenMl !== null && format.quantity(givenMl / weightKg, 'mL/kg', 0),
    givenKcal !== null && format.quantity(givenKcal / weightKg, 'kcal/kg', 0),
  ]);
}
