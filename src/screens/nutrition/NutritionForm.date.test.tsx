import { screen } from '@testing-library/react-native';
import { buildPrescription } from '../../../test/builders';
import {
  buildOvernightEntry,
  listStoredNutritionEntries,
  overnightPrescription,
} from '../../../test/nutrition/nutritionFixtures';
import { openPnForm } from '../../../test/nutrition/openPnForm';
import {
  pickDate,
  pressButton,
  pressRadio,
  typeText,
} from '../../../test/userActions';

describe('the date', () => {
  const changedOnTenth = [
    { ...overnightPrescription, endDate: '2027-02-09' },
    buildPrescription({ id: 'new', volumeMl: 1500, startDate: '2027-02-10' }),
  ];

  it('selects the prescription that was effective then', async () => {
    await openPnForm({ prescriptions: changedOnTenth });
    await pickDate('Date', '2027-02-02');

    expect(screen.getByLabelText('Prescribed')).toHaveDisplayValue('2000');
  });

  it('gives a moved entry the prescription that was effective then', async () => {
    const app = await openPnForm({
      prescriptions: changedOnTenth,
      nutritionEntries: [
        buildOvernightEntry({
          prescriptionId: 'new',
          prescribedMl: 1500,
          givenMl: 1500,
        }),
      ],
    });
    await pressButton('Already recorded');
    await pickDate('Date', '2027-02-09');
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app, '2027-02-09')).toMatchObject([
      { prescriptionId: 'lipid', prescribedMl: 2000, givenMl: 1500 },
    ]);
  });

  it('keeps a typed volume when it changes', async () => {
    await openPnForm({ prescriptions: changedOnTenth });
    await typeText('Given', '1800');
    await pressRadio('Last night');

    expect(screen.getByLabelText('Given')).toHaveDisplayValue('1800');
  });

  it('becomes yesterday, with the prescribed hours, for "Last night"', async () => {
    const app = await openPnForm();
    await pressRadio('Last night');
    await pressButton('Save');

    expect(await listStoredNutritionEntries(app, '2027-02-09')).toMatchObject([
      {
        startAt: '2027-02-09T20:00:00+01:00',
        endAt: '2027-02-10T08:00:00+01:00',
      },
    ]);
  });

  it('has no "Last night" once yesterday is recorded', async () => {
    await openPnForm({
      nutritionEntries: [buildOvernightEntry({ date: '2027-02-09' })],
    });

    expect(screen.queryByRole('radio', { name: 'Last night' })).toBeNull();
  });

  it.each([
    ['2027-10-31T12:00:00+01:00', '13 h'],
    ['2027-03-28T12:00:00+02:00', '11 h'],
  ])('gives the night before %s a duration of %s', async (now, duration) => {
    await openPnForm({ now });
    await pressRadio('Last night');

    expect(
      screen.getByText(`${duration} · counts on Saturday`),
    ).toBeOnTheScreen();
  });
});
