import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import {
  countDaysBetween,
  haveSameYear,
  WEEKDAYS,
} from '../domain/time/localDate';
import { memoizeFunction } from '../helpers/memoize.helper';
import { capitalizeText } from '../helpers/text.helper';
import { getFirstWeekday, type WeekdayIndex } from './firstWeekday';
import type { Translate } from './translation.type';

/** Dates are `YYYY-MM-DD` and clock times are `HH:mm`. The examples are en-GB. */
export type DateFormatters = {
  /** `Friday 8 January` */
  longDate(date: string): string;
  /** `8 January` */
  dayAndMonth(date: string): string;
  /** `8 Jan` */
  shortDate(date: string): string;
  /** `Fri 8 Jan` */
  shortDateWithWeekday(date: string): string;
  /** `8 Jan 2027` */
  shortDateWithYear(date: string): string;
  /** `8 January 2027` */
  dateWithYear(date: string): string;
  /** For a title or a field: a capitalized `longDate` in the year of `today`, otherwise `dateWithYear`. */
  calendarDate(date: string, today: string): string;
  /** `Today`, `Yesterday`, `Tomorrow`, otherwise `calendarDate`. */
  relativeDay(date: string, today: string): string;
  /** `January 2027` */
  month(date: string): string;
  /** `Mon` for 1. Weekday 0 is Sunday. */
  weekday(weekday: number, width?: 'long' | 'short' | 'narrow'): string;
  /** `20:00` or `8:00 PM`, following the phone's clock setting. */
  time(clockTime: string): string;
  uses24HourClock: boolean;
  firstWeekday: WeekdayIndex;
  /** The seven weekday indexes, starting at `firstWeekday`. */
  orderedWeekdays: number[];
};

export type FormatterOptions = {
  localeTag: string;
  countryCode: string;
  uses24HourClock: boolean;
  t: Translate;
};

const RELATIVE_DAY_KEYS = [
  'common.yesterday',
  'common.today',
  'common.tomorrow',
] as const;

/** Intl writes `1 mars` for `1er mars`. */
function addFrenchOrdinal(dateText: string): string {
  return dateText.replace(/\b1(?=\s)/, '1er');
}

function format12HourTime(clockTime: string): string {
  const time = parseISO(`2000-01-01T${clockTime}`);
  return lightFormat(time, 'h:mm\u00a0a');
}

export function createDateFormatters({
  localeTag,
  countryCode,
  uses24HourClock,
  t,
}: FormatterOptions): DateFormatters {
  const firstWeekday = getFirstWeekday(countryCode);
  // A calendar date has no zone, so it is both parsed and formatted in UTC.
  const getDateFormat = memoizeFunction(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' }),
    JSON.stringify,
  );

  function createDateFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (date: string) => string {
    return date => {
      const text = getDateFormat(options).format(new Date(`${date}T12:00:00Z`));
      return localeTag.startsWith('fr') ? addFrenchOrdinal(text) : text;
    };
  }

  const longDay = { day: 'numeric', month: 'long' } as const;
  const shortDay = { day: 'numeric', month: 'short' } as const;

  const format: DateFormatters = {
    longDate: createDateFormatter({ ...longDay, weekday: 'long' }),
    dayAndMonth: createDateFormatter(longDay),
    shortDate: createDateFormatter(shortDay),
    shortDateWithWeekday: createDateFormatter({
      ...shortDay,
      weekday: 'short',
    }),
    shortDateWithYear: createDateFormatter({ ...shortDay, year: 'numeric' }),
    dateWithYear: createDateFormatter({ ...longDay, year: 'numeric' }),
    calendarDate: (date, today) =>
      haveSameYear(date, today)
        ? capitalizeText(format.longDate(date))
        : format.dateWithYear(date),
    relativeDay: (date, today) => {
      const offset = countDaysBetween(today, date);
      const key = RELATIVE_DAY_KEYS[offset + 1];
      return key ? t(key) : format.calendarDate(date, today);
    },
    month: createDateFormatter({ month: 'long', year: 'numeric' }),
    // 1 January 2023 was a Sunday.
    weekday: (weekday, width = 'short') =>
      createDateFormatter({ weekday: width })(`2023-01-0${weekday + 1}`),
    time: clockTime =>
      uses24HourClock ? clockTime : format12HourTime(clockTime),
    uses24HourClock,
    firstWeekday,
    orderedWeekdays: WEEKDAYS.map(offset => (firstWeekday + offset) % 7),
  };
  return format;
}
