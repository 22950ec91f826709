import { buildParameter, buildParameterValue } from '../builders';

export const weight = buildParameter({ low: 50, high: 70 });

export const temperature = buildParameter({
  id: 'temperature',
  presetKey: 'temperature',
  name: 'Temperature',
  unit: '°C',
  high: 38,
});

export const fahrenheitTemperature = { ...temperature, unit: '°F', high: null };

export const waist = buildParameter({
  id: 'waist',
  presetKey: null,
  name: 'Waist',
  unit: 'cm',
});

/** `dateTime` is a winter wall-clock time in Paris. */
export function buildValueOf(parameter, value, dateTime = '2027-02-10T08:00') {
  return buildParameterValue({
    parameterId: parameter.id,
    value,
    at: `${dateTime}:00+01:00`,
  });
}
