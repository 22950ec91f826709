import { backupClockTimeSchema, backupTimestampSchema } from './timeSchemas';

it.each([
  ['2027-02-01T23:30:15-05:00', '2027-02-01T23:30:15-05:00'],
  ['2027-02-01T23:30:15.250Z', '2027-02-01T23:30:15.250Z'],
  ['2027-02-01T23:30-05:00', '2027-02-01T23:30:00-05:00'],
  ['2027-02-01T23:30Z', '2027-02-01T23:30:00Z'],
  ['2027-02-01T23:30:15', '2027-02-01T23:30:15+01:00'],
  ['2027-07-01T23:30', '2027-07-01T23:30:00+02:00'],
  ['2027-02-01 23:30:15-05:00', '2027-02-01T23:30:15-05:00'],
  ['2027-02-01T23:30:15-0500', '2027-02-01T23:30:15-05:00'],
])('reads the timestamp %s as %s in Paris', (text, expectedTimestamp) => {
  expect(backupTimestampSchema.parse(text)).toBe(expectedTimestamp);
});

it.each(['2027-02-01', '01/02/2027 23:30', '2027-02-30T23:30'])(
  'refuses the timestamp %s',
  text => {
    expect(backupTimestampSchema.safeParse(text).success).toBe(false);
  },
);

it.each(['20:00', '20:00:00'])('reads the time of day %s as 20:00', text => {
  expect(backupClockTimeSchema.parse(text)).toBe('20:00');
});
