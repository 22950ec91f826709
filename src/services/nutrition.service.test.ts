import {
  buildActiveInfusion,
  buildNutritionEntry,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const TODAY = '2027-02-10';

it('stores one row for an entry saved twice', async () => {
  const { services } = await createTestServices();
  const entry = buildNutritionEntry();
  await Promise.all([
    services.nutrition.saveEntry(entry),
    services.nutrition.saveEntry(entry),
  ]);

  expect((await services.nutrition.getDayRecords('PN', TODAY)).entries).toEqual(
    [entry],
  );
});

it('deletes an entry', async () => {
  const { services } = await createTestServices({
    nutritionEntries: [buildNutritionEntry({ id: 'entry' })],
  });
  await services.nutrition.deleteEntry('entry');

  expect(await services.nutrition.findEditableEntry('entry')).toBeNull();
});

it('returns the day records of one type only', async () => {
  const { services } = await createTestServices({
    prescriptions: [buildPrescription()],
    nutritionEntries: [buildNutritionEntry()],
    activeInfusions: [buildActiveInfusion()],
  });

  expect(await services.nutrition.getDayRecords('EN', TODAY)).toMatchObject({
    prescriptions: [],
    entries: [],
    runningInfusions: [],
  });
});
