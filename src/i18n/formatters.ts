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
export type Formatters = {
  /** `1,250.5`, with at most `maxFractionDigits` decimals (2 by default). */
  number(value: number, maxFractionDigits?: number): string;
  /** `+800`, `−650` or `0`. */
  signedNumber(value: number, maxFractionDigits?: number): string;
  /** `1250.5`: a form field's initial text, without grouping. Empty for no value. */
  editableNumber(value: number | null | undefined): string;
  /** `52.4 kg` */
  quantity(value: number, unit: string, maxFractionDigits?: number): string;
  /** `1,800 mL` */
  volume(volumeMl: number): string;
  /** `+800 mL` */
  signedVolume(volumeMl: number): string;
  /** `10.5 L` */
  litres(volumeMl: number, maxFractionDigits?: number): string;
  /** `1,440 kcal` */
  kcal(energyKcal: number): string;
  /** `90%` for 90. */
  percent(percentage: number): string;
  /** `8 h 45 min` */
  duration(totalMinutes: number): string;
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

type FormatterOptions = {
  localeTag: string;
  countryCode: string;
  uses24HourClock: boolean;
  t: Translate;
};

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
const RELATIVE_DAY_KEYS = [
  'common.yesterday',
  'common.today',
  'common.tomorrow',
] as const;

/** Intl groups French digits with U+202F, for which Literata has no glyph. */
function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202f/g, NO_BREAK_SPACE);
}

/** Intl writes `1 mars` for `1er mars`. */
function addFrenchOrdinal(dateText: string): string {
  return dateText.replace(/\b1(?=\s)/, '1er');
}

/** On iOS, Intl rounds a tie to the even digit, so 62.5 would be 62 there and 63 on Android. */
function roundHalfUp(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // toPrecision removes the binary error of a product such as 1.005 * 100.
  return Math.round(Number((value * factor).toPrecision(15))) / factor;
}

function appendUnit(text: string | number, unit: string): string {
  return unit === '' ? `${text}` : `${text}${NO_BREAK_SPACE}${unit}`;
}

/** Constructing an Intl object is slow on Hermes, so each is built once, on first use. */
function cacheByOptions<Options, Formatter>(
  createFormatter: (options: Options) => Formatter,
): (options: Options) => Formatter {
  return memoizeFunction(createFormatter, JSON.stringify);
}

function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) {
    return appendUnit(minutes, 'min');
  }
  return minutes === 0
    ? appendUnit(hours, 'h')
    : `${appendUnit(hours, 'h')} ${appendUnit(minutes, 'min')}`;
}

function format12HourTime(clockTime: string): string {
  const time = parseISO(`2000-01-01T${clockTime}`);
  return lightFormat(time, `h:mm${NO_BREAK_SPACE}a`);
}

export function createFormatters({
  localeTag,
  countryCode,
  uses24HourClock,
  t,
}: FormatterOptions): Formatters {
  const firstWeekday = getFirstWeekday(countryCode);
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(localeTag, options),
  );
  // A calendar date has no zone, so it is both parsed and formatted in UTC.
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' }),
  );

  function formatNumber(
    value: number,
    maximumFractionDigits = 2,
    positiveSign = '',
  ): string {
    const magnitude = roundHalfUp(Math.abs(value), maximumFractionDigits);
    const digits = replaceNarrowSpaces(
      getNumberFormat({ maximumFractionDigits }).format(magnitude),
    );
    if (digits === '0') {
      return digits;
    }
    return (value < 0 ? MINUS_SIGN : positiveSign) + digits;
  }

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

  const format: Formatters = {
    number: (value, digits) => formatNumber(value, digits),
    signedNumber: (value, digits) => formatNumber(value, digits, '+'),
    editableNumber: value =>
      typeof value === 'number'
        ? getNumberFormat({
            useGrouping: false,
            maximumFractionDigits: 10,
          }).format(value)
        : '',
    quantity: (value, unit, digits) =>
      appendUnit(formatNumber(value, digits), unit),
    volume: volumeMl => format.quantity(volumeMl, 'mL', 0),
    signedVolume: volumeMl => appendUnit(formatNumber(volumeMl, 0, '+'), 'mL'),
    litres: (volumeMl, digits) => format.quantity(volumeMl / 1000, 'L', digits),
    kcal: energyKcal => format.quantity(energyKcal, 'kcal', 0),
    percent: percentage =>
      replaceNarrowSpaces(
        getNumberFormat({ style: 'percent' }).format(
          roundHalfUp(percentage, 0) / 100,
        ),
      ),
    duration: formatDuration,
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
