import { memoizeFunction } from '../helpers/memoize.helper';

/** The examples are en-GB. */
export type NumberFormatters = {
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
};

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

/** Intl groups French digits with U+202F, for which Literata has no glyph. */
function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202f/g, NO_BREAK_SPACE);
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

export function createNumberFormatters(localeTag: string): NumberFormatters {
  const getNumberFormat = memoizeFunction(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(localeTag, options),
    JSON.stringify,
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

  const format: NumberFormatters = {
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
  };
  return format;
}
