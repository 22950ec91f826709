import { screen } from '@testing-library/react-native';
import {
  buildActiveInfusion,
  buildPrescription,
  buildProfile,
} from '../../../test/builders';
import {
  buildOvernightEntry,
  listStoredNutritionEntries,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/userActions';

const YESTERDAY = '2027-02-09';
const RECORD_BUTTON = 'Given as prescribed: Lipid bag';

function renderToday(options = {}) {
  return renderApp({ prescriptions: [overnightPrescription], ...options });
}

it('records yesterday as prescribed in one tap', async () => {
  const app = await renderToday();
  await pressButton(RECORD_BUTTON);

  expect(await listStoredNutritionEntries(app, YESTERDAY)).toMatchObject([
    { prescriptionId: 'lipid', givenMl: 2000, kcal: 1600 },
  ]);
});

it('stores no end time that is still in the future', async () => {
  const app = await renderToday({ now: '2027-02-10T07:00:00+01:00' });
  await pressButton(RECORD_BUTTON);

  expect(await listStoredNutritionEntries(app, YESTERDAY)).toMatchObject([
    { endAt: null },
  ]);
});

describe('with two unrecorded bags', () => {
  it.each([
    ['one bag for a double tap', '2027-02-10T14:30:00.200+01:00', 1],
    ['both bags for two separate taps', '2027-02-10T14:30:01+01:00', 2],
  ])('records %s', async (_description, secondTapTime, expectedCount) => {
    const app = await renderToday({
      now: '2027-02-10T14:30:00+01:00',
      prescriptions: [
        overnightPrescription,
        buildPrescription({ product: 'Daytime bag' }),
      ],
    });
    await pressButton(RECORD_BUTTON);
    app.clock.setTime(secondTapTime);
    await pressButton('Given as prescribed: Daytime bag');

    expect(await listStoredNutritionEntries(app, YESTERDAY)).toHaveLength(
      expectedCount,
    );
  });
});

it('returns after Undo', async () => {
  await renderToday();
  await pressButton(RECORD_BUTTON);
  await pressButton('Undo');

  expect(screen.getByRole('button', { name: RECORD_BUTTON })).toBeOnTheScreen();
});

it('opens the form on yesterday with Edit', async () => {
  const app = await renderToday();
  await pressButton('Edit: Lipid bag');
  await typeText('Given', '1200');
  await pressButton('Save');

  expect(await listStoredNutritionEntries(app, YESTERDAY)).toMatchObject([
    { givenMl: 1200 },
  ]);
});

it.each([
  [
    'the bag was skipped',
    {
      nutritionEntries: [buildOvernightEntry({ date: YESTERDAY, givenMl: 0 })],
    },
  ],
  [
    'another bag was given',
    {
      nutritionEntries: [
        buildOvernightEntry({ date: YESTERDAY, prescriptionId: null }),
      ],
    },
  ],
  [
    'the bag is still running',
    {
      activeInfusions: [
        buildActiveInfusion({
          prescriptionId: 'lipid',
          startAt: '2027-02-09T20:00:00+01:00',
        }),
      ],
    },
  ],
  [
    'a bag started after midnight is running',
    {
      activeInfusions: [
        buildActiveInfusion({ startAt: '2027-02-10T00:30:00+01:00' }),
      ],
    },
  ],
  [
    'a bag started after midnight is recorded',
    {
      nutritionEntries: [
        buildOvernightEntry({ startAt: '2027-02-10T00:30:00+01:00' }),
      ],
    },
  ],
  [
    'the category is hidden',
    { profile: buildProfile({ enabledCategories: ['urine'] }) },
  ],
])('is absent when %s', async (_reason, records) => {
  await renderToday(records);

  expect(screen.queryByRole('button', { name: RECORD_BUTTON })).toBeNull();
});

it('stays once the next evening’s bag is recorded', async () => {
  await renderToday({
    now: '2027-02-10T21:00:00+01:00',
    nutritionEntries: [
      buildOvernightEntry({ startAt: '2027-02-10T20:00:00+01:00' }),
    ],
  });

  expect(screen.getByRole('button', { name: RECORD_BUTTON })).toBeOnTheScreen();
});

it('stays while the next evening’s bag is running', async () => {
  await renderToday({ now: '2027-02-10T20:00:00+01:00' });
  await pressButton('Start: Lipid bag');

  expect(screen.getByRole('button', { name: RECORD_BUTTON })).toBeOnTheScreen();
});
