import type { Locator, Page } from '@playwright/test';
import { expect, test } from './helpers/fixtures';
import { openPreview } from './helpers/openPreview';
import { createTodayState, EVERYDAY_STATES } from './helpers/todayStates';
import { waitForIdle } from './helpers/waitForIdle';

function locateQuickAdd(page: Page, entryName: string): Locator {
  return page.getByRole('button', { name: `Quick add: ${entryName}` });
}

/** A click at coordinates, unlike `locator.click`, neither scrolls nor waits for an overlay to go. */
async function getCentre(locator: Locator): Promise<[number, number]> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

for (const { name, setup } of EVERYDAY_STATES) {
  test(`a drink, urine and a stool each take one tap without scrolling: ${name}`, async ({
    page,
    app,
  }) => {
    await openPreview(page, setup);

    for (const [entryName, expectedToast] of [
      ['+250 Water', '250 mL drink added'],
      ['+300 Urine', '300 mL urine added'],
      ['+1 Stool', 'Stool added'],
    ] as const) {
      await waitForIdle(page);
      const button = locateQuickAdd(page, entryName);
      await expect(button).toBeInViewport({ ratio: 1 });
      await page.mouse.click(...(await getCentre(button)));
      await expect(app.getText(expectedToast)).toBeVisible();
    }
  });
}

test('two taps on one spot add the first two entries of a day', async ({
  page,
  app,
}) => {
  await openPreview(
    page,
    createTodayState({ intakeOutputs: [], nutritionEntries: [] }),
  );
  await waitForIdle(page);
  const centre = await getCentre(locateQuickAdd(page, '+250 Water'));

  await page.mouse.click(...centre);
  await expect(app.getText('Fluid balance')).toBeVisible();
  await waitForIdle(page);
  await page.mouse.click(...centre);

  await expect(app.getText('+500')).toBeVisible();
});
