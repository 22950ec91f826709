import { fireEvent } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { waitForIdle } from '../userActions';
import { getNutritionCard, overnightPrescription } from './nutritionFixtures';

/** Renders the app with `overnightPrescription`, unless `options` replaces it, and presses the PN card. */
export async function openPnForm(options = {}) {
  const app = await renderApp({
    prescriptions: [overnightPrescription],
    ...options,
  });
  fireEvent.press(getNutritionCard());
  await waitForIdle();
  return app;
}
