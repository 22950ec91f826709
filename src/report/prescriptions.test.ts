import { buildPrescription } from '../../test/builders';
import { buildReport } from '../../test/report/buildReport';
import { buildInfusionOn } from '../../test/report/februaryRecords';

describe('a prescription changed within the range', () => {
  const records = {
    prescriptions: [
      buildPrescription({ volumeMl: 2500, endDate: '2027-02-03' }),
      buildPrescription({ volumeMl: 2000, startDate: '2027-02-04' }),
    ],
    nutritionEntries: [buildInfusionOn(4, 2000)],
  };

  it('is on page one as of the last day', async () => {
    const { pages } = await buildReport(records);

    expect(pages[0]).toContain(
      'Since Lipid bag (PN) Every day 2,000 mL 4 Feb 2027 Daily averages',
    );
  });

  it('keeps its earlier volume in a later table', async () => {
    const { rows } = await buildReport(records);

    expect(rows).toContain(
      'Lipid bag (PN) | Every day | 2,500 mL | 1 Feb 2027 | 3 Feb 2027',
    );
  });

  it('is marked once on the trends', async () => {
    const { pages } = await buildReport(records);

    expect(pages[0]).toContain('prescription changed (4 Feb).');
  });
});

it('does not mark the first prescription of a diary as a change', async () => {
  const { text } = await buildReport({
    prescriptions: [buildPrescription({ startDate: '2027-02-05' })],
    nutritionEntries: [buildInfusionOn(5, 2000)],
  });

  expect(text).not.toContain('prescription changed');
});

it('says that the volume of several doses is for the whole day', async () => {
  const { text } = await buildReport({
    prescriptions: [
      buildPrescription({ type: 'EN', volumeMl: 160, dosesPerDay: 4 }),
    ],
    nutritionEntries: [buildInfusionOn(5, 2000)],
  });

  expect(text).toContain('4 doses a day 160 mL a day');
});

describe('a prescription that changes tomorrow', () => {
  const records = {
    prescriptions: [
      buildPrescription({ endDate: '2027-02-10' }),
      buildPrescription({ volumeMl: 1750, startDate: '2027-02-11' }),
    ],
    nutritionEntries: [buildInfusionOn(5, 2000)],
  };

  it('is on page one of a report that ends today', async () => {
    const { pages } = await buildReport({
      ...records,
      options: { range: { from: '2027-02-04', to: '2027-02-10' } },
    });

    expect(pages[0]).toContain(
      'Starts Lipid bag (PN) Every day 1,750 mL 11 Feb 2027',
    );
  });

  it('is absent from a report of an earlier range', async () => {
    const { text } = await buildReport(records);

    expect(text).not.toContain('1,750');
  });
});
