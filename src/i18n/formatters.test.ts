import { createLocalization } from './localization';

function createFormat(language, countryCode, uses24HourClock = true) {
  return createLocalization(language, {
    languageTags: [],
    countryCode,
    uses24HourClock,
  }).format;
}

const british = createFormat('en', 'GB');
const american = createFormat('en', 'US', false);
const french = createFormat('fr', 'FR');

describe('when Intl rounds ties to even, as on iOS', () => {
  const { NumberFormat } = Intl;

  beforeEach(() => {
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) =>
          new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      );
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [1250.5, 0, '1,251'],
    [-650.5, 0, '−651'],
    [52.25, 1, '52.3'],
    [1.005, 2, '1.01'],
  ])('rounds %d to %d decimals as %s', (value, digitCount, expectedText) => {
    expect(createFormat('en', 'GB').number(value, digitCount)).toBe(
      expectedText,
    );
  });

  it('rounds a percentage up', () => {
    expect(createFormat('en', 'GB').percent(62.5)).toBe('63%');
  });
});

describe('numbers', () => {
  it.each([
    [800, '+800'],
    [-1250, '−1,250'],
    [0, '0'],
    [-0.001, '0'],
  ])('signs %d as %s', (value, expectedText) => {
    expect(british.signedNumber(value)).toBe(expectedText);
  });

  it('joins a volume to its unit with a non-breaking space', () => {
    expect(british.volume(1800)).toBe('1,800\u00a0mL');
  });

  it('groups French digits with a space that the font has', () => {
    expect(french.number(12_500)).toBe('12\u00a0500');
  });

  it('converts millilitres to litres', () => {
    expect(french.litres(10_500)).toBe('10,5\u00a0L');
  });

  it('spaces the percent sign in French', () => {
    expect(french.percent(90)).toBe('90\u00a0%');
  });

  it.each([
    [1500, '1500'],
    [52.4, '52,4'],
    [0, '0'],
    [null, ''],
  ])('edits %p as %p in French', (value, expectedText) => {
    expect(french.editableNumber(value)).toBe(expectedText);
  });

  it.each([
    [45, '45\u00a0min'],
    [660, '11\u00a0h'],
    [525, '8\u00a0h 45\u00a0min'],
    [119.6, '2\u00a0h'],
  ])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(british.duration(minutes)).toBe(expectedText);
  });
});

describe('dates', () => {
  it('orders day and month by region', () => {
    expect(british.shortDate('2027-01-08')).toBe('8 Jan');
    expect(american.shortDate('2027-01-08')).toBe('Jan 8');
  });

  it('keeps the date in a zone 14 hours ahead of UTC', () => {
    setTimeZone('Pacific/Kiritimati');

    expect(createFormat('fr', 'FR').longDate('2027-01-08')).toBe(
      'vendredi 8 janvier',
    );
  });

  it.each([
    ['2027-01-01', 'Aujourd’hui'],
    ['2026-12-31', 'Hier'],
    ['2027-01-02', 'Demain'],
    ['2027-01-03', 'Dimanche 3 janvier'],
    ['2026-12-30', '30 décembre 2026'],
  ])('on 1 January 2027, calls %s "%s"', (date, expectedText) => {
    expect(french.relativeDay(date, '2027-01-01')).toBe(expectedText);
  });

  it.each([
    ['2027-02-01', '1er février 2027'],
    ['2027-02-21', '21 février 2027'],
  ])('writes %s in French as %s', (date, expectedText) => {
    expect(french.dateWithYear(date)).toBe(expectedText);
  });

  it('names weekday 0 Sunday', () => {
    expect(british.weekday(0, 'long')).toBe('Sunday');
  });

  it('starts the week by region', () => {
    expect(british.orderedWeekdays).toEqual([1, 2, 3, 4, 5, 6, 0]);
    expect(american.orderedWeekdays).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it.each([
    ['00:05', '12:05\u00a0AM'],
    ['20:00', '8:00\u00a0PM'],
  ])('shows %s as %s on a 12-hour clock', (time, expectedText) => {
    expect(american.time(time)).toBe(expectedText);
  });
});
