import { buildPrescription } from '../../../test/builders';
import { computeWeeklyTotal } from './prescriptionOverview';

const TODAY = '2027-02-10';
const overnightHours = { hoursStart: '20:00', hoursEnd: '08:00' };

it('totals the nights of alternating bags', () => {
  const prescriptions = [
    buildPrescription({ ...overnightHours, weekdays: [1, 3, 5] }),
    buildPrescription({ ...overnightHours, weekdays: [2, 4] }),
  ];

  expect(computeWeeklyTotal(prescriptions, TODAY)).toEqual({
    volumeMl: 10_000,
    dayCount: 5,
    isOvernight: true,
  });
});

it('counts a day with two prescriptions once', () => {
  const prescriptions = [
    buildPrescription({ weekdays: [1] }),
    buildPrescription({ weekdays: [1] }),
  ];

  expect(computeWeeklyTotal(prescriptions, TODAY)).toEqual({
    volumeMl: 4000,
    dayCount: 1,
    isOvernight: false,
  });
});

it.each([
  ['ended', { endDate: '2027-02-09' }],
  ['upcoming', { startDate: '2027-02-11' }],
  ['as-needed', { weekdays: [] }],
])('excludes an %s prescription', (_description, fields) => {
  expect(computeWeeklyTotal([buildPrescription(fields)], TODAY)).toBeNull();
});
