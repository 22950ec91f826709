import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders';
import {
  buildOvernightEntry,
  listStoredNutritionEntries,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import {
  pickDate,
  pickTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  typeText,
} from '../../../test/userActions';

async function openForm(buttonName, options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Prescriptions');
  await pressButton(buttonName);
  return app;
}

async function fillNewForm(options = {}) {
  const app = await openForm('Add a prescription', options);
  await typeText('Bag name', 'Night bag');
  await typeText('Volume', '2 000');
  return app;
}

function openLipidBag(options = {}) {
  return openForm('Lipid bag', {
    prescriptions: [overnightPrescription],
    ...options,
  });
}

function listPrescriptions({ services }) {
  return services.prescriptions.listPrescriptions();
}

describe('a new prescription', () => {
  it('defaults to every day, from today', async () => {
    const app = await fillNewForm();
    await pressButton('Save');

    expect(await listPrescriptions(app)).toMatchObject([
      {
        type: 'PN',
        volumeMl: 2000,
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        startDate: '2027-02-10',
        endDate: null,
      },
    ]);
  });

  it('stores every optional field', async () => {
    const app = await fillNewForm();
    await typeText('Energy', '1600');
    await typeText('Doses a day', '2');
    await pressCheckbox('Sunday');
    await pickTime('Start time', '20:00');
    await pickTime('End time', '08:00');
    await pickDate('End date', '2027-03-01');
    await pressButton('Save');

    expect(await listPrescriptions(app)).toMatchObject([
      {
        kcal: 1600,
        dosesPerDay: 2,
        weekdays: [1, 2, 3, 4, 5, 6],
        hoursStart: '20:00',
        hoursEnd: '08:00',
        endDate: '2027-03-01',
      },
    ]);
  });

  it('has no weekdays for IV fluids as needed', async () => {
    const app = await fillNewForm({
      profile: buildProfile({ enabledCategories: ['PN', 'IV'] }),
    });
    await pressRadio('IV fluids');
    await pressSwitch('As needed');
    await pressButton('Save');

    expect(await listPrescriptions(app)).toMatchObject([
      { type: 'IV', weekdays: [] },
    ]);
  });
});

describe('"Remind me"', () => {
  async function saveWithReminder(permission) {
    const app = await fillNewForm({
      prepareFakes: fakes =>
        (fakes.reminders.permissionStatus.notifications = permission),
    });
    await pickTime('Start time', '20:00');
    await pressRadio(/^30\smin/);
    await pressButton('Save');
    return app;
  }

  it('is offered only with a start time', async () => {
    await fillNewForm();

    expect(screen.queryByText('Remind me')).toBeNull();
  });

  it('requests the permission and schedules the reminder', async () => {
    const { reminders } = await saveWithReminder('undetermined');

    expect(reminders.pendingTriggers[0].fireAt).toBe(
      Date.parse('2027-02-10T19:30:00+01:00'),
    );
  });

  it('shows a banner when the permission is denied', async () => {
    await saveWithReminder('denied');

    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });
});

it('renames a prescription in place', async () => {
  const app = await openLipidBag();
  await typeText('Bag name', 'Night bag');
  await pressButton('Save');

  expect(await listPrescriptions(app)).toEqual([
    { ...overnightPrescription, product: 'Night bag' },
  ]);
});

it('ends a prescription today', async () => {
  const app = await openLipidBag();
  await pressButton('End this prescription');
  await pressButton('End');

  expect(await listPrescriptions(app)).toMatchObject([
    { status: 'ended', endDate: '2027-02-10' },
  ]);
});

describe('deleting a prescription', () => {
  const entry = buildOvernightEntry();

  async function deleteLipidBag() {
    const app = await openLipidBag({ nutritionEntries: [entry] });
    await pressButton('Delete');
    await pressButton('Yes, delete');
    return app;
  }

  it('warns that the prescription before a change stays ended', async () => {
    const predecessor = {
      ...overnightPrescription,
      id: 'earlier',
      product: 'Earlier bag',
      endDate: '2027-02-10',
    };
    await openLipidBag({
      prescriptions: [
        predecessor,
        { ...overnightPrescription, startDate: '2027-02-11' },
      ],
    });
    await pressButton('Delete');

    expect(
      screen.getByText(
        /“Earlier bag” will not resume: its last day stays Wednesday 10 February/,
      ),
    ).toBeOnTheScreen();
  });

  it('keeps its entries', async () => {
    const app = await deleteLipidBag();

    expect(await listPrescriptions(app)).toEqual([]);
    expect(await listStoredNutritionEntries(app)).toEqual([entry]);
  });

  it('is reverted by Undo', async () => {
    const app = await deleteLipidBag();
    await pressButton('Undo');

    expect(await listPrescriptions(app)).toEqual([overnightPrescription]);
  });
});
