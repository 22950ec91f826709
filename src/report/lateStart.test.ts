import { buildPrescription } from '../../test/builders';
import { buildReport } from '../../test/report/buildReport';
import { buildInfusionOn } from '../../test/report/februaryRecords';

/** Each start is a day of February and a clock time. */
async function buildFirstPage(starts, to = '2027-02-03') {
  const { pages } = await buildReport({
    options: { range: { from: '2027-02-01', to } },
    prescriptions: [buildPrescription({ id: 'lipid', hoursStart: '20:00' })],
    nutritionEntries: starts.map(([day, time]) =>
      buildInfusionOn(day, 2000, {
        prescriptionId: 'lipid',
        startAt: `2027-02-0${day}T${time}:00+01:00`,
      }),
    ),
  });
  return pages[0];
}

describe('three nightly bags, the second connected at 00:30', () => {
  const starts = [
    [1, '20:00'],
    [3, '00:30'],
    [3, '20:00'],
  ];

  it('says why their last day is at 200%', async () => {
    expect(await buildFirstPage(starts)).toContain(
      'PN given: 200% 4,000 of 2,000 mL · Includes a start after midnight',
    );
  });

  it('says that the day without an entry counts as 0', async () => {
    expect(await buildFirstPage(starts)).toContain(
      'A day whose bag started after midnight counts as 0',
    );
  });
});

it('mentions no start after midnight when every bag started in the evening', async () => {
  const page = await buildFirstPage([
    [1, '20:00'],
    [3, '18:00'],
    [3, '20:00'],
  ]);

  expect(page).not.toContain('after midnight');
});

it('gives 14 L a week for nine nightly bags, the second connected at 00:30', async () => {
  const eveningStarts = [1, 3, 4, 5, 6, 7, 8, 9].map(day => [day, '20:00']);

  const page = await buildFirstPage(
    [...eveningStarts, [3, '00:30']],
    '2027-02-09',
  );

  expect(page).toContain('PN given per week 14 L');
});
