import { fireEvent, screen } from '@testing-library/react-native';
import { buildIntakeOutput } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  delayInserts,
  getCard,
  listStoredIntakeOutputs,
  withinEntries,
} from '../../../test/today/todayDriver';
import {
  advanceTimers,
  pressButton,
  waitForIdle,
} from '../../../test/userActions';

const WATER_BUTTON = 'Quick add: +250 Water, in mL';

it('records the drink of the button at the current time', async () => {
  const app = await renderApp();
  await pressButton(WATER_BUTTON);

  expect(await listStoredIntakeOutputs(app)).toMatchObject([
    {
      kind: 'drink',
      drinkType: 'water',
      volumeMl: 250,
      at: '2027-02-10T14:30:00+01:00',
    },
  ]);
});

it('updates the total', async () => {
  await renderApp({ intakeOutputs: [buildIntakeOutput({ volumeMl: 100 })] });
  await pressButton(WATER_BUTTON);

  expect(getCard('Drinks')).toHaveTextContent(/350 mL/);
});

it('updates the total before the day has reloaded', async () => {
  const { database } = await renderApp({
    intakeOutputs: [buildIntakeOutput({ volumeMl: 100 })],
  });
  database.setStatementListener(
    sql => sql.startsWith('select') && new Promise(() => {}),
  );
  await pressButton(WATER_BUTTON);

  expect(getCard('Drinks')).toHaveTextContent(/350 mL/);
});

it('keeps the total after a failed write', async () => {
  const { database } = await renderApp({
    intakeOutputs: [buildIntakeOutput({ volumeMl: 100 })],
  });
  database.failStatements(/insert/);
  await pressButton(WATER_BUTTON);

  expect(getCard('Drinks')).toHaveTextContent(/100 mL/);
});

it('records a stool without a volume or a type', async () => {
  const app = await renderApp();
  await pressButton('+1');

  expect(await listStoredIntakeOutputs(app)).toMatchObject([
    { kind: 'stool', volumeMl: null, bristol: null },
  ]);
});

it('adds two entries for two taps during a slow write', async () => {
  const app = await renderApp();
  delayInserts(app, 500);
  fireEvent.press(screen.getByLabelText(WATER_BUTTON));
  await advanceTimers(300);
  fireEvent.press(screen.getByLabelText(WATER_BUTTON));
  await advanceTimers(1000);
  await waitForIdle();

  expect(getCard('Drinks')).toHaveTextContent(/500 mL/);
});

it('undoes only the latest entry', async () => {
  const app = await renderApp();
  await pressButton('Quick add: +200 Urine, in mL');
  await pressButton(WATER_BUTTON);
  await pressButton('Undo');

  expect(await listStoredIntakeOutputs(app)).toMatchObject([{ kind: 'urine' }]);
});

it('reports a failed write', async () => {
  const { database } = await renderApp();
  database.failStatements(/insert/);
  await pressButton(WATER_BUTTON);

  expect(screen.getByRole('alert')).toHaveTextContent(/That did not work/);
});

it('offers a drink of the previous days', async () => {
  await renderApp({
    intakeOutputs: [
      buildIntakeOutput({
        at: '2027-02-09T09:00:00+01:00',
        drinkType: 'rehydration',
        volumeMl: 330,
      }),
    ],
  });

  expect(screen.getByLabelText('Quick add: +330 ORS, in mL')).toHaveTextContent(
    '+330ORS',
  );
});

it('shows a plain add button on a past day', async () => {
  await renderApp();
  await pressButton('Previous day');

  expect(screen.queryByLabelText(/^Quick add/)).toBeNull();
  expect(screen.getByLabelText('New entry: Drink')).toBeOnTheScreen();
});

it.each([
  ['has run', 300_000],
  ['is late', 0],
])(
  'shows a drink of 00:03 under the new date when the midnight timer %s',
  async (_state, timerMs) => {
    const { clock } = await renderApp({ now: '2027-02-10T23:58:00+01:00' });
    clock.advanceMinutes(5);
    await advanceTimers(timerMs);
    await waitForIdle();
    await pressButton(WATER_BUTTON);

    expect(screen.getByText('Thursday 11 February')).toBeOnTheScreen();
    expect(withinEntries().getByText('00:03')).toBeOnTheScreen();
  },
);
