import { expect, test } from './helpers/fixtures';
import { createPnDiary } from './helpers/nutritionRecords';
import { openPreview, waitForStart } from './helpers/openPreview';

test('an overnight infusion survives a reload and counts on its start date', async ({
  page,
  app,
}) => {
  await openPreview(page, { ...createPnDiary('20:00'), persist: true });
  await app.pressControl('Start: Lipid bag');
  await expect(app.getText('Ends about 08:00')).toBeVisible();

  await page.clock.setSystemTime('2027-01-09T08:00:00+01:00');
  await page.reload();
  await waitForStart(page);
  await expect(app.getText('12 h so far')).toBeVisible();

  await app.pressControl('Finish infusion: Lipid bag');
  await expect(app.getText('12 h · counts on Friday')).toBeVisible();
  await app.fillField('Given', '1800');
  await app.pressControl('Save');
  await expect(app.getText('2,000 mL due')).toBeVisible();

  await app.pressControl('Friday 8 January');
  await expect(app.getText('1,800 of 2,000 mL')).toBeVisible();
});
