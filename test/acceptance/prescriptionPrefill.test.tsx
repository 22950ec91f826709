import { screen } from '@testing-library/react-native';
import { buildPrescription } from '../builders';
import { getNutritionCard } from '../nutrition/nutritionFixtures';
import { renderApp } from '../renderApp';
import { pressButton, typeText } from '../userActions';

describe('acceptance check 2: an active PN prescription of 2000 mL', () => {
  beforeEach(async () => {
    await renderApp({ prescriptions: [buildPrescription({ volumeMl: 2000 })] });
    await pressButton('Parenteral nutrition');
  });

  it('prefills the prescribed volume', () => {
    expect(screen.getByLabelText('Prescribed')).toHaveDisplayValue('2000');
  });

  it('shows 90% on Today for 1800 mL given', async () => {
    await typeText('Given', '1800');
    await pressButton('Save');

    expect(getNutritionCard()).toHaveTextContent(/1,800 of 2,000\smL90%/);
  });
});
