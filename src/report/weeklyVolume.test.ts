import { buildActiveInfusion, buildPrescription } from '../../test/builders';
import { buildReport } from '../../test/report/buildReport';
import { buildInfusionOn } from '../../test/report/februaryRecords';

/** PN is 2000 mL from Monday to Friday, and today is Wednesday 10 February. */
async function buildFirstPage(from, recordedDays, records = {}) {
  const { pages } = await buildReport({
    options: { range: { from, to: '2027-02-10' } },
    prescriptions: [buildPrescription({ weekdays: [1, 2, 3, 4, 5] })],
    nutritionEntries: recordedDays.map(day => buildInfusionOn(day, 2000)),
    ...records,
  });
  return pages[0];
}

describe('PN per week', () => {
  it('is 10 L for five nights, in a range that is not a whole number of weeks', async () => {
    const page = await buildFirstPage('2027-02-01', [1, 2, 3, 4, 5, 8, 9]);

    expect(page).toContain('PN given per week 10 L average of 9 days');
  });

  it('is not lowered by an unrecorded night', async () => {
    const page = await buildFirstPage('2027-02-01', [1, 3, 4, 5, 8, 9]);

    expect(page).toContain('PN given per week 10 L average of 8 days');
  });

  it('is not extrapolated from two days', async () => {
    const page = await buildFirstPage('2027-02-01', [8, 9]);

    expect(page).toContain('PN given per day 2,000 mL average of 2 days');
  });
});

describe('PN in a 7-day range that ends today', () => {
  it('totals the last seven finished days, with their dates', async () => {
    const page = await buildFirstPage('2027-02-04', [3, 4, 5, 8, 9]);

    expect(page).toContain('PN given in one week 10 L 3 Feb to 9 Feb');
  });

  it('is a lower bound when a night is unrecorded', async () => {
    const page = await buildFirstPage('2027-02-04', [3, 4, 8, 9]);

    expect(page).toContain('PN given in one week At least 8 L');
  });

  it('is a lower bound while last night’s infusion runs', async () => {
    const page = await buildFirstPage('2027-02-04', [3, 4, 5, 8], {
      activeInfusions: [
        buildActiveInfusion({ startAt: '2027-02-09T20:00:00+01:00' }),
      ],
    });

    expect(page).toContain('PN given in one week At least 8 L');
  });
});
