import type { ParameterValue } from '../entities/parameter';
import { groupValuesByDate } from '../parameters/parameterStatistics';
import type { LocalDate } from '../time/localDate';

/** As a fraction of the middle value. */
const MIN_AXIS_SPAN_RATIO = 0.04;

export type LinePoint = {
  /** Day `index` of the range spans `index` to `index + 1`. */
  position: number;
  /** Null breaks the line. */
  value: number | null;
};

/** Spreads each day's values across its width. The first and last points only mark the ends of the axis. */
export function listLinePoints(
  dates: LocalDate[],
  values: ParameterValue[],
): LinePoint[] {
  const valuesByDate = groupValuesByDate(values);
  const points = dates.flatMap((date, dayIndex) => {
    const dayValues = valuesByDate.get(date) ?? [{ value: null }];
    return dayValues.map(({ value }, index) => ({
      position: dayIndex + (index + 0.5) / dayValues.length,
      value,
    }));
  });
  return [
    { position: 0, value: null },
    ...points,
    { position: dates.length, value: null },
  ];
}

/** Returns the narrowest axis for `values`, on which a small change does not fill the chart. */
export function getLineAxisBounds(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minSpan = Math.abs((min + max) / 2) * MIN_AXIS_SPAN_RATIO;
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}
