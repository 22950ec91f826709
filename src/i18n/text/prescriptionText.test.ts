import { createLocalization } from '../localization';
import {
  formatPrescriptionDays,
  formatPrescriptionHours,
} from './prescriptionText';

const localization = createLocalization('en', {
  languageTags: ['en-GB'],
  countryCode: 'GB',
  uses24HourClock: true,
});

it.each([
  [[], 'As needed'],
  [[0, 1, 3], 'Mon, Wed, Sun'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('describes the weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatPrescriptionDays({ weekdays }, localization)).toBe(expected);
});

it.each([
  ['20:00', '08:00', '20:00 to 08:00'],
  ['20:00', null, 'from 20:00'],
  [null, '08:00', 'until 08:00'],
  [null, null, null],
])('describes the hours %s and %s as %j', (hoursStart, hoursEnd, expected) => {
  expect(formatPrescriptionHours({ hoursStart, hoursEnd }, localization)).toBe(
    expected,
  );
});
