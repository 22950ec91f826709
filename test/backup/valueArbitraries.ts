import fc from 'fast-check';

export const makeNullable = arbitrary => fc.option(arbitrary, { freq: 3 });
export const pickOne = values => fc.constantFrom(...values);
export const pickInteger = (min, max) => fc.integer({ min, max });

/** Adding 0 turns -0, which neither SQLite nor JSON keeps, into 0. */
export const pickDecimal = (min, max) =>
  fc.double({ min, max, noNaN: true }).map(value => value + 0);

const isoDateTime = fc
  .date({
    min: new Date('2017-01-01'),
    max: new Date('2027-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

export const localDate = isoDateTime.map(text => text.slice(0, 10));
export const clockTime = isoDateTime.map(text => text.slice(11, 16));
export const wallClockTime = isoDateTime.map(text => text.slice(0, 16));
export const timestamp = fc
  .tuple(isoDateTime, pickOne(['Z', '+01:00', '-05:00', '+05:45']))
  .map(([text, offset]) => text.slice(0, 19) + offset);

export const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6]);

export const userText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  pickOne([
    '"quoted"\r\n\\',
    "'); DROP TABLE photos; --",
    'null',
    '007',
    '\ufffd',
    ' \u2028 ',
    '$&',
  ]),
);
