import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOvernightEntry,
  listStoredNutritionEntries,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { openPnForm } from '../../../test/nutrition/openPnForm';
import { delayInserts } from '../../../test/today/todayDriver';
import {
  advanceTimers,
  pickDate,
  pickTime,
  pressButton,
  typeText,
  waitForIdle,
} from '../../../test/userActions';

describe('a new entry', () => {
  it.each([
    ['1,5', 'Enter a whole number, such as 250'],
    ['-20', 'Enter a whole number, such as 250'],
    ['5001', 'Enter a volume from 0 to 5,000 mL'],
  ])('is not saved with a volume of %s', async (text, expectedError) => {
    const app = await openPnForm();
    await typeText('Given', text);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await listStoredNutritionEntries(app)).toEqual([]);
  });

  it('shows an error for a start in the future', async () => {
    await openPnForm();
    await pickTime('Start', '20:00');
    await pressButton('Save');

    expect(screen.getByText('This time is in the future')).toBeOnTheScreen();
  });

  it('clears the future-time error when the date moves to the past', async () => {
    await openPnForm();
    await pickTime('Start', '20:00');
    await pressButton('Save');
    await pickDate('Date', '2027-02-09');

    expect(screen.queryByText('This time is in the future')).toBeNull();
  });

  it('is stored once for two taps during a slow write', async () => {
    const app = await openPnForm();
    delayInserts(app, 500);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTimers(80);
    await pressButton('Save');
    await waitForIdle();

    expect(await listStoredNutritionEntries(app)).toHaveLength(1);
  });

  it('keeps its values when the write fails', async () => {
    const { database } = await openPnForm();
    database.failStatements(/^insert/);
    await typeText('Given', '1800');
    await pressButton('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Given')).toHaveDisplayValue('1800');
  });

  it('needs confirmation when it takes the day above 120%', async () => {
    await openPnForm({ nutritionEntries: [buildOvernightEntry()] });
    await typeText('Given', '500');
    await pressButton('Save');

    expect(
      screen.getByText(/total to 2,500 mL, which is 125%/),
    ).toBeOnTheScreen();
  });

  it('is removed by Undo', async () => {
    const app = await openPnForm();
    await pressButton('Save');
    await pressButton('Undo');

    expect(await listStoredNutritionEntries(app)).toEqual([]);
  });
});

describe('an existing entry', () => {
  const entry = buildOvernightEntry({
    product: 'Former name',
    prescribedMl: 1750,
    prescribedKcal: 1333,
    givenMl: 1500,
    kcal: 1111,
    startAt: '2027-02-10T01:00:17+05:30',
    endAt: '2027-02-10T11:00:42+05:30',
    rateMlH: 150.5,
    notes: 'Abroad',
  });

  async function openEntry(options = {}) {
    const app = await openPnForm({ nutritionEntries: [entry], ...options });
    await pressButton('Already recorded');
    return app;
  }

  it('shows its volume without grouping', async () => {
    await openEntry();

    expect(screen.getByLabelText('Given')).toHaveDisplayValue('1500');
  });

  it.each([
    ['changed', [overnightPrescription]],
    ['deleted', []],
  ])(
    'is saved unchanged after its prescription was %s',
    async (_state, prescriptions) => {
      const app = await openEntry({ prescriptions });
      await pressButton('Save');

      expect(
        screen.getByText('Former name: 1,500 mL recorded'),
      ).toBeOnTheScreen();
      expect(await listStoredNutritionEntries(app)).toEqual([entry]);
    },
  );

  it('keeps its id and copied values on another date', async () => {
    const app = await openEntry();
    await pickDate('Date', '2027-02-08');
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app, '2027-02-08')).toMatchObject([
      {
        id: entry.id,
        prescribedMl: 1750,
        startAt: '2027-02-08T01:00:00+05:30',
      },
    ]);
  });

  it('returns to its previous values on Undo', async () => {
    const app = await openEntry();
    await typeText('Given', '900');
    await pressButton('Save');
    await pressButton('Undo');

    expect(await listStoredNutritionEntries(app)).toEqual([entry]);
  });

  it('is deleted', async () => {
    const app = await openEntry();
    await pressButton('Delete');

    expect(await listStoredNutritionEntries(app)).toEqual([]);
  });

  it('is restored by Undo after Delete', async () => {
    const app = await openEntry();
    await pressButton('Delete');
    await pressButton('Undo');

    expect(await listStoredNutritionEntries(app)).toEqual([entry]);
  });
});
