import { parsePhoneNumber } from './phoneNumber';

it.each([
  ['020 7946 0123', '02079460123'],
  ['01.99.00.12.34', '0199001234'],
  ['02/123 45 67', '021234567'],
  ['+32 2 / 123 45 67', '+3221234567'],
  ['(202) 555-0123', '2025550123'],
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['\u202a+44 20 7946 0123\u202c', '+442079460123'],
])('dials %j as %s', (text, expectedDialString) => {
  expect(parsePhoneNumber(text)).toBe(expectedDialString);
});

it.each([
  '',
  'ward 5',
  '15/112',
  '020 7946 0123/4',
  '020 7946 0123 (24/7)',
  '020 7946 0123 ext 45',
  '020 7946 0123 / 020 7946 0124',
])('rejects %j', text => {
  expect(parsePhoneNumber(text)).toBeNull();
});
