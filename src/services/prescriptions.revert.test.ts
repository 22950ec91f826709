import {
  buildActiveInfusion,
  buildNutritionEntry,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const lipid = buildPrescription({ id: 'lipid', kcal: 1600 });
const entry = buildNutritionEntry({ prescriptionId: 'lipid', kcal: 1600 });
const infusion = buildActiveInfusion({ prescriptionId: 'lipid' });

describe.each([
  ['a dated change', '2027-02-08'],
  ['a correction in place', '2027-02-01'],
])('reverting %s', (_description, effectiveDate) => {
  let services;

  beforeEach(async () => {
    ({ services } = await createTestServices({
      prescriptions: [lipid],
      nutritionEntries: [entry],
      activeInfusions: [infusion],
    }));
    const change = await services.prescriptions.changePrescription(
      { before: lipid, after: { ...lipid, volumeMl: 150 } },
      effectiveDate,
    );
    await services.prescriptions.revertChange(change);
  });

  it('leaves only the original prescription', async () => {
    expect(await services.prescriptions.listPrescriptions()).toEqual([lipid]);
  });

  it('restores the values of its entries', async () => {
    expect(await services.nutrition.findEditableEntry(entry.id)).toEqual(entry);
  });

  it('restores the values of its running infusion', async () => {
    expect(await services.infusions.listRunningInfusions()).toEqual([infusion]);
  });
});
