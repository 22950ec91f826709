import { screen } from '@testing-library/react-native';
import {
  temperature,
  weight,
} from '../../../test/parameters/parameterFixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressRadio, typeText } from '../../../test/userActions';

async function saveValue(text) {
  await typeText('Value', text);
  await pressButton('Save');
}

async function openFromAddButton(parameters) {
  const app = await renderApp({ parameters });
  await pressButton('Add entry');
  await pressButton('Measurement');
  return app.services.parameters;
}

it('stores 38,6 as 38.6 and flags it High', async () => {
  await renderApp({ parameters: [temperature] });

  await pressButton('Add a value: Temperature');
  await saveValue('38,6');
  await pressButton('Back');

  expect(
    screen.getByLabelText(/38\.6\s°C, Your range.*, High$/),
  ).toBeOnTheScreen();
});

it('undoes an added value', async () => {
  await renderApp({ parameters: [weight] });
  await pressButton('Add a value: Weight');
  await saveValue('52');

  await pressButton('Undo');

  expect(screen.getByLabelText(/^Weight, No value yet/)).toBeOnTheScreen();
});

it('adds to the day that Today shows', async () => {
  const app = await renderApp({
    parameters: [weight],
    now: '2027-02-10T12:00:00+01:00',
  });

  await pressButton('Previous day');
  await pressButton('Add a value: Weight');
  await saveValue('52');

  expect(
    await app.services.parameters.listRecentValues('weight', 2),
  ).toMatchObject([{ at: '2027-02-09T12:00:00+01:00' }]);
});

it('shows a new weight on the profile', async () => {
  await renderApp({ parameters: [weight] });
  await pressButton('Add a value: Weight');
  await saveValue('8.45');

  await pressButton('Settings');

  expect(screen.getByText('8.45 kg')).toBeOnTheScreen();
});

describe('from the add button', () => {
  it('selects the only active parameter', async () => {
    await openFromAddButton([weight]);

    expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
  });

  it('asks which of several parameters was measured', async () => {
    await openFromAddButton([weight, temperature]);

    await saveValue('38.6');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Choose what you measured/,
    );
  });

  it('adds a preset with its first value', async () => {
    const service = await openFromAddButton([]);

    await pressRadio('Heart rate');
    await saveValue('72');

    expect(await service.listOverviews('2027-02-10')).toMatchObject([
      {
        parameter: { presetKey: 'heartRate', unit: 'bpm' },
        latestValue: { value: 72 },
      },
    ]);
  });

  it('removes that preset when the value is undone', async () => {
    const service = await openFromAddButton([]);
    await pressRadio('Heart rate');
    await saveValue('72');

    await pressButton('Undo');

    expect(await service.listParameters()).toEqual([]);
  });

  it('keeps the typed value while a custom parameter is created', async () => {
    const service = await openFromAddButton([]);
    await typeText('Value', '71');

    await pressButton('Something else');
    await typeText('Name', 'Waist');
    await pressButton('Save');
    await pressButton('Save');

    expect(await service.listOverviews('2027-02-10')).toMatchObject([
      { parameter: { name: 'Waist' }, latestValue: { value: 71 } },
    ]);
  });
});
