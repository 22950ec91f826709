import { screen } from '@testing-library/react-native';
import {
  buildNutritionEntry,
  buildPrescription,
  buildQolEntry,
} from '../../../test/builders';
import { listStoredNutritionEntries } from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import { openEntry, selectRatings } from '../../../test/today/todayDriver';
import { pressButton, typeText } from '../../../test/userActions';

const TOMORROW = '2027-02-11';

/** The entries were recorded on 11 February in Paris, and it is still 10 February in Montreal. */
async function openTomorrow(records) {
  setTimeZone('America/Montreal');
  const app = await renderApp({ now: '2027-02-10T22:20:00-05:00', ...records });
  await pressButton('Next day');
  return app;
}

it('saves an edit of a quality-of-life entry dated tomorrow', async () => {
  const { services } = await openTomorrow({
    qolEntries: [buildQolEntry({ date: TOMORROW })],
  });
  await openEntry('Quality of life');
  await selectRatings({ Mood: 5 });
  await pressButton('Save');

  expect((await services.diary.findQolEntry(TOMORROW)).score).toBe(60);
});

it('saves an edit of an untimed nutrition entry dated tomorrow', async () => {
  const app = await openTomorrow({
    nutritionEntries: [buildNutritionEntry({ date: TOMORROW })],
  });
  await openEntry('Lipid bag');
  await typeText('Given', '1800');
  await pressButton('Save');

  expect(await listStoredNutritionEntries(app, TOMORROW)).toMatchObject([
    { givenMl: 1800 },
  ]);
});

it('offers no Start for tomorrow’s bag', async () => {
  await openTomorrow({
    prescriptions: [buildPrescription()],
    qolEntries: [buildQolEntry({ date: TOMORROW })],
  });

  expect(screen.queryByRole('button', { name: /^Start: / })).toBeNull();
});
