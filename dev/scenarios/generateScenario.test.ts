import { createTestServices } from '../../test/createTestServices';
import { generateScenario } from './generateScenario';

const FRIDAY_EVENING = '2027-01-08T19:12:00+01:00';
const FRIDAY_NIGHT = '2027-01-08T00:30:00+01:00';

it('gives the adult a balance of +800 mL on Friday evening', async () => {
  const { services } = await createTestServices({
    now: FRIDAY_EVENING,
    ...generateScenario('adult', new Date(FRIDAY_EVENING)),
  });

  const { balance } = await services.summaries.getDailySummary('2027-01-08');

  expect(balance.balanceMl).toBe(800);
});

it.each(['adult', 'child', 'tenYears'])(
  'records nothing in the future for %s',
  name => {
    const now = new Date(FRIDAY_NIGHT);
    const records = generateScenario(name, now, 30);

    const times = [
      ...records.intakeOutputs.map(entry => entry.at),
      ...records.parameterValues.map(value => value.at),
      ...records.nutritionEntries.flatMap(entry => [
        entry.startAt,
        entry.endAt,
      ]),
      ...records.eventOutcomes.map(outcome => outcome.occurrenceAt),
      ...records.photos.map(photo => photo.takenAt),
    ];

    expect(times.filter(time => new Date(time) > now)).toEqual([]);
  },
);

it('has an infusion running during the night', () => {
  const { activeInfusions } = generateScenario('adult', new Date(FRIDAY_NIGHT));

  expect(activeInfusions).toMatchObject([
    {
      product: 'Aqueous bag',
      startAt: '2027-01-07T20:00:00+01:00',
      expectedDurationMin: 720,
    },
  ]);
});

it('generates the same recent entries for any day count', () => {
  const month = generateScenario('tenYears', new Date(FRIDAY_EVENING), 30);
  const quarter = generateScenario('tenYears', new Date(FRIDAY_EVENING), 90);

  expect(
    quarter.intakeOutputs.filter(entry => entry.at >= '2026-12-10'),
  ).toEqual(month.intakeOutputs);
});
