import { buildNutritionEntry, buildPrescription } from '../../../test/builders';
import { isLateStart, omitLateStarts } from './lateStart';

function buildEntry(time) {
  return buildNutritionEntry({
    prescriptionId: 'bag',
    startAt: time && `2027-02-10T${time}:00+01:00`,
  });
}

describe('isLateStart', () => {
  it.each([
    [true, '00:30', { hoursStart: '20:00' }],
    [true, '00:30', { hoursStart: null }],
    [false, '06:00', { hoursStart: '20:00' }],
    [false, null, { hoursStart: '20:00' }],
    [false, '02:00', { hoursStart: '02:00' }],
    [false, '03:00', { dosesPerDay: 8 }],
  ])('is %s for a start at %s against %j', (expected, time, fields) => {
    const prescriptions = [buildPrescription({ id: 'bag', ...fields })];

    expect(isLateStart(buildEntry(time), prescriptions)).toBe(expected);
  });
});

describe('omitLateStarts', () => {
  it('keeps a start at 00:30 when the prescription has no hours', () => {
    const entries = [buildEntry('00:30')];
    const prescriptions = [buildPrescription({ id: 'bag' })];

    expect(omitLateStarts(entries, prescriptions)).toEqual(entries);
  });
});
