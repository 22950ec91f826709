import { screen } from '@testing-library/react-native';
import { buildNutritionEntry, buildPrescription } from '../builders';

export const overnightPrescription = buildPrescription({
  id: 'lipid',
  kcal: 1600,
  hoursStart: '20:00',
  hoursEnd: '08:00',
});

/** Returns an entry recorded against `overnightPrescription`. */
export function buildOvernightEntry(overrides = {}) {
  return buildNutritionEntry({
    prescriptionId: 'lipid',
    prescribedKcal: 1600,
    ...overrides,
  });
}

export async function listStoredNutritionEntries(
  { services },
  date = '2027-02-10',
) {
  return (await services.summaries.getDailySummary(date)).nutritionEntries;
}

/** The card precedes the day's entries, which can have the same name. */
export function getNutritionCard(name = 'Parenteral nutrition') {
  return screen.getAllByRole('button', { name })[0];
}
