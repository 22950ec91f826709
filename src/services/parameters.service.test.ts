import { createTestServices } from '../../test/createTestServices';
import {
  buildValueOf,
  temperature,
  waist,
  weight,
} from '../../test/parameters/parameterFixtures';

async function createService(parameterValues) {
  const { services, database } = await createTestServices({
    parameters: [weight, temperature, waist],
    parameterValues,
  });
  const service = services.parameters;
  const listNumbers = async ({ id }, limit = 10) =>
    (await service.listRecentValues(id, limit)).map(({ value }) => value);
  return { service, database, listNumbers };
}

it('lists the latest value on or before a date', async () => {
  const { service } = await createService([
    buildValueOf(weight, 52, '2027-02-01T08:00'),
    buildValueOf(weight, 51, '2027-02-09T08:00'),
  ]);

  const [overview] = await service.listOverviews('2027-02-05');

  expect(overview).toMatchObject({ latestValue: { value: 52 }, dayValues: [] });
});

it('orders the values of a day by time, not by entry', async () => {
  const { service } = await createService([
    buildValueOf(weight, 52, '2027-02-10T10:00'),
    buildValueOf(weight, 51, '2027-02-10T07:00'),
  ]);

  const [overview] = await service.listOverviews('2027-02-10');

  expect(overview.dayValues).toMatchObject([{ value: 51 }, { value: 52 }]);
});

it('lists the newest values up to a limit', async () => {
  const { listNumbers } = await createService(
    [1, 2, 3].map(day =>
      buildValueOf(weight, 50 + day, `2027-02-0${day}T08:00`),
    ),
  );

  expect(await listNumbers(weight, 2)).toEqual([53, 52]);
});

describe('a change of unit', () => {
  const values = [
    buildValueOf(temperature, 38),
    buildValueOf(weight, 8.456),
    buildValueOf(waist, 71),
  ];

  it('converts the values of a preset', async () => {
    const { service, listNumbers } = await createService(values);

    await service.saveParameter({ ...temperature, unit: '°F' });

    expect(await listNumbers(temperature)).toEqual([100.4]);
  });

  it('leaves the values of other parameters', async () => {
    const { service, listNumbers } = await createService(values);

    await service.saveParameter({ ...temperature, unit: '°F' });

    expect(await listNumbers(waist)).toEqual([71]);
  });

  it('converts nothing when saving the parameter fails', async () => {
    const { service, database, listNumbers } = await createService(values);
    database.failStatements(/insert into "parameters"/);

    await expect(
      service.saveParameter({ ...temperature, unit: '°F' }),
    ).rejects.toThrow();

    expect(await listNumbers(temperature)).toEqual([38]);
  });

  it('is the only change that rewrites values', async () => {
    const { service, listNumbers } = await createService(values);

    await service.saveParameter({ ...weight, low: 8 });

    expect(await listNumbers(weight)).toEqual([8.456]);
  });
});

it('does not delete a parameter that has another value', async () => {
  const values = [buildValueOf(weight, 52), buildValueOf(weight, 51)];
  const { service, listNumbers } = await createService(values);

  await expect(service.deleteParameterWithValue(values[0])).rejects.toThrow();

  expect(await listNumbers(weight)).toEqual([51, 52]);
});
