import type {
  Parameter,
  ParameterValue,
} from '../../domain/entities/parameter';
import { listOutOfRangeValues } from '../../domain/parameters/parameterOverview';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import type { LocalDate } from '../../domain/time/localDate';
import { getTimePart } from '../../domain/time/wallClock';
import type { Localization } from '../localization';
import type { ChartDayText } from './chartDayText';
import { formatParameterValue } from './parameterText';

/** Shows the latest out-of-range value, else the latest, and lists all values when there are several. */
export function describeParameterDay(
  date: LocalDate,
  values: ParameterValue[],
  parameter: Parameter,
  localization: Localization,
): ChartDayText {
  const { t, format } = localization;
  const mainValue =
    listOutOfRangeValues(values, parameter).at(-1) ?? values.at(-1);
  if (!mainValue) {
    return {
      date,
      summary: t('charts.states.noEntry'),
      hasValue: false,
      flag: null,
      notes: [],
    };
  }

  function formatTimedValue({ value, at }: ParameterValue): string {
    const flag = getRangeFlag(value, parameter);
    const text = t('charts.day.valueAt', {
      value: formatParameterValue(value, parameter, localization),
      time: format.time(getTimePart(at)),
    });
    return flag ? `${text} (${t(`common.${flag}`)})` : text;
  }

  return {
    date,
    summary: formatParameterValue(mainValue.value, parameter, localization),
    hasValue: true,
    flag: getRangeFlag(mainValue.value, parameter),
    notes: values.length > 1 ? values.map(formatTimedValue) : [],
  };
}
