import { buildNutritionEntry } from '../../../test/builders';
import { findExcessVolume } from './excessVolume';

function buildLipidEntry(givenMl, fields = {}) {
  return buildNutritionEntry({ prescriptionId: 'lipid', givenMl, ...fields });
}

function findExcess(entry, entries) {
  return findExcessVolume(entry, { entries, prescriptions: [] });
}

it('accepts exactly 120%', () => {
  expect(findExcess(buildLipidEntry(2400), [])).toBeNull();
});

it('reports 1 mL above 120%', () => {
  expect(findExcess(buildLipidEntry(2401), [])).toEqual({
    scope: 'entry',
    givenMl: 2401,
    prescribedMl: 2000,
  });
});

it('reports the total of the day against one prescription', () => {
  expect(findExcess(buildLipidEntry(1000), [buildLipidEntry(1500)])).toEqual({
    scope: 'day',
    givenMl: 2500,
    prescribedMl: 2000,
  });
});

it('reports that the total includes a bag started at 00:30', () => {
  const lateBag = buildLipidEntry(2000, {
    startAt: '2027-02-10T00:30:00+01:00',
  });

  expect(findExcess(buildLipidEntry(2000), [lateBag]).scope).toBe(
    'dayWithLateStart',
  );
});

it('excludes the stored version of the entry', () => {
  const entry = buildLipidEntry(2000);

  expect(findExcess(entry, [entry])).toBeNull();
});

it('excludes the entries of another prescription', () => {
  const aqueousEntry = buildLipidEntry(2000, { prescriptionId: 'aqueous' });

  expect(findExcess(buildLipidEntry(2000), [aqueousEntry])).toBeNull();
});

it('does not total entries without a prescription', () => {
  expect(findExcess(buildNutritionEntry(), [buildNutritionEntry()])).toBeNull();
});

it('accepts any volume when 0 mL is prescribed', () => {
  expect(findExcess(buildLipidEntry(500, { prescribedMl: 0 }), [])).toBeNull();
});
