import { screen } from '@testing-library/react-native';
import { buildIntakeOutput, buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { foregroundApp, pressButton } from '../../../test/userActions';

const THIRTY_DAYS_AGO = '2027-01-11T20:00:00+01:00';
const TWENTY_NINE_DAYS_AGO = '2027-01-12T08:00:00+01:00';

function renderToday(options) {
  return renderApp({
    profile: buildProfile({ createdAt: THIRTY_DAYS_AGO }),
    intakeOutputs: [buildIntakeOutput()],
    ...options,
  });
}

function queryPrompt() {
  return screen.queryByText('Time for a backup');
}

it.each([
  ['30 days after setup without a backup', {}],
  [
    '30 days after the last backup',
    { preferences: { lastBackupAt: THIRTY_DAYS_AGO } },
  ],
])('appears %s', async (_name, options) => {
  await renderToday(options);

  expect(queryPrompt()).toBeOnTheScreen();
});

it.each([
  [
    '29 days after setup',
    { profile: buildProfile({ createdAt: TWENTY_NINE_DAYS_AGO }) },
  ],
  [
    '29 days after the last backup',
    { preferences: { lastBackupAt: TWENTY_NINE_DAYS_AGO } },
  ],
  ['without data', { intakeOutputs: [] }],
])('is absent %s', async (_name, options) => {
  await renderToday(options);

  expect(queryPrompt()).toBeNull();
});

it('stays dismissed after a restart', async () => {
  const app = await renderToday();

  await pressButton('Close');
  await app.restartApp();

  expect(queryPrompt()).toBeNull();
});

it('returns 30 days after it was dismissed', async () => {
  const app = await renderToday();
  await pressButton('Close');

  app.clock.setTime('2027-03-12T09:00:00+01:00');
  await foregroundApp();

  expect(queryPrompt()).toBeOnTheScreen();
});

it('opens the backup screen', async () => {
  await renderToday();

  await pressButton('Save a backup');

  expect(screen.getByText('Last backup')).toBeOnTheScreen();
});
