import { screen } from '@testing-library/react-native';
import { buildNutritionEntry } from '../../../test/builders';
import { renderWeekChart } from '../../../test/charts/chartDriver';
import { pressRadio } from '../../../test/userActions';

it('says why the energy has no average', async () => {
  await renderWeekChart('Parenteral', {
    nutritionEntries: [
      buildNutritionEntry({ date: '2027-02-04', kcal: 1600 }),
      buildNutritionEntry({ date: '2027-02-05' }),
    ],
  });

  await pressRadio('Energy');

  expect(screen.getByText('Energy is unknown on 1 day')).toBeOnTheScreen();
});
