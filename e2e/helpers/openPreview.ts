import type { BrowserContextOptions, Page } from '@playwright/test';
import {
  formatPreviewUrl,
  type PreviewOptions,
} from '../../dev/previewOptions';
import type { ScenarioOverrides } from '../../dev/testHooks';

/** Friday 8 January 2027. */
export const DEFAULT_TIME = '2027-01-08T19:12:00+01:00';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
} satisfies BrowserContextOptions;

const START_TIMEOUT_MS = 90_000;

export type PreviewSetup = PreviewOptions &
  ScenarioOverrides & {
    /** The clock runs on from this time. */
    time?: string;
  };

export async function waitForStart(page: Page): Promise<void> {
  await page
    .locator('#splash')
    .waitFor({ state: 'detached', timeout: START_TIMEOUT_MS });
}

/** Without a `scenario`, this is a first launch. */
export async function openPreview(
  page: Page,
  { time = DEFAULT_TIME, records, preferences, ...options }: PreviewSetup = {},
): Promise<void> {
  if ((records || preferences) && !options.scenario) {
    throw new Error('records and preferences require a scenario');
  }
  await page.clock.install({ time });
  await page.addInitScript(
    overrides => {
      window.scenarioOverrides = overrides;
    },
    { records, preferences },
  );
  await page.goto(formatPreviewUrl({ statusBar: true, ...options }));
  if (options.hang !== 'start') {
    await waitForStart(page);
  }
}
