import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { listStoredIntakeOutputs } from '../../../test/today/todayDriver';
import { pressButton, pressRadio, typeText } from '../../../test/userActions';

it.each([
  ['1,5', 'Enter a whole number, such as 250'],
  ['-20', 'Enter a whole number, such as 250'],
  ['5001', 'Enter a volume from 0 to 5,000 mL'],
  ['', 'Please fill this in'],
])('refuses "%s" with a field error', async (text, expectedError) => {
  const app = await renderApp();
  await pressButton('Add urine');
  await typeText('Volume', text);
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(await listStoredIntakeOutputs(app)).toEqual([]);
});

it.each([
  [52, '250 mL', '300'],
  [9, '10 mL', '15'],
])(
  'at %i kg, steps from the preset %s to %s',
  async (weightKg, preset, expectedText) => {
    await renderApp({ profile: buildProfile({ weightKg }) });
    await pressButton('Add a drink');
    await pressRadio(preset);
    await pressButton('Increase volume');

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue(expectedText);
  },
);

describe('an optional volume', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Add a stool');
  });

  it('is cleared by pressing its preset again', async () => {
    await pressRadio('300 mL');
    await pressRadio('300 mL');

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('');
  });

  it('steps down to empty, not to 0', async () => {
    await typeText('Volume', '50');
    await pressButton('Decrease volume');

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('');
  });
});
