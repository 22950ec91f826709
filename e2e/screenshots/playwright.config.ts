import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { ScreenshotOptions } from './defineScreenshots';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    caseAction: 'capture',
    // Chromium applies `text-size-adjust` only in mobile emulation.
    isMobile: true,
  },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'french', use: { locale: 'fr-FR' } },
    { name: 'narrow', use: { viewport: NARROW_VIEWPORT } },
    { name: 'largeText', use: { viewport: NARROW_VIEWPORT, fontScale: 2 } },
  ],
});
