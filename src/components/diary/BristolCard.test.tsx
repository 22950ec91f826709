import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { listStoredIntakeOutputs } from '../../../test/today/todayDriver';
import { pressButton, pressRadio } from '../../../test/userActions';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressButton('Add a stool');
  await pressRadio(/^Type 6/);
});

it('gives each of the seven types a role and a meaning', () => {
  expect(screen.getAllByRole('radio', { name: /^Type \d: \w+/ })).toHaveLength(
    7,
  );
});

it('tells a screen reader which type is selected', () => {
  expect(
    screen.getByRole('radio', { name: /^Type \d/, checked: true }),
  ).toHaveAccessibleName('Type 6: mushy, with no firm shape');
});

it('saves a type without a volume', async () => {
  await pressButton('Save');

  expect(await listStoredIntakeOutputs(app)).toMatchObject([
    { bristol: 6, volumeMl: null },
  ]);
});

it('clears the type when it is pressed again', async () => {
  await pressRadio(/^Type 6/);
  await pressButton('Save');

  expect(await listStoredIntakeOutputs(app)).toMatchObject([{ bristol: null }]);
});
