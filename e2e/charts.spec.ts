import { expect, test } from './helpers/fixtures';
import { openPreview } from './helpers/openPreview';

test('a tap on one of 90 bars shows the value of that day', async ({
  page,
  app,
}) => {
  await openPreview(page, { scenario: 'adult' });
  await app.pressControl('Charts');
  await app.pressControl('90 days');
  await app.pressControl('Urine');
  await app.getText(/of 90$/).waitFor();

  const bar = (await page.getByTestId('bar-2026-12-30').boundingBox())!;
  await page.mouse.click(bar.x + bar.width / 2, bar.y);

  await expect(app.getText('30 Dec · 720 mL · Low')).toBeVisible();
});
