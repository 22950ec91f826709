import { buildNutritionEntry } from '../../../test/builders';
import { findExcessVolume } from './excessVolume';

function buildLipidEntry(givenMl, fields = {}) {
  return buildNutritionEntry({ prescriptionId: 'lipid', givenMl, ...fields });
}

it('accepts exactly 120%', () => {
  expect(findExcessVolume(buildLipidEntry(2400), [])).toBeNull();
});

it('reports 1 mL above 120%', () => {
  expect(findExcessVolume(buildLipidEntry(2401), [])).toEqual({
    scope: 'entry',
    givenMl: 2401,
    prescribedMl: 2000,
  });
});

it('reports the total of the day against one prescription', () => {
  expect(
    findExcessVolume(buildLipidEntry(1000), [buildLipidEntry(1500)]),
  ).toEqual({ scope: 'day', givenMl: 2500, prescribedMl: 2000 });
});

it('excludes the stored version of the entry', () => {
  const entry = buildLipidEntry(2000);

  expect(findExcessVolume(entry, [entry])).toBeNull();
});

it('excludes the entries of another prescription', () => {
  const aqueousEntry = buildLipidEntry(2000, { prescriptionId: 'aqueous' });

  expect(findExcessVolume(buildLipidEntry(2000), [aqueousEntry])).toBeNull();
});

it('does not total entries without a prescription', () => {
  expect(
    findExcessVolume(buildNutritionEntry(), [buildNutritionEntry()]),
  ).toBeNull();
});

it('accepts any volume when 0 mL is prescribed', () => {
  expect(
    findExcessVolume(buildLipidEntry(500, { prescribedMl: 0 }), []),
  ).toBeNull();
});
