import {
  compareTimestamps,
  exceedsFutureLimit,
  resolveTimestamp,
  toTimestamp,
} from './timestamp';

describe('toTimestamp', () => {
  it('writes the offset of the current zone', () => {
    expect(toTimestamp(new Date('2027-02-10T13:30:00Z'))).toBe(
      '2027-02-10T14:30:00+01:00',
    );
  });
});

describe('compareTimestamps', () => {
  it('orders a repeated hour by instant', () => {
    expect(
      compareTimestamps(
        '2026-11-01T01:45:00-04:00',
        '2026-11-01T01:15:00-05:00',
      ),
    ).toBeLessThan(0);
  });
});

describe('exceedsFutureLimit', () => {
  const now = new Date('2027-02-10T14:30:00+01:00');

  it('allows 5 minutes ahead', () => {
    expect(exceedsFutureLimit('2027-02-10T14:35:00+01:00', now)).toBe(false);
  });

  it('refuses 6 minutes ahead', () => {
    expect(exceedsFutureLimit('2027-02-10T14:36:00+01:00', now)).toBe(true);
  });
});

describe('resolveTimestamp', () => {
  it('keeps the original when the time is unchanged', () => {
    expect(
      resolveTimestamp('2027-02-01T14:30', '2027-02-01T14:30:42+09:00'),
    ).toBe('2027-02-01T14:30:42+09:00');
  });

  it('keeps the offset of an entry recorded in another zone', () => {
    expect(
      resolveTimestamp('2027-02-01T14:45', '2027-02-01T14:30:42+09:00'),
    ).toBe('2027-02-01T14:45:00+09:00');
  });

  it('changes the offset when the date crosses a daylight saving change', () => {
    expect(
      resolveTimestamp('2027-03-27T14:30', '2027-03-28T14:30:00+02:00'),
    ).toBe('2027-03-27T14:30:00+01:00');
  });

  it('stays in the second pass of a repeated hour', () => {
    setTimeZone('America/New_York');

    expect(
      resolveTimestamp('2026-11-01T01:10', '2026-11-01T01:15:00-05:00'),
    ).toBe('2026-11-01T01:10:00-05:00');
  });

  it('uses the current zone without an original', () => {
    expect(resolveTimestamp('2027-07-01T20:00', null)).toBe(
      '2027-07-01T20:00:00+02:00',
    );
  });
});
