import { screen } from '@testing-library/react-native';
import { renderWeekChart } from '../../../test/charts/chartDriver';
import {
  buildValueOf,
  weight,
} from '../../../test/parameters/parameterFixtures';

it('states the bounds of a parameter', async () => {
  await renderWeekChart('Weight', {
    parameters: [weight],
    parameterValues: [buildValueOf(weight, 52)],
  });

  expect(screen.getByText('Your range: 50–70 kg')).toBeOnTheScreen();
});

it('keeps the values of an archived parameter', async () => {
  await renderWeekChart('Weight (archived)', {
    parameters: [{ ...weight, archived: true }],
    parameterValues: [buildValueOf(weight, 48)],
  });

  expect(
    screen.getByLabelText('Wednesday 10 February, 48 kg, Low'),
  ).toBeOnTheScreen();
});

it('lists only the days that have a value', async () => {
  await renderWeekChart('Weight', {
    parameters: [weight],
    parameterValues: [buildValueOf(weight, 52)],
  });

  expect(screen.getAllByHintText('Opens this day')).toHaveLength(1);
});
