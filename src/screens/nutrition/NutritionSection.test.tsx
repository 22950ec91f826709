import { screen, within } from '@testing-library/react-native';
import {
  buildNutritionEntry,
  buildPrescription,
  buildProfile,
} from '../../../test/builders';
import {
  buildOvernightEntry,
  getNutritionCard,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import { pickDate, pressButton } from '../../../test/userActions';

const daytimeBag = buildPrescription({
  product: 'Daytime bag',
  volumeMl: 1000,
});

function expectCardTexts(category, expectedTexts) {
  const card = within(getNutritionCard(category));
  for (const text of expectedTexts) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
}

describe('the PN card', () => {
  it.each([
    ['2027-02-01', ['2,000 of 2,000 mL', '100%']],
    ['2027-02-02', ['Not prescribed']],
    ['2027-02-03', ['Skipped', '0%']],
    ['2027-02-05', ['Not recorded']],
    ['2027-02-10', ['2,000 mL due']],
  ])('on %s reads %j', async (date, expectedTexts) => {
    await renderApp({
      prescriptions: [{ ...overnightPrescription, weekdays: [1, 3, 5] }],
      nutritionEntries: [
        buildOvernightEntry({ date: '2027-02-01' }),
        buildOvernightEntry({ date: '2027-02-03', givenMl: 0 }),
      ],
    });
    await pickDate('Day shown', date);

    expectCardTexts('Parenteral nutrition', expectedTexts);
  });

  it('shows the energy given against the energy prescribed', async () => {
    await renderApp({
      nutritionEntries: [buildOvernightEntry({ givenMl: 1800, kcal: 1440 })],
    });

    expect(screen.getByText('1,440 of 1,600 kcal')).toBeOnTheScreen();
  });

  it('shows no energy when it is unknown', async () => {
    await renderApp({
      nutritionEntries: [buildOvernightEntry({ kcal: null })],
    });

    expect(screen.queryByText(/kcal/)).toBeNull();
  });

  it('shows no percentage when 0 mL is prescribed', async () => {
    await renderApp({
      nutritionEntries: [buildNutritionEntry({ prescribedMl: 0 })],
    });

    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('shows the unrecorded count beside the adherence', async () => {
    await renderApp({
      prescriptions: [overnightPrescription, daytimeBag],
      nutritionEntries: [buildOvernightEntry({ date: '2027-02-08' })],
    });
    await pickDate('Day shown', '2027-02-08');

    expectCardTexts('Parenteral nutrition', ['100%', '1 not recorded']);
  });

  it('shows per-kg figures for a child', async () => {
    await renderApp({
      profile: buildProfile({ weightKg: 9 }),
      nutritionEntries: [buildNutritionEntry({ givenMl: 720, kcal: 540 })],
    });

    expectCardTexts('Parenteral nutrition', ['80 mL/kg · 60 kcal/kg']);
  });

  it('offers Start only for the prescription that is still due', async () => {
    await renderApp({
      prescriptions: [overnightPrescription, daytimeBag],
      nutritionEntries: [buildOvernightEntry()],
    });

    expect(
      screen.getByRole('button', { name: /^Start: / }),
    ).toHaveAccessibleName('Start: Daytime bag');
  });

  it('is hidden with its category', async () => {
    await renderApp({
      profile: buildProfile({ enabledCategories: ['urine'] }),
    });

    expect(screen.queryByText('Parenteral nutrition')).toBeNull();
  });
});

describe('a bolus prescription', () => {
  async function addDoses(doseCount, bolusFields, nutritionEntries = []) {
    await renderApp({
      profile: buildProfile({ usesEN: true, enabledCategories: ['EN'] }),
      prescriptions: [
        buildPrescription({
          type: 'EN',
          product: 'Bolus',
          volumeMl: 160,
          dosesPerDay: 4,
          ...bolusFields,
        }),
      ],
      nutritionEntries,
    });
    for (let index = 0; index < doseCount; index++) {
      await pressButton(/^Add a dose/);
    }
  }

  it('reads "2 of 4" after two taps', async () => {
    await addDoses(2);

    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  });

  it('removes the last dose on Undo', async () => {
    await addDoses(2);
    await pressButton('Undo');

    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });

  it('offers no dose after the last one', async () => {
    await addDoses(4);

    expect(screen.queryByRole('button', { name: /^Add a dose/ })).toBeNull();
  });

  it('reaches totals that its dose count does not divide', async () => {
    await addDoses(3, { volumeMl: 100, kcal: 70, dosesPerDay: 3 });

    expect(screen.getByText('100 of 100 mL')).toBeOnTheScreen();
    expect(screen.getByText('70 of 70 kcal')).toBeOnTheScreen();
  });

  it('counts once beside an overnight feed', async () => {
    const overnightFeed = buildNutritionEntry({
      type: 'EN',
      prescriptionId: 'overnight',
      prescribedMl: 300,
      givenMl: 300,
    });
    await addDoses(4, {}, [overnightFeed]);

    expectCardTexts('Enteral nutrition', ['460 of 460 mL', '100%']);
  });
});

describe('a bag started at 00:30 and finished', () => {
  const records = {
    prescriptions: [overnightPrescription],
    nutritionEntries: [
      buildOvernightEntry({ startAt: '2027-02-10T00:30:00+01:00' }),
    ],
  };

  it('leaves that evening’s bag due', async () => {
    await renderApp(records);

    expect(
      screen.getByRole('button', { name: 'Start: Lipid bag' }),
    ).toBeOnTheScreen();
  });

  it('covers its date once that date has passed', async () => {
    await renderApp({ ...records, now: '2027-02-11T09:00:00+01:00' });

    expect(screen.queryByText('Not recorded')).toBeNull();
  });
});

it('records as-needed IV fluids from their card', async () => {
  await renderApp({
    profile: buildProfile({ enabledCategories: ['IV'] }),
    prescriptions: [
      buildPrescription({ type: 'IV', volumeMl: 1000, weekdays: [] }),
    ],
  });
  await pressButton('Add IV fluids');
  await pressButton('Save');

  expect(screen.getByText('1,000 of 1,000 mL')).toBeOnTheScreen();
});
