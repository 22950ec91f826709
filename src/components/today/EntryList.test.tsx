import { screen } from '@testing-library/react-native';
import {
  buildIntakeOutput,
  buildNutritionEntry,
  buildProfile,
  buildQolEntry,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  getBalanceFigure,
  openEntry,
  withinEntries,
} from '../../../test/today/todayDriver';
import { pressButton } from '../../../test/userActions';

describe.each([
  [
    'Tea',
    /09:00 · With honey250 mL/,
    {
      intakeOutputs: [
        buildIntakeOutput({ drinkType: 'tea', notes: 'With honey' }),
      ],
    },
  ],
  [
    'Lipid bag',
    /Parenteral nutrition2,000 mL/,
    { nutritionEntries: [buildNutritionEntry()] },
  ],
  ['Quality of life', /50 \/ 100/, { qolEntries: [buildQolEntry()] }],
])('the entry "%s"', (name, expectedText, records) => {
  beforeEach(() => renderApp(records));

  it('is listed with its details', () => {
    expect(withinEntries().getByRole('button', { name })).toHaveTextContent(
      expectedText,
    );
  });

  it('can be deleted', async () => {
    await openEntry(name);
    await pressButton('Delete');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('returns when its deletion is undone', async () => {
    await openEntry(name);
    await pressButton('Delete');
    await pressButton('Undo');

    expect(withinEntries().getByRole('button', { name })).toHaveTextContent(
      expectedText,
    );
  });
});

it('lists an infusion of 0 mL as skipped', async () => {
  await renderApp({ nutritionEntries: [buildNutritionEntry({ givenMl: 0 })] });

  expect(withinEntries().getByText('Skipped')).toBeOnTheScreen();
});

it('shows the time of the zone where the entry was recorded', async () => {
  await renderApp({
    intakeOutputs: [buildIntakeOutput({ at: '2027-02-10T03:15:00-05:00' })],
  });

  expect(withinEntries().getByText('03:15')).toBeOnTheScreen();
});

describe('a hidden category', () => {
  beforeEach(() =>
    renderApp({
      profile: buildProfile({ enabledCategories: ['PN'] }),
      intakeOutputs: [buildIntakeOutput({ drinkType: 'tea' })],
    }),
  );

  it('has no card', () => {
    expect(screen.queryByText('Drinks')).toBeNull();
  });

  it('stays listed', () => {
    expect(withinEntries().getByText('Tea')).toBeOnTheScreen();
  });

  it('still counts in the balance', () => {
    expect(getBalanceFigure()).toHaveTextContent(/\+250mL/);
  });
});
