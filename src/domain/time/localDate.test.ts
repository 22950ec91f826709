import {
  countRangeDays,
  createRangeEndingOn,
  getWeekday,
  listDates,
} from './localDate';

it('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-02-07')).toBe(0);
});

it('includes the end date in a range', () => {
  expect(createRangeEndingOn('2027-01-08', 30)).toEqual({
    from: '2026-12-10',
    to: '2027-01-08',
  });
});

it('counts a 23-hour day as one day', () => {
  expect(countRangeDays({ from: '2027-03-27', to: '2027-03-29' })).toBe(3);
});

it('lists every date where daylight saving skips midnight', () => {
  setTimeZone('America/Santiago');

  expect(listDates({ from: '2027-09-04', to: '2027-09-06' })).toEqual([
    '2027-09-04',
    '2027-09-05',
    '2027-09-06',
  ]);
});

it('lists no date for a reversed range', () => {
  expect(listDates({ from: '2027-02-02', to: '2027-02-01' })).toEqual([]);
});
