import type { Parameter, ParameterValue } from '../entities/parameter';
import { type Bounds, getRangeFlag } from './rangeFlag';

/** A parameter as of one date. */
export type ParameterOverview = {
  parameter: Parameter;
  /** On or before that date. */
  latestValue: ParameterValue | null;
  /** The values of that date, oldest first. */
  dayValues: ParameterValue[];
};

export function listOutOfRangeValues(
  values: ParameterValue[],
  bounds: Bounds,
): ParameterValue[] {
  return values.filter(({ value }) => getRangeFlag(value, bounds) !== null);
}
