import type { Page } from '@playwright/test';
import { waitForIdle } from '../helpers/waitForIdle';

const MAX_VIEWPORT_HEIGHT = 5000;

/** Grows the viewport by the height that the screen's scroll view hides. */
export async function expandViewport(page: Page): Promise<void> {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_VIEWPORT_HEIGHT),
  });
  await waitForIdle(page);
}
