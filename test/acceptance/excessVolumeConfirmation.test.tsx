import { screen } from '@testing-library/react-native';
import { buildPrescription } from '../builders';
import { renderApp } from '../renderApp';
import { pressButton, typeText } from '../userActions';

async function submitExcessVolume() {
  const app = await renderApp({
    prescriptions: [buildPrescription({ volumeMl: 2000 })],
  });
  await pressButton('Parenteral nutrition');
  await typeText('Given', '2500');
  await pressButton('Save');
  return app;
}

async function getGivenMl({ services }) {
  const { nutrition } = await services.summaries.getDailySummary('2027-02-10');
  return nutrition.PN.givenMl;
}

describe('acceptance check 4: 2500 mL given against 2000 mL prescribed', () => {
  it('asks for confirmation before saving', async () => {
    const app = await submitExcessVolume();

    expect(
      screen.getByText(
        '2,500 mL is 125% of the 2,000 mL prescribed. Is that what was given?',
      ),
    ).toBeOnTheScreen();
    expect(await getGivenMl(app)).toBeNull();
  });

  it('saves after "Save anyway"', async () => {
    const app = await submitExcessVolume();
    await pressButton('Save anyway');

    expect(await getGivenMl(app)).toBe(2500);
  });

  it('returns to the unsaved form after "Change"', async () => {
    const app = await submitExcessVolume();
    await pressButton('Change');

    expect(screen.getByLabelText('Given')).toHaveDisplayValue('2500');
    expect(await getGivenMl(app)).toBeNull();
  });
});
