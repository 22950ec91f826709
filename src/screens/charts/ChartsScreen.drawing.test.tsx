import { screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { buildProfile } from '../../../test/builders';
import {
  buildVolume,
  listMarks,
  renderWeekChart,
} from '../../../test/charts/chartDriver';
import {
  buildValueOf,
  weight,
} from '../../../test/parameters/parameterFixtures';
import {
  BAR_CHART_PADDING,
  LINE_CHART_PADDING,
  PLOT_HEIGHT,
} from '../../components/charts/chartLayout';

/** Returns the edges of a bar in the coordinates of the reference lines. */
function getBarEdges(testId) {
  const [{ y, height }] = listMarks(testId);
  const top = y - BAR_CHART_PADDING.top;
  return { top, bottom: top + height };
}

const getLineY = testId => listMarks(testId)[0].y1;

describe('urine on three of seven past days', () => {
  beforeEach(() =>
    renderWeekChart('Urine', {
      intakeOutputs: [
        buildVolume('urine', '04', 1200),
        buildVolume('urine', '06', 1000),
        buildVolume('urine', '09', 800),
      ],
    }),
  );

  it('draws three bars and leaves four gaps', () => {
    expect(listMarks(/^bar-\d/).map(({ testID }) => testID)).toEqual([
      'bar-2027-02-04',
      'bar-2027-02-06',
      'bar-2027-02-09',
    ]);
  });

  it('averages 1,000 mL over 3 days', () => {
    expect(screen.getByText('1,000')).toBeOnTheScreen();
    expect(screen.getByText('Over 3 days')).toBeOnTheScreen();
  });
});

it('draws a visible bar for each recorded 0', async () => {
  await renderWeekChart('Urine', {
    intakeOutputs: ['04', '05', '06'].map(day => buildVolume('urine', day, 0)),
  });

  expect(listMarks(/^bar-\d/).map(({ height }) => height)).toEqual([2, 2, 2]);
});

it('draws one point inside the plot for a single value', async () => {
  await renderWeekChart('Weight', {
    parameters: [{ ...weight, low: null, high: null }],
    parameterValues: [buildValueOf(weight, 52.4)],
  });

  expect(listMarks('dot')).toMatchObject([
    { cy: expect.closeTo(101.33), r: 4 },
  ]);
});

it.each(['Urine', 'Weight'])(
  'shows the empty state for %s without values',
  async chipName => {
    await renderWeekChart(chipName, { parameters: [weight] });

    expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
  },
);

it('draws +800 above a zero line and −650 below it', async () => {
  await renderWeekChart('Balance', {
    intakeOutputs: [
      ...['04', '05', '06'].map(day => buildVolume('drink', day, 1000)),
      buildVolume('urine', '04', 200),
      buildVolume('urine', '05', 1650),
      buildVolume('urine', '06', 1000),
    ],
  });

  expect(getLineY('zero-line')).toBe(80);
  expect(getBarEdges('bar-2027-02-04')).toEqual({ top: 16, bottom: 80 });
  expect(getBarEdges('bar-2027-02-05')).toEqual({ top: 80, bottom: 132 });
});

it('draws the drink limit against drinks other than rehydration solution', async () => {
  await renderWeekChart('Drinks', {
    profile: buildProfile({ maxOtherDrinksMl: 500 }),
    intakeOutputs: [
      buildVolume('drink', '08', 500, { drinkType: 'water' }),
      buildVolume('drink', '08', 1000, { drinkType: 'rehydration' }),
    ],
  });

  expect(getBarEdges('bar-2027-02-08').top).toBeCloseTo(getLineY('limit-line'));
});

it('draws the urine target against urine and wet nappies together', async () => {
  await renderWeekChart('Urine', {
    profile: buildProfile({ minUrineMl: 500 }),
    intakeOutputs: [
      buildVolume('urine', '08', 200),
      buildVolume('nappy', '08', 300, { nappyContent: 'wet' }),
    ],
  });

  expect(getBarEdges('background-bar-2027-02-08').top).toBeCloseTo(
    getLineY('limit-line'),
  );
});

it('draws a bound through a value that equals it', async () => {
  await renderWeekChart('Weight', {
    parameters: [weight],
    parameterValues: [buildValueOf(weight, 50)],
  });

  expect(listMarks('dot')[0].cy - LINE_CHART_PADDING.top).toBeCloseTo(
    getLineY('limit-line'),
  );
});

it.each(['Urine', 'Weight'])(
  "aligns chart-kit's plot with the overlay for %s",
  async chipName => {
    await renderWeekChart(chipName, {
      intakeOutputs: [buildVolume('urine', '08', 1200)],
      parameters: [weight],
      parameterValues: [buildValueOf(weight, 50.5)],
    });
    const canvas = screen.getByTestId('chart-canvas');
    const [, { props: plot }] = canvas.findAllByType(Rect);

    expect(canvas).toHaveStyle({ left: -plot.x, top: -plot.y });
    expect(plot.height).toBe(PLOT_HEIGHT);
  },
);
