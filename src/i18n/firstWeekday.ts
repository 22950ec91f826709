/** 0 is Sunday. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

// Hermes has no Intl.Locale, so these repeat the Unicode CLDR week data.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

export function getFirstWeekday(countryCode: string): WeekdayIndex {
  if (SUNDAY_REGIONS.split(' ').includes(countryCode)) {
    return 0;
  }
  return SATURDAY_REGIONS.split(' ').includes(countryCode) ? 6 : 1;
}
