import {
  expect,
  type ElementHandle,
  type Locator,
  type Page,
} from '@playwright/test';
import type { PreviewOptions } from '../../dev/previewOptions';
import {
  createLocalization,
  type Localization,
} from '../../src/i18n/localization';
import { waitForIdle } from './waitForIdle';

const CONTROL_ROLES = [
  'button',
  'tab',
  'link',
  'radio',
  'checkbox',
  'switch',
] as const;

const MATCH_TIMEOUT_MS = 30_000;

type TextMatcher = string | RegExp;

/** `t` and `format` follow the page's locale, so the same steps run in either language. */
export type AppDriver = Pick<Localization, 't' | 'format'> & {
  page: Page;
  /** Prefers an exact name to a partial one, then the last match, which is in the topmost sheet. */
  pressControl(name: TextMatcher): Promise<void>;
  fillField(label: TextMatcher, text: string): Promise<void>;
  /** Sets the open picker to a date such as `2027-01-07` or a time such as `20:00`. */
  fillPicker(text: string): Promise<void>;
  /** Locates the first visible element that contains `text`. */
  getText(text: TextMatcher): Locator;
  /** Replaces the `fail` and `hang` options without a reload. `{}` removes both. */
  setFaults(faults: Pick<PreviewOptions, 'fail' | 'hang'>): Promise<void>;
  /** Sends the app to the background, moves the clock to `time` and foregrounds the app. */
  resumeAppAt(time: string): Promise<void>;
};

function locateControls(
  page: Page,
  name: TextMatcher,
  exact: boolean,
): Locator {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name, exact }))
    .reduce((union, locator) => union.or(locator))
    .filter({ visible: true });
}

/** A sheet that moves between the mouse's press and its release receives no click. */
async function waitForSheetAnimation(page: Page): Promise<void> {
  if ((await page.locator('[aria-modal]').count()) > 0) {
    await waitForIdle(page);
  }
}

/**
 * Holds an exact match by its element, because a row's name grows when its subtitle loads.
 * Matches again if a render replaces that element first.
 */
async function actOnBestMatch(
  locateMatches: (exact: boolean) => Locator,
  performAction: (target: ElementHandle | Locator) => Promise<void>,
): Promise<void> {
  const partialMatch = locateMatches(false).last();
  await partialMatch.waitFor();
  await waitForSheetAnimation(partialMatch.page());
  await expect(async () => {
    const exactMatches = await locateMatches(true).elementHandles();
    await performAction(exactMatches.at(-1) ?? partialMatch);
  }).toPass({ timeout: MATCH_TIMEOUT_MS });
}

async function setVisibilityState(
  page: Page,
  visibilityState: DocumentVisibilityState,
): Promise<void> {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export function createAppDriver(page: Page, localeTag: string): AppDriver {
  const { t, format } = createLocalization('system', {
    languageTags: [localeTag],
    countryCode: new Intl.Locale(localeTag).region ?? '',
    uses24HourClock: !new Intl.DateTimeFormat(localeTag, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  });

  return {
    page,
    t,
    format,
    pressControl: name =>
      actOnBestMatch(
        exact => locateControls(page, name, exact),
        control => control.click(),
      ),
    fillField: (name, text) =>
      actOnBestMatch(
        exact =>
          page
            .getByLabel(name, { exact })
            .and(page.locator('input:visible, textarea:visible')),
        field => field.fill(text),
      ),
    fillPicker: text => page.getByLabel(/ picker$/).fill(text),
    getText: text => page.getByText(text).filter({ visible: true }).first(),
    setFaults: faults =>
      page.evaluate(({ fail, hang }) => {
        const url = new URL(location.href);
        for (const [name, value] of Object.entries({ fail, hang })) {
          if (value) {
            url.searchParams.set(name, value);
          } else {
            url.searchParams.delete(name);
          }
        }
        history.replaceState(null, '', url);
      }, faults),
    async resumeAppAt(time) {
      await setVisibilityState(page, 'hidden');
      await page.clock.setSystemTime(time);
      await setVisibilityState(page, 'visible');
    },
  };
}
