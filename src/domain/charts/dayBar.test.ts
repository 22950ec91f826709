import { buildIntakeOutputOn, buildQolEntry } from '../../../test/builders';
import { loadWeekChartData } from '../../../test/charts/chartData';
import { listDayBars } from './dayBar';

async function listPartialDates(metric, records) {
  const { period } = await loadWeekChartData(records);
  return listDayBars(period, metric)
    .filter(bar => bar.isPartial)
    .map(bar => bar.date);
}

it('marks today’s total as partial', async () => {
  const intakeOutputs = [
    buildIntakeOutputOn('2027-02-09', 'urine', 900),
    buildIntakeOutputOn('2027-02-10', 'urine', 200),
  ];

  expect(await listPartialDates('urine', { intakeOutputs })).toEqual([
    '2027-02-10',
  ]);
});

it('does not mark today when it is the only day of the average', async () => {
  const intakeOutputs = [buildIntakeOutputOn('2027-02-10', 'urine', 200)];

  expect(await listPartialDates('urine', { intakeOutputs })).toEqual([]);
});

it('does not mark today’s quality-of-life score', async () => {
  const qolEntries = [
    buildQolEntry({ date: '2027-02-09' }),
    buildQolEntry({ date: '2027-02-10' }),
  ];

  expect(await listPartialDates('qol', { qolEntries })).toEqual([]);
});
