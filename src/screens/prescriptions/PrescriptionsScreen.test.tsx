import { screen } from '@testing-library/react-native';
import { buildPrescription } from '../../../test/builders';
import { overnightPrescription } from '../../../test/nutrition/nutritionFixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function openList(prescriptions) {
  await renderApp({ prescriptions });
  await pressButton('Settings');
  await pressButton('Prescriptions');
}

it('has an empty state', async () => {
  await openList([]);

  expect(screen.getByText('No prescriptions yet')).toBeOnTheScreen();
});

it('shows the weekly volume', async () => {
  await openList([{ ...overnightPrescription, weekdays: [1, 2, 3, 4, 5] }]);

  expect(screen.getByText('10')).toBeOnTheScreen();
  expect(screen.getByText('L over 5 nights')).toBeOnTheScreen();
});

it('names the scheduled days for a screen reader', async () => {
  await openList([{ ...overnightPrescription, weekdays: [1, 3] }]);

  expect(screen.getByLabelText('Mon, Wed')).toBeOnTheScreen();
});

it.each([
  ['Active', { endDate: '2027-02-10' }],
  ['Upcoming', { startDate: '2027-02-11' }],
  ['Ended', { endDate: '2027-02-09' }],
])('shows the status %s for %j', async (expectedStatus, dates) => {
  await openList([buildPrescription(dates)]);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it('shows older ended prescriptions on request', async () => {
  await openList(
    [1, 2, 3].map(() => buildPrescription({ endDate: '2027-02-05' })),
  );
  await pressButton('Show older prescriptions (1)');

  expect(screen.getAllByText('Ended')).toHaveLength(3);
});
