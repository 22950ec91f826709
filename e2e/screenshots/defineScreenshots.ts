import path from 'node:path';
import type { AppDriver } from '../helpers/appDriver';
import { test as baseTest, expect } from '../helpers/fixtures';
import { openPreview, type PreviewSetup } from '../helpers/openPreview';
import { waitForIdle } from '../helpers/waitForIdle';
import { expandViewport } from './expandViewport';
import { listAccessibilityViolations } from './listAccessibilityViolations';
import { listTextLayoutProblems } from './listTextLayoutProblems';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

export type ScreenshotOptions = {
  /** `npm test` audits each case with axe-core, and `npm run screenshots` captures it. */
  caseAction: 'audit' | 'capture';
  fontScale: number;
};

type ScreenshotCase = {
  /** The PNG's base name, unique across files, such as `today-empty`. */
  name: string;
  options?: PreviewSetup;
  /** Reaches the state from the first screen. */
  runSteps?(app: AppDriver): Promise<void>;
  /** Shows the whole of a scrolling screen. */
  isTall?: boolean;
};

const test = baseTest.extend<ScreenshotOptions>({
  caseAction: ['audit', { option: true }],
  fontScale: [1, { option: true }],
});

export function defineScreenshots(cases: ScreenshotCase[]): void {
  for (const { name, options, runSteps, isTall } of cases) {
    test(name, async ({ page, app, caseAction, fontScale }, { project }) => {
      await openPreview(page, { ...options, fontScale });
      await scaleText(page, fontScale);
      await runSteps?.(app);
      await waitForIdle(page);
      await scaleText(page, fontScale);
      if (isTall) {
        await expandViewport(page);
      }

      if (caseAction === 'audit') {
        expect(await listAccessibilityViolations(page)).toEqual([]);
      } else {
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
          animations: 'disabled',
        });
        expect(await listTextLayoutProblems(page)).toEqual([]);
      }
    });
  }
}
