import {
  buildIntakeOutput,
  buildNutritionEntry,
  buildQolEntry,
} from '../../../test/builders';
import { listDayEntries } from './dayEntries';

function listIds(intakeOutputs, nutritionEntries = [], qolEntry = null) {
  return listDayEntries({ nutritionEntries, qolEntry }, intakeOutputs).map(
    ({ id }) => id,
  );
}

it('orders an infusion by its start among the other entries', () => {
  const ids = listIds(
    [
      buildIntakeOutput({ id: 'early', at: '2027-02-10T07:00:00+01:00' }),
      buildIntakeOutput({ id: 'late', at: '2027-02-10T09:00:00+01:00' }),
    ],
    [buildNutritionEntry({ id: 'bag', startAt: '2027-02-10T08:00:00+01:00' })],
  );

  expect(ids).toEqual(['late', 'bag', 'early']);
});

it('lists entries without a time last', () => {
  const ids = listIds(
    [buildIntakeOutput({ id: 'drink' })],
    [buildNutritionEntry({ id: 'bag' })],
    buildQolEntry({ id: 'qol' }),
  );

  expect(ids).toEqual(['drink', 'bag', 'qol']);
});

it('orders the hour repeated by daylight saving by instant', () => {
  const ids = listIds([
    buildIntakeOutput({ id: 'first', at: '2026-11-01T01:45:00-04:00' }),
    buildIntakeOutput({ id: 'second', at: '2026-11-01T01:15:00-05:00' }),
  ]);

  expect(ids).toEqual(['second', 'first']);
});

it('lists the later of two entries of the same second first', () => {
  const ids = listIds([
    buildIntakeOutput({ id: 'first' }),
    buildIntakeOutput({ id: 'second' }),
  ]);

  expect(ids).toEqual(['second', 'first']);
});
