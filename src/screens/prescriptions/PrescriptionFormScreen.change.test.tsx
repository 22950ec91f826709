import { screen } from '@testing-library/react-native';
import {
  buildOvernightEntry,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import {
  pickDate,
  pressButton,
  pressRadio,
  typeText,
} from '../../../test/userActions';

describe('changing the volume', () => {
  async function submitNewVolume(options) {
    const app = await renderApp({
      prescriptions: [overnightPrescription],
      ...options,
    });
    await pressButton('Settings');
    await pressButton('Prescriptions');
    await pressButton('Lipid bag');
    await typeText('Volume', '1500');
    await pressButton('Save');
    return app;
  }

  it('proposes tomorrow when today has an entry', async () => {
    await submitNewVolume({ nutritionEntries: [buildOvernightEntry()] });

    expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  });

  it('points out that the energy is unchanged', async () => {
    await submitNewVolume();

    expect(screen.getByText(/^Unchanged\./)).toBeOnTheScreen();
  });

  it('starts a new prescription on the chosen date', async () => {
    const app = await submitNewVolume();
    await pickDate('Effective date', '2027-02-15');
    await pressButton('Apply');

    expect(await app.services.prescriptions.listPrescriptions()).toMatchObject([
      { volumeMl: 1500, startDate: '2027-02-15' },
      { volumeMl: 2000, endDate: '2027-02-14' },
    ]);
  });

  it('corrects it in place "From the start"', async () => {
    const app = await submitNewVolume();
    await pressRadio('From the start');
    await pressButton('Apply');

    expect(await app.services.prescriptions.listPrescriptions()).toMatchObject([
      { id: 'lipid', volumeMl: 1500 },
    ]);
  });

  it('is reverted by Undo', async () => {
    const app = await submitNewVolume();
    await pressButton('Apply');
    await pressButton('Undo');

    expect(await app.services.prescriptions.listPrescriptions()).toEqual([
      overnightPrescription,
    ]);
  });

  it('offers no Undo once the new prescription is open', async () => {
    await submitNewVolume();
    await pressButton('Apply');
    await pressButton(/1,500/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('asks for the date again after Cancel', async () => {
    await submitNewVolume();
    await pressButton('Cancel');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
  });

  it('can start tomorrow on a prescription that starts today', async () => {
    const app = await submitNewVolume({
      prescriptions: [{ ...overnightPrescription, startDate: '2027-02-10' }],
    });
    await pressRadio('Tomorrow');
    await pressButton('Apply');

    expect(await app.services.prescriptions.listPrescriptions()).toMatchObject([
      { volumeMl: 1500, startDate: '2027-02-11' },
      { volumeMl: 2000, endDate: '2027-02-10' },
    ]);
  });
});
