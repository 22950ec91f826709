import Papa from 'papaparse';
import {
  buildIntakeOutput,
  buildParameter,
  buildPrescription,
  buildQolEntry,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import {
  buildFluidOn,
  buildInfusionOn,
  buildWeightOn,
} from '../../test/report/februaryRecords';

const RANGE = { from: '2027-02-01', to: '2027-02-03' };

async function exportCsv(kind, { language = 'en', ...records } = {}) {
  const { services, fileSystem } = await createTestServices(records);
  await services.preferences.updatePreferences({ language });
  const { path } = await services.csv.exportCsv(kind, RANGE);
  const text = Buffer.from(await fileSystem.readBytes(path)).toString();
  const { data: rows, errors } = Papa.parse(text, {
    header: true,
    delimiter: ',',
  });
  return { text, rows, errors };
}

describe('daily totals', () => {
  it('starts with a byte order mark and the documented columns', async () => {
    const { text } = await exportCsv('dailyTotals');

    expect(text).toMatch(
      /^\ufeffdate,pn_prescribed_ml,pn_given_ml,pn_adherence_percent,en_prescribed_ml,en_given_ml,en_adherence_percent,drinks_ml,urine_ml,stool_count,stool_ml,balance_ml,qol_score,/,
    );
  });

  it('has a row for each date', async () => {
    const { rows } = await exportCsv('dailyTotals');

    expect(rows.map(row => row.date)).toEqual([
      '2027-02-01',
      '2027-02-02',
      '2027-02-03',
    ]);
  });

  it('has the figures of Today, and empty cells for no value', async () => {
    const { text } = await exportCsv('dailyTotals', {
      nutritionEntries: [buildInfusionOn(1, 1800)],
      intakeOutputs: [
        buildFluidOn(1, 'drink', 500),
        buildFluidOn(1, 'urine', 1200),
        buildFluidOn(1, 'stool', 300),
      ],
    });

    expect(text).toContain(
      '\r\n2027-02-01,2000,1800,90,,,,500,1200,1,300,800,,',
    );
  });

  it('keeps a negative balance a number', async () => {
    const { rows } = await exportCsv('dailyTotals', {
      intakeOutputs: [buildFluidOn(1, 'urine', 650)],
    });

    expect(rows[0].balance_ml).toBe('-650');
  });

  it('gives the reason for a partial balance', async () => {
    const { rows } = await exportCsv('dailyTotals', {
      intakeOutputs: [buildFluidOn(1, 'drink', 500)],
    });

    expect(rows[0].balance_partial_reasons).toBe('noUrine');
  });

  it('distinguishes skipped, not prescribed and not recorded', async () => {
    const { rows } = await exportCsv('dailyTotals', {
      prescriptions: [buildPrescription({ weekdays: [1, 3] })],
      nutritionEntries: [buildInfusionOn(1, 0)],
    });

    expect(rows).toMatchObject([
      { pn_given_ml: '0', pn_state: 'skipped', pn_unrecorded_count: '' },
      { pn_given_ml: '', pn_state: 'notPrescribed', pn_unrecorded_count: '' },
      { pn_given_ml: '', pn_state: 'notRecorded', pn_unrecorded_count: '1' },
    ]);
  });
});

describe('all entries', () => {
  it('has a row for each record of the range, in time order', async () => {
    const { rows } = await exportCsv('allEntries', {
      nutritionEntries: [
        buildInfusionOn(1, 1800, { startAt: '2027-02-01T20:00:00+01:00' }),
      ],
      intakeOutputs: [
        buildFluidOn(1, 'stool', null, { bristol: 6 }),
        buildFluidOn(4, 'urine', 300),
      ],
      qolEntries: [buildQolEntry({ date: '2027-02-02' })],
      parameters: [buildParameter({ low: 50 })],
      parameterValues: [buildWeightOn(2, 48)],
    });

    expect(rows).toMatchObject([
      {
        date: '2027-02-01',
        time: '09:00',
        type: 'stool',
        volume_ml: '',
        bristol: '6',
      },
      {
        date: '2027-02-01',
        time: '20:00',
        type: 'PN',
        volume_ml: '1800',
        prescribed_ml: '2000',
      },
      { date: '2027-02-02', time: '', type: 'qol', pain: '3', qol_score: '50' },
      {
        date: '2027-02-02',
        type: 'parameter',
        name: 'Weight',
        value: '48',
        flag: 'low',
      },
    ]);
  });

  it('has only the header for a range without records', async () => {
    const { text } = await exportCsv('allEntries');

    expect(text).toMatch(/^\ufeffdate,time,type,[a-z_,]+,notes\r\n$/);
  });

  it('keeps the date and offset of an entry recorded in another zone', async () => {
    const at = '2027-02-01T23:30:00-05:00';

    const { rows } = await exportCsv('allEntries', {
      intakeOutputs: [buildIntakeOutput({ at })],
    });

    expect(rows).toMatchObject([
      { date: '2027-02-01', time: '23:30', timestamp: at },
    ]);
  });

  it('uses a decimal dot in French', async () => {
    const { rows } = await exportCsv('allEntries', {
      language: 'fr',
      parameters: [buildParameter()],
      parameterValues: [buildWeightOn(1, 52.4)],
    });

    expect(rows[0].value).toBe('52.4');
  });

  it('keeps its column count with a comma, a quote and a newline in a note', async () => {
    const notes = 'Dark, "tea-like"\nsecond line';

    const { rows, errors } = await exportCsv('allEntries', {
      intakeOutputs: [buildFluidOn(1, 'urine', 200, { notes })],
    });

    expect(errors).toEqual([]);
    expect(rows).toMatchObject([{ notes }]);
  });

  it.each([
    '=1+1',
    '+1',
    '-1+1',
    '@SUM(A1)',
    ' =1+1',
    '\t=1+1',
    '=1+1\nsecond line',
  ])('keeps the note %j from being a formula', async notes => {
    const { rows } = await exportCsv('allEntries', {
      intakeOutputs: [buildFluidOn(1, 'urine', 200, { notes })],
    });

    expect(rows[0].notes).toBe(`'${notes}`);
  });
});
