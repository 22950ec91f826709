import { groupByKey, sumNumbers } from '../../helpers/array.helper';
import type { ParameterValue } from '../entities/parameter';
import {
  computeStatistics,
  type Statistics,
} from '../summary/metricStatistics';
import type { LocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';

export type ParameterStatistics = Statistics & { dayCount: number };

export function groupValuesByDate(
  values: ParameterValue[],
): Map<LocalDate, ParameterValue[]> {
  return groupByKey(values, ({ at }) => getDatePart(at));
}

function computeMean(numbers: number[]): number {
  return sumNumbers(numbers) / numbers.length;
}

/**
 * Every day has the same weight in the average, however often it was measured. `lowest` and
 * `highest` are single values. Returns null for an empty list.
 */
export function computeParameterStatistics(
  values: ParameterValue[],
): ParameterStatistics | null {
  const statistics = computeStatistics(values.map(({ value }) => value));
  if (statistics === null) {
    return null;
  }
  const dailyMeans = [...groupValuesByDate(values).values()].map(dayValues =>
    computeMean(dayValues.map(({ value }) => value)),
  );
  return {
    ...statistics,
    average: computeMean(dailyMeans),
    dayCount: dailyMeans.length,
  };
}
