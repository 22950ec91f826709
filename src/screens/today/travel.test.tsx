import { screen } from '@testing-library/react-native';
import { buildActiveInfusion, buildIntakeOutput } from '../../../test/builders';
import { listStoredNutritionEntries } from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import { getCard, openEntry } from '../../../test/today/todayDriver';
import { pressButton } from '../../../test/userActions';

const drink = buildIntakeOutput({
  at: '2027-02-11T01:00:00+01:00',
  drinkType: 'water',
  volumeMl: 180,
});

const infusion = buildActiveInfusion({
  startAt: '2027-02-11T00:30:00+01:00',
  expectedDurationMin: 240,
});

/** The flight crossed midnight in Paris, and it is still 10 February in Montreal. */
function renderAfterFlight(records) {
  setTimeZone('America/Montreal');
  return renderApp({ now: '2027-02-10T22:20:00-05:00', ...records });
}

describe('a drink recorded on tomorrow’s date', () => {
  beforeEach(async () => {
    await renderAfterFlight({ intakeOutputs: [drink] });
    await pressButton('Next day');
  });

  it('is shown on the next day', () => {
    expect(getCard('Drinks')).toHaveTextContent(/180 mL/);
  });

  it('has its local time in the form', async () => {
    await openEntry('Water');
    await pressButton('Tomorrow, 01:00');

    expect(screen.getByText(/01:00 there is 19:00 here/)).toBeOnTheScreen();
  });
});

describe('an infusion started on tomorrow’s date', () => {
  let app;

  beforeEach(async () => {
    app = await renderAfterFlight({ activeInfusions: [infusion] });
  });

  it('has its end in local time', () => {
    expect(screen.getByText('Ends about 22:30')).toBeOnTheScreen();
  });

  it('has its local start time in the form', async () => {
    await pressButton('Started 18:30');

    expect(screen.getByText(/00:30 there is 18:30 here/)).toBeOnTheScreen();
  });

  it('can be finished', async () => {
    await pressButton(/^Finish infusion/);
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app, '2027-02-11')).toMatchObject([
      {
        startAt: '2027-02-11T00:30:00+01:00',
        endAt: '2027-02-10T22:20:00-05:00',
      },
    ]);
  });
});
