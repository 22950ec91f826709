import {
  buildActiveInfusion,
  buildNutritionEntry,
  buildPrescription,
} from '../../../test/builders';
import { findPossibleDuplicate } from './possibleDuplicate';

function findDuplicate(draftFields, startAt = '2027-02-10T20:00:00+01:00') {
  return findPossibleDuplicate(buildNutritionEntry(draftFields), {
    prescriptions: [buildPrescription({ id: 'bolus', dosesPerDay: 4 })],
    runningInfusions: [buildActiveInfusion({ id: 'timer', startAt })],
  });
}

it.each(['2027-02-10', '2027-02-11'])(
  'returns an infusion of 10 February for a new entry on %s',
  date => {
    expect(findDuplicate({ date }).id).toBe('timer');
  },
);

it('returns an infusion started at 00:30 for an entry on the day before', () => {
  expect(
    findDuplicate({ date: '2027-02-09' }, '2027-02-10T00:30:00+01:00').id,
  ).toBe('timer');
});

it.each([
  ['the entry that finishes the infusion', { id: 'timer' }],
  ['a bolus dose', { prescriptionId: 'bolus' }],
  ['the bag of an earlier night', { date: '2027-02-09' }],
])('returns null for %s', (_description, draftFields) => {
  expect(findDuplicate(draftFields)).toBeNull();
});
