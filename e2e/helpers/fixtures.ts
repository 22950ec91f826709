import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver, type AppDriver } from './appDriver';

/** Provides `app`, and fails a test whose page throws or logs an error or a warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async page({ page }, use) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await use(page);
    expect(problems, 'Page errors and console warnings').toEqual([]);
  },
  async app({ page, locale }, use) {
    await use(createAppDriver(page, locale!));
  },
});

export { expect };
