import { buildIntakeOutput } from '../test/builders';
import type { AppDriver } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';
import { openPreview, waitForStart } from './helpers/openPreview';
import { createTodayState } from './helpers/todayStates';
import { waitForIdle } from './helpers/waitForIdle';
import { scaleText } from './screenshots/scaleText';

async function completeSetup(app: AppDriver): Promise<void> {
  await app.pressControl('Get started');
  await app.fillField('Name or alias', 'Camille');
  await app.pressControl('Continue');
  await app.pressControl('Parenteral nutrition');
  for (const nextStep of ['3 of 5', '4 of 5', '5 of 5']) {
    await app.pressControl('Continue');
    await app.getText(nextStep).waitFor();
  }
  await app.pressControl('Start my diary');
}

async function addVolume(
  app: AppDriver,
  cardText: string,
  volumeText: string,
): Promise<void> {
  await app.pressControl(cardText);
  await app.fillField('Volume', volumeText);
  await app.pressControl('Save');
}

test('a first launch leads to a balance of +800 mL that survives a reload', async ({
  page,
  app,
}) => {
  await openPreview(page);
  await completeSetup(app);
  await app.pressControl('Add an infusion');
  await app.fillField('Prescribed', '2000');
  await app.fillField('Given', '1800');
  await app.pressControl('Save');
  await addVolume(app, 'Add a drink', '500');
  await addVolume(app, 'Add urine', '1200');
  await addVolume(app, 'Add a stool', '300');
  const balance = page.getByRole('button', { name: 'Fluid balance' });
  await expect(balance).toContainText('+800mL');

  await waitForIdle(page);
  await page.reload();
  await waitForStart(page);

  await expect(balance).toContainText('+800mL');
});

test.describe('at 320 dp with 200% text', () => {
  test.use({ viewport: { width: 320, height: 640 }, isMobile: true });

  test.beforeEach(async ({ page }) => {
    const urine = buildIntakeOutput({
      kind: 'urine',
      at: '2027-01-08T09:00:00+01:00',
      volumeMl: 1250,
    });
    await openPreview(page, {
      ...createTodayState({ nutritionEntries: [], intakeOutputs: [urine] }),
      fontScale: 2,
    });
    await waitForIdle(page);
    await scaleText(page, 2);
  });

  test('a balance of −1,250 mL keeps its sign and digits on one line', async ({
    app,
  }) => {
    const figure = app.getText('−1,250');
    await figure.scrollIntoViewIfNeeded();
    const layout = await figure.evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return {
        lineCount: range.getClientRects().length,
        isClipped: element.scrollWidth > element.clientWidth,
      };
    });

    expect(layout).toEqual({ lineCount: 1, isClipped: false });
    await expect(figure).toBeInViewport({ ratio: 1 });
  });

  for (const cardText of ['Add a drink', 'Add a stool', 'Quality of life']) {
    test(`Save is in view in the form opened by "${cardText}"`, async ({
      page,
      app,
    }) => {
      await app.pressControl(cardText);

      await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({
        ratio: 1,
      });
    });
  }
});
