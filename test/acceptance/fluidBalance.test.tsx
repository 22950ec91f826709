import { buildIntakeOutput, buildNutritionEntry } from '../builders';
import { renderApp } from '../renderApp';
import { getBalanceFigure, openEntry } from '../today/todayDriver';
import { pressButton, typeText } from '../userActions';

async function changeUrineVolume(text) {
  await openEntry('Urine');
  await typeText('Volume', text);
  await pressButton('Save');
}

describe('acceptance check 3: PN 1800, drinks 500, urine 1200 and a stool of 300', () => {
  beforeEach(() =>
    renderApp({
      nutritionEntries: [buildNutritionEntry({ givenMl: 1800 })],
      intakeOutputs: [
        buildIntakeOutput({ kind: 'drink', volumeMl: 500 }),
        buildIntakeOutput({ kind: 'urine', volumeMl: 1200 }),
        buildIntakeOutput({ kind: 'stool', volumeMl: 300 }),
      ],
    }),
  );

  it('shows a balance of +800 mL', () => {
    expect(getBalanceFigure()).toHaveTextContent(/\+800mL/);
  });

  it('shows +1,000 mL once the urine is changed to 1000', async () => {
    await changeUrineVolume('1000');

    expect(getBalanceFigure()).toHaveTextContent(/\+1,000mL/);
  });

  it('shows +1,300 mL once the stool is also deleted', async () => {
    await changeUrineVolume('1000');
    await openEntry('Stool');
    await pressButton('Delete');

    expect(getBalanceFigure()).toHaveTextContent(/\+1,300mL/);
  });
});
