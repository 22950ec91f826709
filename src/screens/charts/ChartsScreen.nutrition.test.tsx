import { screen } from '@testing-library/react-native';
import { buildNutritionEntry, buildPrescription } from '../../../test/builders';
import { listMarks, renderWeekChart } from '../../../test/charts/chartDriver';
import { pressRadio } from '../../../test/userActions';

const prescription = buildPrescription({ weekdays: [1, 3, 4, 5] });
const prescriptionId = prescription.id;

beforeEach(() =>
  renderWeekChart('Parenteral', {
    prescriptions: [prescription],
    nutritionEntries: [
      buildNutritionEntry({
        prescriptionId,
        date: '2027-02-04',
        givenMl: 1800,
        kcal: 1440,
        prescribedKcal: 1600,
      }),
      buildNutritionEntry({ prescriptionId, date: '2027-02-05', givenMl: 0 }),
    ],
  }),
);

it('labels each state of a day differently', () => {
  const labels = screen
    .getAllByHintText('Opens this day')
    .map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));

  expect(labels).toEqual([
    'Wednesday 10 February, Due',
    'Tuesday 9 February, Not prescribed',
    'Monday 8 February, Not recorded',
    'Sunday 7 February, Not prescribed',
    'Saturday 6 February, Not prescribed',
    'Friday 5 February, 0 of 2,000 mL, Skipped, 0%',
    'Thursday 4 February, 1,800 of 2,000 mL, 90%',
  ]);
});

it('shows the unrecorded count beside the adherence of the period', () => {
  expect(screen.getByLabelText('Given of prescribed, 45%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not recorded, 1')).toBeOnTheScreen();
});

it('does not compare the recorded days with the length of the range', () => {
  expect(screen.getByLabelText('Recorded, 2 days')).toBeOnTheScreen();
});

it('counts the days off as 0 and says so', () => {
  expect(screen.getByText('360')).toBeOnTheScreen();
  expect(
    screen.getByText('Over 5 days · days off count as 0'),
  ).toBeOnTheScreen();
});

it('draws the volume given over the volume prescribed', () => {
  const [givenBar] = listMarks('bar-2027-02-04');
  const [prescribedBar] = listMarks('background-bar-2027-02-04');

  expect(givenBar.height / prescribedBar.height).toBeCloseTo(0.9);
});

it('charts the energy given against the energy prescribed', async () => {
  await pressRadio('Energy');

  expect(screen.getByText('1,440 of 1,600 kcal')).toBeOnTheScreen();
});
