import { screen } from '@testing-library/react-native';
import { buildPrescription } from '../../../test/builders';
import {
  buildOvernightEntry,
  listStoredNutritionEntries,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { openPnForm } from '../../../test/nutrition/openPnForm';
import { pressButton, pressRadio, typeText } from '../../../test/userActions';

const aqueous = buildPrescription({
  id: 'aqueous',
  product: 'Aqueous bag',
  volumeMl: 1500,
  kcal: 900,
  weekdays: [4],
});

function openForm(options = {}) {
  return openPnForm({
    prescriptions: [overnightPrescription, aqueous],
    ...options,
  });
}

describe('the bag', () => {
  it('is the one due', async () => {
    await openForm();

    expect(screen.getByRole('radio', { name: 'Lipid bag' })).toBeChecked();
  });

  it('supplies its own values when another one is selected', async () => {
    const app = await openForm();
    await pressRadio('Aqueous bag');
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app)).toMatchObject([
      {
        prescriptionId: 'aqueous',
        product: 'Aqueous bag',
        prescribedMl: 1500,
        prescribedKcal: 900,
        givenMl: 1500,
        kcal: 900,
      },
    ]);
  });

  it('copies nothing from a prescription for "Other"', async () => {
    const app = await openForm();
    await pressRadio('Other');
    await typeText('Bag name', 'Spare bag');
    await typeText('Prescribed', '1000');
    await pressRadio('All');
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app)).toMatchObject([
      {
        prescriptionId: null,
        product: 'Spare bag',
        givenMl: 1000,
        prescribedKcal: null,
        kcal: null,
      },
    ]);
  });

  it('follows a prescription added through the link', async () => {
    await openForm({ prescriptions: [] });
    await pressButton('Prescriptions');
    await pressButton('Add a prescription');
    await typeText('Bag name', 'Lipid bag');
    await typeText('Volume', '1750');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('Prescribed')).toHaveDisplayValue('1750');
  });
});

describe('the volume', () => {
  it.each([
    ['Three quarters', 1500, 1200],
    ['Half', 1000, 800],
    ['Skipped', 0, 0],
  ])('"%s" stores %i mL and %i kcal', async (portion, givenMl, kcal) => {
    const app = await openForm();
    await pressRadio(portion);
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app)).toMatchObject([
      { givenMl, kcal },
    ]);
  });

  it('has the percentage of the day’s total for a second half bag', async () => {
    await openForm({
      nutritionEntries: [buildOvernightEntry({ givenMl: 1000 })],
    });
    await pressRadio('Half');

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('cannot be skipped for a bag that is already recorded', async () => {
    await openForm({ nutritionEntries: [buildOvernightEntry()] });

    expect(screen.getByRole('radio', { name: 'Skipped' })).toBeDisabled();
  });

  it('can be skipped in the evening after a bag started at 00:30', async () => {
    const startAt = '2027-02-10T00:30:00+01:00';
    await openForm({ nutritionEntries: [buildOvernightEntry({ startAt })] });

    expect(screen.getByRole('radio', { name: 'Skipped' })).toBeEnabled();
  });

  it('does not overwrite a typed energy', async () => {
    await openForm();
    await pressButton('Energy, rate and notes');
    await typeText('Energy', '1234');
    await typeText('Given', '1800');

    expect(screen.getByLabelText('Energy')).toHaveDisplayValue('1234');
  });
});
