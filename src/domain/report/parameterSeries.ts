import { groupByKey } from '../../helpers/array.helper';
import type { Parameter, ParameterValue } from '../entities/parameter';

/** `values` is not empty, and is ordered oldest first. */
export type ParameterSeries = {
  parameter: Parameter;
  values: ParameterValue[];
};

/** Returns a series for each parameter that has values, archived or not. */
export function groupParameterSeries(
  parameters: Parameter[],
  allValues: ParameterValue[],
): ParameterSeries[] {
  const valuesByParameterId = groupByKey(allValues, value => value.parameterId);
  return parameters.flatMap(parameter => {
    const values = valuesByParameterId.get(parameter.id);
    return values ? { parameter, values } : [];
  });
}

export function isWeightSeries({ parameter }: ParameterSeries): boolean {
  return parameter.presetKey === 'weight';
}
