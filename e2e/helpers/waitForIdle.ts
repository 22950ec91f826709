import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 250;
const TIMEOUT_MS = 4000;

/** Resolves once the DOM stops changing, or after TIMEOUT_MS under an endless animation. */
export async function waitForIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ([idleDurationMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => {
        hasChanged = true;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      while (hasChanged && performance.now() < deadline) {
        hasChanged = false;
        await new Promise(resolve => setTimeout(resolve, idleDurationMs));
      }
      observer.disconnect();
    },
    [IDLE_DURATION_MS, TIMEOUT_MS] as const,
  );
}
