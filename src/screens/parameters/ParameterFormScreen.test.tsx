import { screen } from '@testing-library/react-native';
import {
  buildValueOf,
  temperature,
  waist,
  weight,
} from '../../../test/parameters/parameterFixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressRadio, typeText } from '../../../test/userActions';

async function openList(records) {
  const app = await renderApp(records);
  await pressButton('Settings');
  await pressButton('Parameters');
  return app.services.parameters;
}

async function openNewForm(parameters = []) {
  const service = await openList({ parameters });
  await pressButton('Add parameter');
  return service;
}

async function openEditForm(parameter, values = []) {
  const service = await openList({
    parameters: [weight, parameter],
    parameterValues: values.map(value => buildValueOf(parameter, value)),
  });
  await pressButton(new RegExp(`^${parameter.name}`));
  await pressButton('Edit parameter');
  return service;
}

it('names the active parameters in Settings', async () => {
  await renderApp({
    parameters: [weight, temperature, { ...waist, archived: true }],
  });

  await pressButton('Settings');

  expect(screen.getByText('Weight, Temperature')).toBeOnTheScreen();
});

it('offers to add a parameter when there is none', async () => {
  await openList();

  expect(screen.getByText('No parameters yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add parameter' }),
  ).toBeOnTheScreen();
});

it('lists a new custom parameter', async () => {
  await openNewForm();

  await typeText('Name', 'Urine sodium');
  await typeText('Unit', 'mmol/L');
  await typeText('Low', '20');
  await pressButton('Save');

  expect(
    screen.getByLabelText(
      'Urine sodium, No value yet, Your range: at least 20 mmol/L',
    ),
  ).toBeOnTheScreen();
});

describe("typing a preset's name", () => {
  it('selects the preset and its unit', async () => {
    const service = await openNewForm();

    await typeText('Unit', 'lb');
    await typeText('Name', 'POIDS');
    await pressButton('Save');

    expect(await service.listParameters()).toMatchObject([
      { presetKey: 'weight', unit: 'kg' },
    ]);
  });

  it('edits the preset if it exists', async () => {
    const service = await openNewForm([weight]);

    await typeText('Name', 'weight');
    await typeText('High', '65');
    await pressButton('Save');

    expect(await service.listParameters()).toMatchObject([
      { id: 'weight', low: 50, high: 65 },
    ]);
  });

  it('restores the preset if it is archived', async () => {
    const service = await openNewForm([{ ...weight, archived: true }]);

    await typeText('Name', 'weight');
    await pressButton('Save');

    expect(await service.listParameters()).toMatchObject([
      { id: 'weight', archived: false },
    ]);
  });

  it('clears the preset’s defaults when the name is extended', async () => {
    const service = await openNewForm([weight]);

    await typeText('Name', 'Weight');
    await typeText('Name', 'Weight of bag');
    await pressButton('Save');

    expect(await service.listParameters()).toMatchObject([
      weight,
      { presetKey: null, unit: '', low: null, high: null },
    ]);
  });

  it('keeps a bound that was typed first', async () => {
    await openNewForm([weight]);

    await typeText('Low', '45');
    await typeText('Name', 'Weight');

    expect(screen.getByLabelText('Low')).toHaveDisplayValue('45');
  });
});

it.each([
  ['Name', 'poids', waist, /already have a parameter with this name/],
  ['Low', '39', temperature, /High cannot be below Low/],
  ['High', '100.4', temperature, /looks like °F/],
])(
  'refuses the %s "%s" with its cause',
  async (label, text, parameter, expectedError) => {
    await openEditForm(parameter);

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  },
);

describe('changing the unit', () => {
  it('converts the values and bounds of a temperature once confirmed', async () => {
    await openEditForm(temperature, [38.5]);

    await pressRadio('°F');
    await pressButton('Save');
    await pressButton('Convert');

    expect(screen.getByText('101.3 °F')).toBeOnTheScreen();
    expect(screen.getByText('Your range: up to 100.4 °F')).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const service = await openEditForm(temperature, [38.5]);

    await pressRadio('°F');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(await service.findParameter('temperature')).toEqual(temperature);
  });

  it('warns that the values of a custom parameter are not converted', async () => {
    await openEditForm(waist, [71]);

    await typeText('Unit', 'in');
    await pressButton('Save');

    expect(screen.getByText(/^71\scm would read 71\sin\./)).toBeOnTheScreen();
  });

  it('needs no confirmation without values', async () => {
    const service = await openEditForm(waist);

    await typeText('Unit', 'in');
    await pressButton('Save');

    expect(await service.findParameter('waist')).toMatchObject({ unit: 'in' });
  });
});
