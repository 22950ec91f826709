import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/server/chromium.mts';
import { PHONE_CONTEXT_OPTIONS } from './e2e/helpers/openPreview';

const port = Number(process.env.PREVIEW_PORT ?? 5183);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.screenshots.ts' },
  ],
  // A bundle loads faster than the dev server's modules, and development mode keeps React's warnings.
  webServer: {
    command: `npx vite build --mode development && npx vite preview --mode development --port ${port} --strictPort`,
    cwd: __dirname,
    env: { NODE_ENV: 'development' },
    url: baseURL,
    timeout: 180_000,
  },
});
