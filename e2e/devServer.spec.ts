import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';
import { expect, test } from './helpers/fixtures';

const URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;
const COLD_START_TIMEOUT_MS = 90_000;

test('npm run dev shows the app in a phone frame, without a warning or a reload', async ({
  page,
}) => {
  // --force discards the dependency cache, as after `npm ci`.
  const server = spawn(
    'npm',
    ['run', 'dev', '--silent', '--', '--port', '0', '--force'],
    { detached: true },
  );
  let stdout = '';
  let stderr = '';
  server.stdout.on(
    'data',
    chunk => (stdout += stripVTControlCharacters(String(chunk))),
  );
  server.stderr.on('data', chunk => (stderr += chunk));

  try {
    await expect
      .poll(() => stdout, { timeout: COLD_START_TIMEOUT_MS })
      .toMatch(URL_PATTERN);
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.goto(`${stdout.match(URL_PATTERN)}/?scenario=adult`);

    await expect(page.frameLocator('iframe').getByText('Camille')).toBeVisible({
      timeout: COLD_START_TIMEOUT_MS,
    });
    expect(stdout).not.toContain('reloading');
    expect(stderr).toBe('');
  } finally {
    // The negative id selects the process group, which includes npm's child.
    process.kill(-server.pid!);
  }
});
