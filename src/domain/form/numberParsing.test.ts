import { parseDecimalNumber, parseWholeNumber } from './numberParsing';

describe('parseWholeNumber', () => {
  it.each([
    '1500',
    ' 1500 ',
    '1 500',
    '1\u00a0500',
    '1\u202f500',
    '1,500',
    '1.500',
  ])('reads %j as 1500', text => {
    expect(parseWholeNumber(text)).toBe(1500);
  });

  it.each([
    '',
    '1,5',
    '0.500',
    '1500.0',
    '-20',
    '1e3',
    '0x10',
    '15 00',
    '1,500.000',
    '250ml',
  ])('rejects %j', text => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});

describe('parseDecimalNumber', () => {
  it.each([
    ['38,6', 38.6],
    [' 38.6 ', 38.6],
    ['38,', 38],
    [',5', 0.5],
    ['−2,5', -2.5],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseDecimalNumber(text)).toBe(expectedValue);
  });

  it.each(['', ',', '52,4,1', '1,200.5', '5 2', '1e3', 'Infinity'])(
    'rejects %j',
    text => {
      expect(parseDecimalNumber(text)).toBeNull();
    },
  );
});
