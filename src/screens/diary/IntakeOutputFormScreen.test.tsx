import { fireEvent, screen } from '@testing-library/react-native';
import { buildIntakeOutput } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  delayInserts,
  getCard,
  listStoredIntakeOutputs,
  openEntry,
  openNewEntry,
} from '../../../test/today/todayDriver';
import {
  advanceTimers,
  pickDate,
  pickTime,
  pressButton,
  pressRadio,
  typeText,
  waitForIdle,
} from '../../../test/userActions';

describe('a new drink of 330 mL', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await pressButton('Add a drink');
    await typeText('Volume', '330');
  });

  it('is saved with its type, time and note', async () => {
    await pressRadio('Rehydration solution');
    await pressButton('Today, 14:30');
    await pickTime('Time', '11:15');
    await pressButton('Add a note');
    await typeText('Notes', 'Sipped slowly');
    await pressButton('Save');

    expect(await listStoredIntakeOutputs(app)).toMatchObject([
      {
        volumeMl: 330,
        drinkType: 'rehydration',
        at: '2027-02-10T11:15:00+01:00',
        notes: 'Sipped slowly',
      },
    ]);
  });

  it('is removed by Undo', async () => {
    await pressButton('Save');
    await pressButton('Undo');

    expect(await listStoredIntakeOutputs(app)).toEqual([]);
  });

  it('is stored once when Save is tapped twice during a slow write', async () => {
    delayInserts(app, 500);
    fireEvent.press(screen.getByLabelText('Save'));
    await advanceTimers(80);
    fireEvent.press(screen.getByLabelText('Save'));
    await advanceTimers(1000);
    await waitForIdle();

    expect(await listStoredIntakeOutputs(app)).toHaveLength(1);
  });

  it('stays in the form after a failed write', async () => {
    app.database.failStatements(/insert/);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('330');
  });

  it('cannot have a future time', async () => {
    await pressButton('Today, 14:30');
    await pickTime('Time', '14:36');
    await pressButton('Save');

    expect(screen.getByText('This time is in the future')).toBeOnTheScreen();
  });

  it('loses the future-time error once its date is yesterday', async () => {
    await pressButton('Today, 14:30');
    await pickTime('Time', '23:00');
    await pressButton('Save');
    await pickDate('Date', '2027-02-09');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps its volume when it becomes urine', async () => {
    await pressRadio('Urine');
    await pressButton('Save');

    expect(await listStoredIntakeOutputs(app)).toMatchObject([
      { kind: 'urine', volumeMl: 330, drinkType: null },
    ]);
  });

  it('is not discarded without confirmation', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored entry of 1500 mL', () => {
  const entry = buildIntakeOutput({ kind: 'urine', volumeMl: 1500 });
  let app;

  beforeEach(async () => {
    app = await renderApp({ intakeOutputs: [entry] });
    await openEntry('Urine');
  });

  it('is shown without grouping', () => {
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('1500');
  });

  it('is the same after saving it unchanged', async () => {
    await pressButton('Save');

    expect(await listStoredIntakeOutputs(app)).toEqual([entry]);
  });

  it('is the same after undoing an edit', async () => {
    await typeText('Volume', '900');
    await pressButton('Save');
    await pressButton('Undo');

    expect(await listStoredIntakeOutputs(app)).toEqual([entry]);
  });
});

describe('a drink of 1 February 14:30, opened on 5 February', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      now: '2027-02-05T10:00:00+01:00',
      intakeOutputs: [
        buildIntakeOutput({ id: 'drink', at: '2027-02-01T14:30:00+01:00' }),
      ],
    });
    await pressRadio('Monday 1 February');
    await openEntry('Drink');
    await pressButton('Monday 1 February, 14:30');
  });

  it('opens the picker on its own date', async () => {
    await pressButton(/^Date, /);

    expect(screen.getByLabelText('Date picker')).toHaveDisplayValue(
      '2027-02-01',
    );
  });

  it('keeps its id and time when its date changes', async () => {
    await pickDate('Date', '2027-02-02');
    await pressButton('Save');

    expect(await listStoredIntakeOutputs(app)).toMatchObject([
      { id: 'drink', at: '2027-02-02T14:30:00+01:00' },
    ]);
  });

  it('leaves the total of its previous date', async () => {
    await pickDate('Date', '2027-02-02');
    await pressButton('Save');

    expect(getCard('Drinks')).toHaveTextContent(/Add a drink/);
  });

  it('is in the total of its new date', async () => {
    await pickDate('Date', '2027-02-02');
    await pressButton('Save');
    await pressButton('Next day');

    expect(getCard('Drinks')).toHaveTextContent(/250 mL/);
  });
});

describe('urine at 01:45, then at the repeated 01:15 in New York', () => {
  let app;

  async function addUrine(volumeText) {
    await openNewEntry('Urine');
    await typeText('Volume', volumeText);
    await pressButton('Save');
  }

  beforeEach(async () => {
    setTimeZone('America/New_York');
    app = await renderApp({ now: '2026-11-01T05:45:00Z' });
    await addUrine('100');
    app.clock.setTime('2026-11-01T06:15:00Z');
    await addUrine('200');
  });

  it('is stored in that order', async () => {
    expect(await listStoredIntakeOutputs(app)).toMatchObject([
      { volumeMl: 100, at: '2026-11-01T01:45:00-04:00' },
      { volumeMl: 200, at: '2026-11-01T01:15:00-05:00' },
    ]);
  });

  it('keeps the second instant when its volume is edited', async () => {
    await openEntry('01:15');
    await typeText('Volume', '250');
    await pressButton('Save');

    expect((await listStoredIntakeOutputs(app))[1]).toMatchObject({
      volumeMl: 250,
      at: '2026-11-01T01:15:00-05:00',
    });
  });
});
