import { screen } from '@testing-library/react-native';
import { buildNutritionEntry, buildProfile } from '../../../test/builders';
import {
  buildVolume,
  dragLeftOfPlot,
  renderWeekChart,
  tapPlot,
} from '../../../test/charts/chartDriver';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio } from '../../../test/userActions';

const urineEntries = [
  buildVolume('urine', '04', 1200),
  buildVolume('urine', '06', 720),
  buildVolume('urine', '10', 200),
];

describe('a week of urine with a target of 800 mL', () => {
  beforeEach(() =>
    renderWeekChart('Urine', {
      intakeOutputs: urineEntries,
      profile: buildProfile({ minUrineMl: 800, weightKg: 48 }),
    }),
  );

  it('leaves the unfinished day out of the average', () => {
    expect(screen.getByText('960')).toBeOnTheScreen();
    expect(screen.getByText('Over 2 days · 20 mL/kg')).toBeOnTheScreen();
  });

  it('shows the lowest, the highest and the days recorded', () => {
    expect(screen.getByLabelText('Lowest, 720')).toBeOnTheScreen();
    expect(screen.getByLabelText('Highest, 1,200')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recorded, 3 of 7')).toBeOnTheScreen();
  });

  it('flags a finished day below the target', () => {
    expect(
      screen.getByLabelText('Saturday 6 February, 720 mL, Low'),
    ).toBeOnTheScreen();
  });

  it('shows the value of a tapped day', () => {
    tapPlot(1);

    expect(screen.getByText('4 Feb · 1,200 mL')).toBeOnTheScreen();
  });

  it('selects the first day when a drag leaves the plot on the left', () => {
    tapPlot(300);
    dragLeftOfPlot();

    expect(screen.getByText('4 Feb · 1,200 mL')).toBeOnTheScreen();
  });

  it('opens a listed day on Today', async () => {
    await pressButton(/^Saturday 6 February/);

    expect(
      screen.getByRole('button', { name: 'Day shown, Saturday 6 February' }),
    ).toBeOnTheScreen();
  });

  it('renders only the first rows of 90 days', async () => {
    await pressRadio('90 days');

    expect(screen.getByLabelText('Recorded, 3 of 90')).toBeOnTheScreen();
    expect(screen.queryByText('Friday 13 November')).toBeNull();
  });

  it('keeps the selected chart across a change of tab', async () => {
    await openTab('Today');
    await openTab('Charts');

    expect(screen.getByRole('radio', { name: 'Urine' })).toBeChecked();
  });

  it('opens the report from the header', async () => {
    await pressButton('Report');

    expect(screen.getByRole('heading', { name: 'Report' })).toBeOnTheScreen();
  });

  it('opens the guide from the average', async () => {
    await pressButton('How this is calculated');

    expect(
      screen.getByText(/^The sum of the days that have a value/),
    ).toBeOnTheScreen();
  });
});

describe('a week whose only balance is partial', () => {
  beforeEach(() =>
    renderWeekChart('Balance', {
      intakeOutputs: [buildVolume('drink', '08', 500)],
    }),
  );

  it('says why there is no average', () => {
    expect(
      screen.getByText('Every day’s balance is partial'),
    ).toBeOnTheScreen();
  });

  it('gives the reason in the row of that day', () => {
    expect(
      screen.getByLabelText(
        'Monday 8 February, +500 mL, Partial: no urine recorded',
      ),
    ).toBeOnTheScreen();
  });
});

it('says why the energy has no average', async () => {
  await renderWeekChart('Parenteral', {
    nutritionEntries: [
      buildNutritionEntry({ date: '2027-02-04', kcal: 1600 }),
      buildNutritionEntry({ date: '2027-02-05' }),
    ],
  });

  await pressRadio('Energy');

  expect(screen.getByText('Energy is unknown on 1 day')).toBeOnTheScreen();
});

it.each([
  ['Volume', '300 mL, 2 stools'],
  ['Count', '2 stools, 300 mL'],
])('charts the %s of stools', async (quantity, expectedText) => {
  await renderWeekChart('Stools', {
    intakeOutputs: [
      buildVolume('stool', '08', 300),
      buildVolume('stool', '08', null),
    ],
  });

  await pressRadio(quantity);

  expect(
    screen.getByLabelText(`Monday 8 February, ${expectedText}`),
  ).toBeOnTheScreen();
});

it('offers a retry after a failed read', async () => {
  const app = await renderApp({ intakeOutputs: urineEntries });
  app.database.failStatements(/intake_outputs/);
  await openTab('Charts');

  app.database.setStatementListener(null);
  await pressButton('Retry');

  expect(screen.getByText('−960')).toBeOnTheScreen();
});
