import { screen } from '@testing-library/react-native';
import { buildBackupZip } from '../backup/backupFiles';
import { renderApp } from '../renderApp';
import { getBalanceFigure, withinEntries } from '../today/todayDriver';
import { openTab, pressButton, pressRadio } from '../userActions';

const TODAY = '2027-02-10';
const AT = '2027-02-10T08:00';
const BAG = {
  type: 'PN',
  volumeMl: 2000,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startDate: TODAY,
};
const LINE_LOCK = { kind: 'treatment', title: 'Line lock', repeat: 'daily' };

/** Has few optional fields, and numbers the records of each collection from 1. */
const BACKUP = buildBackupZip({
  prescriptions: [
    { ...BAG, id: '1', product: 'Lipid bag', status: 'active' },
    {
      ...BAG,
      id: '2',
      product: 'Old bag',
      status: 'ended',
      endDate: '2027-06-01',
    },
  ],
  nutritionEntries: [
    {
      id: '1',
      type: 'PN',
      date: TODAY,
      prescriptionId: '1',
      product: 'Lipid bag',
      prescribedMl: 2000,
      givenMl: 1800,
    },
  ],
  intakeOutputs: [
    { id: '1', kind: 'drink', at: AT, volumeMl: 500 },
    { id: '2', kind: 'urine', at: AT, volumeMl: 1200 },
    { id: '3', kind: 'stool', at: AT, volumeMl: 300 },
  ],
  qolEntries: [
    { id: '1', date: TODAY, fatigue: 2, pain: 1, sleep: 4, mood: 4, social: 3 },
  ],
  parameters: [
    { id: 'urine', name: 'Urine sodium', unit: 'mmol/L', archived: false },
  ],
  parameterValues: [{ id: '1', parameterId: 'urine', at: AT, value: 18 }],
  events: [
    { ...LINE_LOCK, id: '1', at: '2027-02-09T20:00', status: 'done' },
    { ...LINE_LOCK, id: '2', at: '2027-02-10T20:00', status: 'planned' },
  ],
  photos: [{ id: '1', takenAt: AT, width: 800, height: 600 }],
});

describe('after restoring a hand-written backup', () => {
  beforeEach(async () => {
    const { documentPicker } = await renderApp({ profile: null });
    documentPicker.selectedFile = { fileName: 'backup.zip', bytes: BACKUP };
    await pressButton('Restore a backup');
    await pressButton('Choose a file');
    await pressButton('Restore');
  });

  it('Today shows a balance of +800 mL', () => {
    expect(getBalanceFigure()).toHaveTextContent(/\+800mL/);
  });

  it('Today lists the entries that share an id', () => {
    expect(withinEntries().getAllByRole('button')).toHaveLength(5);
  });

  it('Today does not show the ended prescription as due', () => {
    expect(screen.queryByText(/Old bag|due/)).toBeNull();
  });

  it('Today lists the repeating event once', () => {
    expect(screen.getAllByText('Line lock')).toHaveLength(1);
  });

  it('Charts shows the parameter whose id is also a category', async () => {
    await openTab('Charts');

    await pressRadio('Urine sodium');

    expect(screen.getByRole('radio', { name: 'Urine sodium' })).toBeChecked();
  });
});
