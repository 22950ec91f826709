import { screen } from '@testing-library/react-native';
import { buildPrescription } from '../../../test/builders';
import {
  buildOvernightEntry,
  listStoredNutritionEntries,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import {
  pickDate,
  pressButton,
  pressRadio,
  typeText,
} from '../../../test/userActions';

const aqueous = buildPrescription({
  id: 'aqueous',
  product: 'Aqueous bag',
  volumeMl: 1500,
  kcal: 900,
  weekdays: [4],
});

async function openForm(options = {}) {
  const app = await renderApp({
    prescriptions: [overnightPrescription, aqueous],
    ...options,
  });
  await pressButton('Parenteral nutrition');
  return app;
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

  it('does not overwrite a typed energy', async () => {
    await openForm();
    await pressButton('Energy, rate and notes');
    await typeText('Energy', '1234');
    await typeText('Given', '1800');

    expect(screen.getByLabelText('Energy')).toHaveDisplayValue('1234');
  });
});

describe('the date', () => {
  const changedOnTenth = [
    { ...overnightPrescription, endDate: '2027-02-09' },
    buildPrescription({ volumeMl: 1500, startDate: '2027-02-10' }),
  ];

  it('selects the prescription that was effective then', async () => {
    await openForm({ prescriptions: changedOnTenth });
    expect(screen.getByLabelText('Prescribed')).toHaveDisplayValue('1500');

    await pickDate('Date', '2027-02-02');
    expect(screen.getByLabelText('Prescribed')).toHaveDisplayValue('2000');
  });

  it('keeps a typed volume when it changes', async () => {
    await openForm({ prescriptions: changedOnTenth });
    await typeText('Given', '1800');
    await pressRadio('Last night');

    expect(screen.getByLabelText('Given')).toHaveDisplayValue('1800');
  });

  it('becomes yesterday, with the prescribed hours, for "Last night"', async () => {
    const app = await openForm();
    await pressRadio('Last night');
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app, '2027-02-09')).toMatchObject([
      {
        startAt: '2027-02-09T20:00:00+01:00',
        endAt: '2027-02-10T08:00:00+01:00',
      },
    ]);
  });

  it('has no "Last night" once yesterday is recorded', async () => {
    await openForm({
      nutritionEntries: [buildOvernightEntry({ date: '2027-02-09' })],
    });

    expect(screen.queryByRole('radio', { name: 'Last night' })).toBeNull();
  });

  it.each([
    ['2027-10-31T12:00:00+01:00', '13 h'],
    ['2027-03-28T12:00:00+02:00', '11 h'],
  ])('gives the night before %s a duration of %s', async (now, duration) => {
    await openForm({ now });
    await pressRadio('Last night');

    expect(
      screen.getByText(`${duration} · counts on Saturday`),
    ).toBeOnTheScreen();
  });
});
