import { buildEvent } from '../../../test/builders';
import {
  findNextOccurrenceTime,
  findPreviousOccurrenceTime,
  listOccurrenceTimes,
} from './recurrence';

// 1 February 2027 is a Monday.
const at = '2027-02-01T20:00';

function listDaysOfMonth(overrides) {
  const range = { from: '2027-01-25', to: '2027-02-10' };
  return listOccurrenceTimes(buildEvent({ at, ...overrides }), range).map(
    time => Number(time.slice(8, 10)),
  );
}

it.each([
  ['a single event', { repeat: 'none' }, [1]],
  [
    'a daily series up to its end date',
    { repeat: 'daily', endDate: '2027-02-03' },
    [1, 2, 3],
  ],
  [
    'every third day',
    { repeat: 'daily', repeatIntervalDays: 3 },
    [1, 4, 7, 10],
  ],
  ['a weekly series', { repeat: 'weekly' }, [1, 8]],
  [
    'weekdays that exclude the start date',
    { repeat: 'weekly', repeatWeekdays: [0, 3] },
    [3, 7, 10],
  ],
])('lists the days of %s', (_, overrides, expectedDays) => {
  expect(listDaysOfMonth(overrides)).toEqual(expectedDays);
});

it('keeps the interval of a series that started ten years ago', () => {
  const event = buildEvent({
    at: '2017-02-01T20:00',
    repeat: 'daily',
    repeatIntervalDays: 10,
  });

  expect(findNextOccurrenceTime(event, '2027-02-01')).toBe('2027-02-09T20:00');
});

it('keeps the interval across daylight saving', () => {
  const event = buildEvent({
    at: '2027-03-26T00:30',
    repeat: 'daily',
    repeatIntervalDays: 3,
  });

  expect(findNextOccurrenceTime(event, '2027-03-30')).toBe('2027-04-01T00:30');
});

it('finds the previous chosen weekday', () => {
  const event = buildEvent({ at, repeat: 'weekly', repeatWeekdays: [1, 4] });

  expect(findPreviousOccurrenceTime(event, '2027-02-08T20:00')).toBe(
    '2027-02-04T20:00',
  );
});

it('finds no occurrence before the first', () => {
  expect(
    findPreviousOccurrenceTime(buildEvent({ at, repeat: 'daily' }), at),
  ).toBeNull();
});
