import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

/** The global that `axeCore.source` defines in the page. */
declare const axe: typeof axeCore;

/** Returns one line for each element with a serious or critical violation. */
export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  await page.evaluate(axeCore.source);
  const violations = await page.evaluate(async () => {
    const results = await axe.run({
      resultTypes: ['violations'],
      preload: false,
    });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}
