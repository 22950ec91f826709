import {
  getCountry,
  getLocales,
  getTemperatureUnit,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { LocaleSettings } from '../types/device.type';

export function getLocaleSettings(): LocaleSettings {
  return {
    languageTags: getLocales().map(locale => locale.languageTag),
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
    temperatureUnit: getTemperatureUnit(),
    timeZone: getTimeZone(),
  };
}
