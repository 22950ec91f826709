import { getTimeZone } from 'react-native-localize';
import { getLocaleSettings } from './localeSettings';

jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock/jest'),
);

it('returns the system settings', () => {
  expect(getLocaleSettings()).toEqual({
    languageTags: ['en-US', 'fr-FR'],
    countryCode: 'US',
    uses24HourClock: true,
    temperatureUnit: 'celsius',
    timeZone: 'Europe/Paris',
  });
});

it('reads the time zone again on each call', () => {
  getLocaleSettings();
  getTimeZone.mockReturnValueOnce('America/Toronto');

  expect(getLocaleSettings().timeZone).toBe('America/Toronto');
});
