import { resolveEntryTimes } from './entryTimes';

function resolveTimes(date, startTime, endTime, original = null) {
  return resolveEntryTimes({ date, startTime, endTime }, original);
}

it('puts an end after the start on the same day', () => {
  expect(resolveTimes('2027-02-01', '10:00', '14:00').endAt).toBe(
    '2027-02-01T14:00:00+01:00',
  );
});

it('puts an end before the start on the next day', () => {
  expect(resolveTimes('2027-02-01', '20:00', '08:00').endAt).toBe(
    '2027-02-02T08:00:00+01:00',
  );
});

it('puts an end equal to the start on the next day', () => {
  expect(resolveTimes('2027-02-01', '20:00', '20:00').endAt).toBe(
    '2027-02-02T20:00:00+01:00',
  );
});

it('returns null for empty times', () => {
  expect(resolveTimes('2027-02-01', '', '')).toEqual({
    date: '2027-02-01',
    startAt: null,
    endAt: null,
  });
});

it('gives each time its own offset across daylight saving', () => {
  expect(resolveTimes('2027-10-30', '20:00', '08:00')).toEqual({
    date: '2027-10-30',
    startAt: '2027-10-30T20:00:00+02:00',
    endAt: '2027-10-31T08:00:00+01:00',
  });
});

it('keeps unchanged timestamps recorded in another zone', () => {
  const original = {
    date: '2027-02-01',
    startAt: '2027-02-01T20:00:17-05:00',
    endAt: '2027-02-02T08:00:42-05:00',
  };

  expect(resolveTimes('2027-02-01', '20:00', '08:00', original)).toEqual(
    original,
  );
});

it('keeps the end of an infusion longer than 24 hours', () => {
  const original = {
    date: '2027-02-01',
    startAt: '2027-02-01T20:00:00+01:00',
    endAt: '2027-02-02T20:10:00+01:00',
  };

  expect(resolveTimes('2027-02-01', '20:00', '20:10', original)).toEqual(
    original,
  );
});

it('keeps an overnight end on the next day when the start is cleared', () => {
  const original = resolveTimes('2027-02-01', '20:00', '08:00');

  expect(resolveTimes('2027-02-01', '', '08:00', original).endAt).toBe(
    '2027-02-02T08:00:00+01:00',
  );
});

it('moves both times with the date', () => {
  const original = resolveTimes('2027-02-01', '20:00', '08:00');

  expect(resolveTimes('2027-02-03', '20:00', '08:00', original)).toEqual({
    date: '2027-02-03',
    startAt: '2027-02-03T20:00:00+01:00',
    endAt: '2027-02-04T08:00:00+01:00',
  });
});

it('keeps a corrected end on the start date after a flight west', () => {
  setTimeZone('America/Montreal');
  const original = {
    date: '2027-02-01',
    startAt: '2027-02-01T20:00:00+01:00',
    endAt: '2027-02-01T18:00:00-05:00',
  };

  expect(resolveTimes('2027-02-01', '20:00', '17:50', original).endAt).toBe(
    '2027-02-01T17:50:00-05:00',
  );
});

it('keeps a corrected end on the next day after a flight east', () => {
  const original = {
    date: '2027-02-01',
    startAt: '2027-02-01T12:00:00-05:00',
    endAt: '2027-02-02T14:00:00+01:00',
  };

  expect(resolveTimes('2027-02-01', '12:00', '13:50', original).endAt).toBe(
    '2027-02-02T13:50:00+01:00',
  );
});
