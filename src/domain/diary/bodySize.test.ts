import { buildProfile } from '../../../test/builders';
import { getPerKgWeight, getVolumeScale } from './bodySize';

const date = '2027-02-10';

describe('getVolumeScale', () => {
  it.each([
    ['small', 'a weight of 9 kg', {}, 9],
    ['standard', 'a weight of 20 kg', {}, 20],
    ['small', 'a toddler without a weight', { birthDate: '2025-06-01' }, null],
    ['small', 'nappies alone', { enabledCategories: ['nappy'] }, null],
    ['standard', 'an adult with nappies', { enabledCategories: ['nappy'] }, 60],
    ['standard', 'no weight or age', {}, null],
  ])('is %s for %s', (expectedScale, _name, fields, weightKg) => {
    expect(getVolumeScale(buildProfile(fields), { date, weightKg })).toBe(
      expectedScale,
    );
  });
});

describe('getPerKgWeight', () => {
  it.each([
    [9, 'a weight of 9 kg', null, 9],
    [null, 'a weight of 48 kg', null, 48],
    [48, 'the day before the 18th birthday', '2009-02-11', 48],
    [null, 'the 18th birthday', '2009-02-10', 33],
    [null, 'a child without a weight', '2025-06-01', null],
  ])('is %s for %s', (expectedWeightKg, _name, birthDate, weightKg) => {
    expect(
      getPerKgWeight(buildProfile({ birthDate }), { date, weightKg }),
    ).toBe(expectedWeightKg);
  });
});
