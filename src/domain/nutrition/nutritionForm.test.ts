import { buildNutritionEntry } from '../../../test/builders';
import { computeGivenEnergy, createNutritionFormSchema } from './nutritionForm';

const draft = buildNutritionEntry({ prescribedKcal: 1600, kcal: 1600 });

function parseForm(fields, options = {}) {
  return createNutritionFormSchema({
    draft,
    storedDate: null,
    defaultProduct: 'Parenteral nutrition',
    getCurrentTime: () => new Date('2027-02-10T12:00:00+01:00'),
    ...options,
  }).safeParse({
    product: 'Lipid bag',
    prescribedMl: '2000',
    givenMl: '2000',
    date: '2027-02-10',
    startTime: '',
    endTime: '',
    kcal: '1600',
    rateMlH: '',
    notes: '',
    ...fields,
  });
}

describe('the form schema', () => {
  it.each([
    ['givenMl', '', 'validation.required'],
    ['givenMl', '1,5', 'validation.wholeNumber'],
    ['prescribedMl', '5001', 'validation.volumeRange'],
    ['rateMlH', '-1', 'validation.rateRange'],
    ['date', '2027-02-11', 'validation.futureDate'],
    ['startTime', '12:06', 'validation.futureTime'],
    ['endTime', '12:06', 'validation.futureTime'],
  ])('rejects %s "%s" with %s', (name, text, message) => {
    expect(parseForm({ [name]: text }).error.issues).toMatchObject([
      { path: [name], message },
    ]);
  });

  it('accepts a time 5 minutes ahead', () => {
    expect(parseForm({ startTime: '12:05' }).data.startAt).toBe(
      '2027-02-10T12:05:00+01:00',
    );
  });

  it('rejects a stored entry that is moved to a future date', () => {
    const { error } = parseForm(
      { date: '2027-02-12' },
      { storedDate: '2027-02-11' },
    );

    expect(error.issues).toMatchObject([{ message: 'validation.futureDate' }]);
  });

  it('accepts an unchanged start that is ahead of the clock', () => {
    const startAt = '2027-02-10T15:00:00+01:00';
    const { data } = parseForm(
      { startTime: '15:00' },
      { draft: { ...draft, startAt } },
    );

    expect(data.startAt).toBe('2027-02-10T15:00:00+01:00');
  });

  it('rejects an overnight end that is still in the future', () => {
    const { error } = parseForm({ startTime: '11:00', endTime: '08:00' });

    expect(error.issues).toMatchObject([
      { path: ['endTime'], message: 'validation.futureTime' },
    ]);
  });

  it('rejects an end that daylight saving puts before the start', () => {
    const { error } = parseForm({
      date: '2026-03-29',
      startTime: '02:30',
      endTime: '03:00',
    });

    expect(error.issues).toMatchObject([
      { message: 'validation.endBeforeStart' },
    ]);
  });

  it('parses a rate with a decimal comma', () => {
    expect(parseForm({ rateMlH: '166,5' }).data.rateMlH).toBe(166.5);
  });

  it('stores an empty energy as unknown', () => {
    expect(parseForm({ kcal: '' }).data.kcal).toBeNull();
  });

  it('stores the default product for an empty name', () => {
    expect(parseForm({ product: ' ' }).data.product).toBe(
      'Parenteral nutrition',
    );
  });

  it('scales the prescribed energy to a typed prescribed volume', () => {
    expect(parseForm({ prescribedMl: '1500' }).data.prescribedKcal).toBe(1200);
  });

  it('stores no time, energy or rate for a skipped bag', () => {
    const { data } = parseForm({
      givenMl: '0',
      startTime: '08:00',
      endTime: '10:00',
      rateMlH: '100',
    });

    expect(data).toMatchObject({
      startAt: null,
      endAt: null,
      kcal: 0,
      rateMlH: null,
    });
  });
});

describe('computeGivenEnergy', () => {
  it('is proportional to the given volume', () => {
    expect(computeGivenEnergy(draft, 1800)).toBe(1440);
  });

  it('scales an energy that the user typed', () => {
    expect(computeGivenEnergy({ ...draft, kcal: 1000 }, 1000)).toBe(500);
  });

  it('keeps an unknown energy unknown', () => {
    expect(computeGivenEnergy({ ...draft, kcal: null }, 1000)).toBeNull();
  });

  it('does not amplify the rounding of a small volume', () => {
    expect(computeGivenEnergy({ ...draft, givenMl: 18, kcal: 14 }, 1800)).toBe(
      1440,
    );
  });

  it('uses the prescribed energy for an entry that was skipped', () => {
    expect(computeGivenEnergy({ ...draft, givenMl: 0, kcal: 0 }, 1000)).toBe(
      800,
    );
  });
});
