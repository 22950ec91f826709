import { screen } from '@testing-library/react-native';
import {
  buildActiveInfusion,
  buildIntakeOutput,
  buildNutritionEntry,
  buildParameter,
  buildParameterValue,
  buildPrescription,
  buildProfile,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const drink = buildIntakeOutput({ volumeMl: 450 });
const urine = buildIntakeOutput({ kind: 'urine', volumeMl: 270 });

it('describes the parts of a bar to a screen reader', async () => {
  await renderApp({
    nutritionEntries: [buildNutritionEntry()],
    intakeOutputs: [drink],
  });

  expect(
    screen.getByLabelText(
      'In 2,450 mL, Parenteral nutrition 2,000 mL, Drinks 450 mL',
    ),
  ).toBeOnTheScreen();
});

it('does not show an unrecorded side as 0 mL', async () => {
  await renderApp({ intakeOutputs: [drink] });

  expect(screen.getByLabelText('Out not recorded')).toHaveTextContent('Out—');
});

it('shows no balance for entries without a volume', async () => {
  await renderApp({
    intakeOutputs: [buildIntakeOutput({ kind: 'stool', volumeMl: null })],
  });

  expect(screen.getByText('No volumes recorded')).toBeOnTheScreen();
});

it('counts a parameter value as an entry without a volume', async () => {
  await renderApp({
    parameters: [buildParameter()],
    parameterValues: [buildParameterValue()],
  });

  expect(screen.getByText('No volumes recorded')).toBeOnTheScreen();
});

describe('a partial balance', () => {
  const prescriptions = [buildPrescription()];

  it.each([
    ['No urine is recorded.', { intakeOutputs: [drink] }],
    [
      'Nutrition still due is added once recorded.',
      { intakeOutputs: [urine], prescriptions },
    ],
    [
      'The running bag is added when you finish it.',
      { intakeOutputs: [urine], activeInfusions: [buildActiveInfusion()] },
    ],
    [
      'Not counted: nutrition due, urine.',
      { intakeOutputs: [drink], prescriptions },
    ],
  ])('gives the reason "%s"', async (expectedReason, records) => {
    await renderApp(records);

    expect(screen.getByText('Fluid balance · partial')).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('calls the infusion of a past day unrecorded', async () => {
    await renderApp({
      now: '2027-02-11T09:00:00+01:00',
      intakeOutputs: [urine],
      prescriptions,
    });
    await pressButton('Previous day');

    expect(
      screen.getByText('An infusion or feed was not recorded.'),
    ).toBeOnTheScreen();
  });
});

describe('per-kg figures', () => {
  it('appear for a child', async () => {
    await renderApp({
      profile: buildProfile({ weightKg: 9 }),
      intakeOutputs: [drink, urine],
    });

    expect(
      screen.getByText('In 50 mL/kg · out 30 mL/kg, at 9 kg'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Urine · 30 mL/kg')).toBeOnTheScreen();
  });

  it('do not appear for an adult', async () => {
    await renderApp({
      profile: buildProfile({ weightKg: 52 }),
      intakeOutputs: [drink, urine],
    });

    expect(screen.queryByText(/mL\/kg/)).toBeNull();
  });
});

it('opens the balance chart from Trend', async () => {
  await renderApp({ intakeOutputs: [drink] });
  await pressButton('Trend');

  expect(screen.getByRole('radio', { name: /balance/i })).toBeChecked();
});

it('opens the guide at the balance from the figure', async () => {
  await renderApp({ intakeOutputs: [drink] });
  await pressButton(/How it is calculated/);

  expect(screen.getByRole('button', { name: /^Fluid balance/ })).toBeExpanded();
});
