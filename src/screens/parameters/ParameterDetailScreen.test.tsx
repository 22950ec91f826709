import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  buildValueOf,
  weight,
} from '../../../test/parameters/parameterFixtures';
import { renderApp } from '../../../test/renderApp';
import {
  pickTime,
  pressButton,
  typeText,
  waitForIdle,
} from '../../../test/userActions';

async function openDetail(
  parameterValues = [buildValueOf(weight, 52.4)],
  options = {},
) {
  const app = await renderApp({
    parameters: [weight],
    parameterValues,
    ...options,
  });
  await pressButton(/^(Weight|Poids) · .*50–70/);
  return app;
}

const queryRow = valueText => screen.queryByRole('button', { name: valueText });

it('loads the history a page at a time', async () => {
  await openDetail(
    Array.from({ length: 120 }, () =>
      buildValueOf(weight, 52, '2027-02-01T08:00'),
    ),
  );
  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  expect(getList().props.data).toHaveLength(50);

  fireEvent(getList(), 'endReached');
  await waitForIdle();

  expect(getList().props.data).toHaveLength(100);
});

it('opens the chart of the parameter', async () => {
  await openDetail();

  await pressButton('Trend');

  expect(screen.getByText('Weight · average')).toBeOnTheScreen();
});

describe('editing a value', () => {
  beforeEach(async () => {
    await openDetail();
    await pressButton('52.4 kg');
    await typeText('Value', '53');
    await pressButton('Save');
  });

  it('replaces it', () => {
    expect(queryRow('53 kg')).toBeOnTheScreen();
    expect(queryRow('52.4 kg')).toBeNull();
  });

  it('can be undone', async () => {
    await pressButton('Undo');

    expect(queryRow('52.4 kg')).toBeOnTheScreen();
  });
});

describe('deleting a value', () => {
  beforeEach(async () => {
    await openDetail();
    await pressButton('52.4 kg');
    await pressButton('Delete');
  });

  it('removes it', () => {
    expect(
      screen.getByRole('heading', { name: 'No value yet' }),
    ).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await pressButton('Undo');

    expect(queryRow('52.4 kg')).toBeOnTheScreen();
  });
});

describe('archiving', () => {
  beforeEach(async () => {
    await openDetail();
    await pressButton('Archive');
  });

  it('keeps the history', () => {
    expect(queryRow('52.4 kg')).toBeOnTheScreen();
  });

  it('offers no new value', () => {
    expect(screen.queryByRole('button', { name: 'Add a value' })).toBeNull();
  });

  it.each(['Restore', 'Undo'])('is reverted by %s', async buttonName => {
    await pressButton(buttonName);

    expect(
      screen.getByRole('button', { name: 'Add a value' }),
    ).toBeOnTheScreen();
  });
});

describe('a weight of 52.4 in French', () => {
  let app;

  beforeEach(async () => {
    app = await openDetail(undefined, { preferences: { language: 'fr' } });
    await pressButton('52,4 kg');
  });

  it('stays 52.4 when only its time changes', async () => {
    await pressButton('Aujourd’hui, 08:00');
    await pickTime('Heure', '07:30');
    await pressButton('Enregistrer');

    expect(
      await app.services.parameters.listRecentValues('weight', 2),
    ).toMatchObject([{ value: 52.4, at: '2027-02-10T07:30:00+01:00' }]);
  });

  it('refuses 52,4,1', async () => {
    await typeText('Valeur', '52,4,1');
    await pressButton('Enregistrer');

    expect(screen.getByRole('alert')).toHaveTextContent(/Saisissez un nombre/);
  });
});
