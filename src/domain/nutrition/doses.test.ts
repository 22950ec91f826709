import { buildNutritionEntry, buildPrescription } from '../../../test/builders';
import { computeDoseProgress, splitTotal } from './doses';

const bolus = buildPrescription({
  id: 'bolus',
  volumeMl: 160,
  kcal: 112,
  dosesPerDay: 4,
});

function computeProgress(...volumesMl) {
  return computeDoseProgress(
    bolus,
    volumesMl.map(givenMl =>
      buildNutritionEntry({ prescriptionId: 'bolus', givenMl }),
    ),
  );
}

describe('splitTotal', () => {
  it.each([
    [160, 4, [40, 40, 40, 40]],
    [100, 3, [34, 33, 33]],
    [500, 6, [84, 84, 83, 83, 83, 83]],
  ])(
    'splits %i into %i parts with no rounding error',
    (total, partCount, expected) => {
      expect(splitTotal(total, partCount)).toEqual(expected);
    },
  );
});

describe('computeDoseProgress', () => {
  it('returns the volume and energy of the next dose', () => {
    expect(computeProgress(40, 40)).toEqual({
      givenCount: 2,
      doseCount: 4,
      nextDose: { givenMl: 40, kcal: 28 },
    });
  });

  it('counts a partial dose as one', () => {
    expect(computeProgress(25, 25).givenCount).toBe(2);
  });

  it('does not enlarge a dose to compensate for partial ones', () => {
    expect(computeProgress(25, 25, 25).nextDose.givenMl).toBe(40);
  });

  it('does not count a skipped dose', () => {
    expect(computeProgress(40, 0).givenCount).toBe(1);
  });

  it('counts one entry for the whole day as every dose', () => {
    expect(computeProgress(160)).toMatchObject({
      givenCount: 4,
      nextDose: null,
    });
  });

  it('ignores the entries of another prescription', () => {
    const entries = [buildNutritionEntry({ prescriptionId: 'overnight' })];

    expect(computeDoseProgress(bolus, entries).givenCount).toBe(0);
  });
});
