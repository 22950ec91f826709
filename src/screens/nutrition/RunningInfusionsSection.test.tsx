import { screen } from '@testing-library/react-native';
import { buildPrescription } from '../../../test/builders';
import {
  listStoredNutritionEntries,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import {
  foregroundApp,
  pickDate,
  pickTime,
  pressButton,
  typeText,
} from '../../../test/userActions';

const FINISH_BUTTON = 'Finish infusion: Lipid bag';

async function startInfusion(options = {}) {
  const app = await renderApp({
    now: '2027-02-10T20:00:00+01:00',
    prescriptions: [overnightPrescription],
    ...options,
  });
  await pressButton('Start: Lipid bag');
  return app;
}

async function runInfusionUntil(time) {
  const app = await startInfusion();
  app.clock.setTime(time);
  await foregroundApp();
  return app;
}

const runUntilMorning = () => runInfusionUntil('2027-02-11T08:00:00+01:00');

function getStartDayRecords({ services }) {
  return services.nutrition.getDayRecords('PN', '2027-02-10');
}

describe('Start', () => {
  it('requests the permission for the reminder at the end', async () => {
    const { reminders } = await startInfusion({
      prepareFakes: fakes =>
        (fakes.reminders.permissionStatus.notifications = 'undetermined'),
    });

    expect(reminders.pendingTriggers).toMatchObject([
      { target: { kind: 'infusion' } },
    ]);
  });

  it('says that no reminder will come when notifications are denied', async () => {
    await startInfusion({
      prepareFakes: fakes =>
        (fakes.reminders.permissionStatus.notifications = 'denied'),
    });

    expect(screen.getByText(/no reminder at the end/)).toBeOnTheScreen();
  });

  it('makes the bag due again on Undo', async () => {
    await startInfusion();
    await pressButton('Undo');

    expect(screen.getByText('2,000 mL due')).toBeOnTheScreen();
  });

  it('runs a second due bag concurrently', async () => {
    await startInfusion({
      prescriptions: [
        overnightPrescription,
        buildPrescription({ product: 'Second bag' }),
      ],
    });
    await pressButton('Start: Second bag');

    expect(
      screen.getAllByRole('button', { name: /^Finish infusion/ }),
    ).toHaveLength(2);
  });
});

describe('the running card', () => {
  it('shows the elapsed time', async () => {
    await runInfusionUntil('2027-02-10T23:15:00+01:00');

    expect(screen.getByText('3 h 15 min so far')).toBeOnTheScreen();
  });

  it('shows its start when the prescription has no hours', async () => {
    await startInfusion({ prescriptions: [buildPrescription()] });

    expect(screen.getByText('Started 20:00')).toBeOnTheScreen();
  });

  it('replaces the PN card', async () => {
    await runUntilMorning();

    expect(screen.queryByText('Parenteral nutrition')).toBeNull();
  });

  it('is overdue after the expected end', async () => {
    await runInfusionUntil('2027-02-11T08:35:00+01:00');

    expect(screen.getByText('35 min over')).toBeOnTheScreen();
  });

  it('dates an expected end that was yesterday', async () => {
    await runInfusionUntil('2027-02-12T07:00:00+01:00');

    expect(screen.getByText('Due to end 11 Feb, 08:00')).toBeOnTheScreen();
  });

  it('moves its expected end with a corrected start', async () => {
    await startInfusion();
    await pressButton('Started 20:00');
    await pickTime('Time', '19:15');
    await pressButton('Save');

    expect(screen.getByText('Ends about 07:15')).toBeOnTheScreen();
  });

  it('rejects a corrected start in the future', async () => {
    await startInfusion();
    await pressButton('Started 20:00');
    await pickTime('Time', '20:06');
    await pressButton('Save');

    expect(screen.getByText('This time is in the future')).toBeOnTheScreen();
  });

  it('is discarded without an entry', async () => {
    const app = await startInfusion();
    await pressButton('Started 20:00');
    await pressButton('Discard this timer');

    expect(await getStartDayRecords(app)).toMatchObject({
      entries: [],
      runningInfusions: [],
    });
  });
});

describe('Finish', () => {
  it('saves the confirmed volume on the start date', async () => {
    const app = await runUntilMorning();
    await pressButton(FINISH_BUTTON);
    await typeText('Given', '1800');
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app, '2027-02-10')).toMatchObject([
      { givenMl: 1800, kcal: 1440, endAt: '2027-02-11T08:00:00+01:00' },
    ]);
  });

  it('names the day that the bag counts on', async () => {
    await runUntilMorning();
    await pressButton(FINISH_BUTTON);
    await pressButton('Save');

    expect(
      screen.getByText('Lipid bag: 2,000 mL recorded · Wednesday 10 February'),
    ).toBeOnTheScreen();
  });

  it('leaves the end time empty when it was forgotten', async () => {
    await runInfusionUntil('2027-02-11T18:00:00+01:00');
    await pressButton(FINISH_BUTTON);

    expect(
      screen.getByRole('button', { name: 'End, Not set' }),
    ).toBeOnTheScreen();
  });

  it('resumes the timer on Undo', async () => {
    const app = await runUntilMorning();
    await pressButton(FINISH_BUTTON);
    await pressButton('Save');
    await pressButton('Undo');

    expect(await getStartDayRecords(app)).toMatchObject({
      entries: [],
      runningInfusions: [{ startAt: '2027-02-10T20:00:00+01:00' }],
    });
  });
});

describe('a new entry while a bag is running', () => {
  async function openNewEntry() {
    const app = await runUntilMorning();
    await pressButton('Add entry');
    await pressButton('Parenteral');
    return app;
  }

  it('finishes the timer when it is for that bag and date', async () => {
    const app = await openNewEntry();
    await pickDate('Date', '2027-02-10');
    await pressButton('Save');

    expect(await getStartDayRecords(app)).toMatchObject({
      entries: [{ givenMl: 2000 }],
      runningInfusions: [],
    });
  });

  it('is not saved on another date without confirmation', async () => {
    const app = await openNewEntry();
    await pressButton('Save');
    expect(await listStoredNutritionEntries(app, '2027-02-11')).toEqual([]);
  });

  it('is saved once confirmed as another bag', async () => {
    const app = await openNewEntry();
    await pressButton('Save');
    await pressButton('It is another one');

    expect(await listStoredNutritionEntries(app, '2027-02-11')).toHaveLength(1);
  });

  it('links to Finish', async () => {
    await openNewEntry();
    await pressButton('Finish infusion');

    expect(screen.getByText('12 h · counts on Wednesday')).toBeOnTheScreen();
  });
});
