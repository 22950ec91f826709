import { screen } from '@testing-library/react-native';
import { buildIntakeOutput } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { getCard } from '../../../test/today/todayDriver';
import {
  foregroundApp,
  pickDate,
  pressButton,
  pressRadio,
} from '../../../test/userActions';

const intakeOutputs = [
  buildIntakeOutput({ at: '2027-02-08T09:00:00+01:00', volumeMl: 180 }),
  buildIntakeOutput({ at: '2027-02-10T09:00:00+01:00', volumeMl: 410 }),
];

it('shows the day pressed in the week strip', async () => {
  await renderApp({ intakeOutputs });
  await pressRadio('Monday 8 February');

  expect(getCard('Drinks')).toHaveTextContent(/180 mL/);
});

it('moves the week strip to a picked date', async () => {
  await renderApp();
  await pickDate('Day shown', '2027-01-15');

  expect(
    screen.getByRole('radio', { name: 'Friday 15 January' }),
  ).toBeChecked();
});

it('disables future days', async () => {
  await renderApp();

  expect(
    screen.getByRole('radio', { name: 'Thursday 11 February' }),
  ).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

it('starts the week on Sunday in the United States', async () => {
  await renderApp({
    prepareFakes({ localeSettings }) {
      localeSettings.countryCode = 'US';
    },
  });

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(
    'Sunday, February 7',
  );
});

it('returns to the current day', async () => {
  await renderApp({ intakeOutputs });
  await pressButton('Previous day');
  await pressButton('Go to today');

  expect(getCard('Drinks')).toHaveTextContent(/410 mL/);
});

it('follows the date on foregrounding', async () => {
  const { clock } = await renderApp();
  clock.setTime('2027-02-11T07:00:00+01:00');
  await foregroundApp();

  expect(screen.getByText('Thursday 11 February')).toBeOnTheScreen();
});

it('keeps a selected past day on foregrounding', async () => {
  const { clock } = await renderApp();
  await pressButton('Previous day');
  clock.setTime('2027-02-11T07:00:00+01:00');
  await foregroundApp();

  expect(screen.getByText('Tuesday 9 February')).toBeOnTheScreen();
});

describe('while another day loads', () => {
  beforeEach(async () => {
    const { database } = await renderApp({ intakeOutputs });
    database.setStatementListener(() => new Promise(() => {}));
    await pressButton('Previous day');
  });

  it('shows no figure of the previous selection', () => {
    expect(screen.getByText('Tuesday 9 February')).toBeOnTheScreen();
    expect(screen.queryByText(/410/)).toBeNull();
  });

  it('offers no quick add', () => {
    expect(screen.queryByLabelText(/^Quick add/)).toBeNull();
  });
});

describe('after a failed read', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      intakeOutputs,
      prepareFakes: ({ database }) =>
        database.failStatements(/from "intake_outputs"/),
    });
  });

  it('shows an error in place of the figures', () => {
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
    expect(screen.queryByText(/mL|No entries/)).toBeNull();
  });

  it('loads the day on Retry', async () => {
    app.database.setStatementListener(null);
    await pressButton('Retry');

    expect(getCard('Drinks')).toHaveTextContent(/410 mL/);
  });
});
