import { buildNutritionEntry, buildPrescription } from '../../../test/builders';
import {
  getDefaultEffectiveDate,
  hasRegimenChanged,
  reassignEntry,
  truncatePrescription,
} from './prescriptionChange';

const before = buildPrescription({
  id: 'old',
  kcal: 1600,
  weekdays: [1, 3, 5],
});

describe('hasRegimenChanged', () => {
  it.each([
    { volumeMl: 1500 },
    { kcal: null },
    { weekdays: [1, 3] },
    { weekdays: [1, 3, 5, 6] },
    { dosesPerDay: 2 },
  ])('is true for %j', changes => {
    expect(
      hasRegimenChanged({ before, after: { ...before, ...changes } }),
    ).toBe(true);
  });

  it.each([
    { product: 'Night bag' },
    { hoursStart: '21:00' },
    { weekdays: [5, 3, 1] },
    { dosesPerDay: 1 },
  ])('is false for %j', changes => {
    expect(
      hasRegimenChanged({ before, after: { ...before, ...changes } }),
    ).toBe(false);
  });
});

describe('getDefaultEffectiveDate', () => {
  it('does not pass an end date of today', () => {
    expect(
      getDefaultEffectiveDate(
        { ...before, endDate: '2027-02-10' },
        '2027-02-10',
        true,
      ),
    ).toBe('2027-02-10');
  });

  it('is the start date of an upcoming prescription', () => {
    expect(getDefaultEffectiveDate(before, '2027-01-20', false)).toBe(
      '2027-02-01',
    );
  });

  it('is the start date of an ended prescription', () => {
    expect(
      getDefaultEffectiveDate(
        { ...before, endDate: '2027-02-05' },
        '2027-02-10',
        false,
      ),
    ).toBe('2027-02-01');
  });
});

describe('truncatePrescription', () => {
  it('keeps the new last day of an ended prescription scheduled', () => {
    const ended = { ...before, status: 'ended', endDate: '2027-02-10' };

    expect(truncatePrescription(ended, '2027-02-06')).toMatchObject({
      status: 'active',
      endDate: '2027-02-05',
    });
  });

  it('never extends a prescription', () => {
    const expired = { ...before, endDate: '2027-02-03' };

    expect(truncatePrescription(expired, '2027-02-10').endDate).toBe(
      '2027-02-03',
    );
  });
});

describe('reassignEntry', () => {
  const entry = buildNutritionEntry({
    prescriptionId: 'old',
    prescribedKcal: 1600,
    givenMl: 1000,
    kcal: 800,
  });
  const correction = { before, after: { ...before, kcal: 1200 } };
  const change = {
    before,
    after: { ...before, id: 'new', volumeMl: 1500, kcal: 900 },
  };

  it('keeps what was given when the prescription changes', () => {
    expect(reassignEntry(entry, change)).toMatchObject({
      prescriptionId: 'new',
      prescribedMl: 1500,
      prescribedKcal: 900,
      givenMl: 1000,
      kcal: 800,
    });
  });

  it('keeps a prescribed volume that the user typed', () => {
    expect(
      reassignEntry({ ...entry, prescribedMl: 1000 }, change).prescribedMl,
    ).toBe(1000);
  });

  it('corrects a prefilled energy with the prescription', () => {
    expect(reassignEntry(entry, correction).kcal).toBe(600);
  });

  it('keeps a typed energy through a correction', () => {
    expect(reassignEntry({ ...entry, kcal: 750 }, correction).kcal).toBe(750);
  });

  it('makes a corrected energy unknown when it exceeds 10,000 kcal', () => {
    const revision = { before, after: { ...before, volumeMl: 20 } };

    expect(reassignEntry(entry, revision).kcal).toBeNull();
  });
});
