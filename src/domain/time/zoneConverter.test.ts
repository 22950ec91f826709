import { createZoneConverter } from './zoneConverter';

const montreal = createZoneConverter('America/Montreal');

it.each([
  ['an evening', '2027-02-02T01:00:00Z', '2027-02-01T20:00'],
  ['the hour after midnight', '2027-02-02T05:05:00Z', '2027-02-02T00:05'],
])('gives the wall-clock time of %s', (_, instant, expectedTime) => {
  expect(montreal.toWallClockTime(new Date(instant))).toBe(expectedTime);
});

it.each([
  ['a winter time', '2027-02-01T20:00', '2027-02-02T01:00:00Z'],
  [
    'the first evening of summer time',
    '2027-03-14T20:00',
    '2027-03-15T00:00:00Z',
  ],
  [
    'a skipped time to an hour later',
    '2027-03-14T02:30',
    '2027-03-14T07:30:00Z',
  ],
  [
    'a repeated time to its first instant',
    '2027-11-07T01:30',
    '2027-11-07T05:30:00Z',
  ],
])('resolves %s', (_, dateTime, expectedInstant) => {
  expect(montreal.parseWallClockTime(dateTime)).toEqual(
    new Date(expectedInstant),
  );
});

it('resolves a time in a zone whose offset has minutes', () => {
  const kathmandu = createZoneConverter('Asia/Kathmandu');

  expect(kathmandu.parseWallClockTime('2027-02-01T20:00')).toEqual(
    new Date('2027-02-01T14:15:00Z'),
  );
});
