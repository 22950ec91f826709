import {
  buildValueOf,
  waist,
  weight,
} from '../../../test/parameters/parameterFixtures';
import { createValueFormSchema, getParameterKey } from './valueForm';

function parseForm(
  parameter,
  fields,
  { editedValue = null, now = '2027-02-10T12:00:00+01:00' } = {},
) {
  const schema = createValueFormSchema({
    parameters: [parameter],
    editedValue,
    getCurrentTime: () => new Date(now),
  });
  return schema.safeParse({
    parameterKey: getParameterKey(parameter),
    value: '52',
    date: '2027-02-10',
    time: '08:00',
    ...fields,
  });
}

it('rounds a weight to 10 g', () => {
  expect(parseForm(weight, { value: '8,456' }).data.value).toBe(8.46);
});

it('keeps a more precise weight that was not edited', () => {
  const editedValue = buildValueOf(weight, 8.456);

  expect(
    parseForm(weight, { value: '8.456' }, { editedValue }).data.value,
  ).toBe(8.456);
});

it('accepts a negative value for a custom parameter', () => {
  expect(parseForm(waist, { value: '-2.125' }).data.value).toBe(-2.125);
});

it.each([
  ['value', '8450', 'validation.weightRange'],
  ['value', '0', 'validation.weightRange'],
  ['value', '', 'validation.required'],
  ['time', '12:06', 'validation.futureTime'],
  ['parameterKey', '', 'parameters.errors.noParameter'],
])('refuses a weight whose %s is "%s"', (field, text, message) => {
  expect(parseForm(weight, { [field]: text }).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it('keeps an unchanged time that is ahead of the phone’s clock', () => {
  const editedValue = buildValueOf(weight, 52, '2027-02-10T13:00');

  expect(parseForm(weight, { time: '13:00' }, { editedValue }).data.at).toBe(
    '2027-02-10T13:00:00+01:00',
  );
});

it('records the current instant in the hour that daylight saving repeats', () => {
  const now = '2027-10-31T02:15:00+01:00';

  expect(
    parseForm(weight, { date: '2027-10-31', time: '02:15' }, { now }).data.at,
  ).toBe(now);
});
