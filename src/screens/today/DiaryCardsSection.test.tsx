import { screen, within } from '@testing-library/react-native';
import {
  buildIntakeOutput,
  buildProfile,
  buildQolEntry,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { getCard } from '../../../test/today/todayDriver';
import { pressButton } from '../../../test/userActions';
import { CATEGORIES } from '../../domain/entities/category';

it.each([
  ['Drinks', 'Drink'],
  ['Urine', 'Urine'],
  ['Stools', 'Stool'],
  ['Vomit or drain', 'Vomit or drain'],
  ['Nappies', 'Nappy'],
])('opens the form of the %s card', async (caption, expectedKind) => {
  await renderApp({ profile: buildProfile({ enabledCategories: CATEGORIES }) });
  await pressButton(caption);

  expect(screen.getByRole('radio', { name: expectedKind })).toBeChecked();
});

it('counts every stool and sums the measured ones', async () => {
  await renderApp({
    intakeOutputs: [300, null].map(volumeMl =>
      buildIntakeOutput({ kind: 'stool', volumeMl }),
    ),
  });

  expect(getCard('Stools')).toHaveTextContent(/2 · 300 mL/);
});

describe('a urine target of 800 mL and a day of 720 mL', () => {
  const records = {
    profile: buildProfile({ minUrineMl: 800 }),
    intakeOutputs: [buildIntakeOutput({ kind: 'urine', volumeMl: 720 })],
  };

  it('fills the bar to 90%', async () => {
    await renderApp(records);

    expect(
      within(screen.getByLabelText('Urine, min 800 mL')).getByTestId(
        'progress-bar',
        { includeHiddenElements: true },
      ),
    ).toHaveAccessibilityValue({ now: 90 });
  });

  it('is not flagged before the day ends', async () => {
    await renderApp(records);

    expect(screen.getByLabelText('Urine, min 800 mL')).toHaveTextContent(
      'min 800 mL',
    );
  });

  it('is flagged Low once the day has ended', async () => {
    await renderApp({ ...records, now: '2027-02-11T09:00:00+01:00' });
    await pressButton('Previous day');

    expect(screen.getByLabelText('Urine, min 800 mL, Low')).toHaveTextContent(
      /Low/,
    );
  });
});

it('flags stools above their limit at once', async () => {
  await renderApp({
    profile: buildProfile({ maxStoolMl: 1500 }),
    intakeOutputs: [buildIntakeOutput({ kind: 'stool', volumeMl: 1501 })],
  });

  expect(screen.getByLabelText('Stools, max 1,500 mL, High')).toHaveTextContent(
    /High/,
  );
});

it('says which part of the drinks counts towards the limit', async () => {
  await renderApp({
    profile: buildProfile({ maxOtherDrinksMl: 500 }),
    intakeOutputs: [
      buildIntakeOutput({ drinkType: 'tea', volumeMl: 150 }),
      buildIntakeOutput({ drinkType: 'rehydration', volumeMl: 1000 }),
    ],
  });

  expect(
    screen.getByLabelText('Drinks, 150 mL without ORS, max 500 mL'),
  ).toHaveTextContent(/150 mL without ORS.*max 500 mL/);
});

it('shows the urine target on the nappy card when urine is hidden', async () => {
  await renderApp({
    profile: buildProfile({ enabledCategories: ['nappy'], minUrineMl: 250 }),
  });

  expect(
    screen.getByLabelText('Urine, Wet and mixed, min 250 mL'),
  ).toHaveTextContent(/Wet and mixed.*min 250 mL/);
});

describe('quality of life rated on an earlier day', () => {
  beforeEach(() =>
    renderApp({ qolEntries: [buildQolEntry({ date: '2027-02-07' })] }),
  );

  it('shows that score with its date', () => {
    expect(getCard('Quality of life · 7 Feb')).toHaveTextContent(/50 \/ 100/);
  });

  it('opens an empty form for the selected day', async () => {
    await pressButton('Quality of life · 7 Feb');

    expect(
      screen.getByLabelText(/^Date, Wednesday 10 February/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

it('separates the stool count from the volume for screen readers', async () => {
  await renderApp({
    intakeOutputs: [buildIntakeOutput({ kind: 'stool', volumeMl: 300 })],
  });

  expect(screen.getByLabelText('1 recorded, 300 mL')).toBeOnTheScreen();
});
