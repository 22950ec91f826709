import { buildNutritionEntry, buildPrescription } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { computeMetricStatistics } from '../domain/summary/metricStatistics';
import { computePeriodAdherence } from '../domain/summary/periodSummary';

const PAST_WEEK = { from: '2027-02-01', to: '2027-02-07' };
const WEEK_TO_TODAY = { from: '2027-02-04', to: '2027-02-10' };
const FIVE_NIGHTS = [
  '2027-02-01',
  '2027-02-02',
  '2027-02-03',
  '2027-02-04',
  '2027-02-05',
];

async function loadPeriod(range, records) {
  const { services } = await createTestServices(records);
  return services.summaries.getPeriodSummary(range);
}

describe('PN averages', () => {
  const nutritionEntries = FIVE_NIGHTS.map(date =>
    buildNutritionEntry({ date }),
  );

  it('give 10 L a week for 2000 mL on five nights', async () => {
    const period = await loadPeriod(PAST_WEEK, { nutritionEntries });

    expect(computeMetricStatistics(period, 'PN').average * 7).toBeCloseTo(
      10_000,
    );
  });

  it('leave out scheduled nights that were not recorded', async () => {
    const period = await loadPeriod(PAST_WEEK, {
      nutritionEntries,
      prescriptions: [buildPrescription()],
    });

    expect(computeMetricStatistics(period, 'PN').dayCount).toBe(5);
  });

  it('start at the first entry', async () => {
    const period = await loadPeriod(PAST_WEEK, {
      nutritionEntries: [buildNutritionEntry({ date: '2027-02-06' })],
    });

    expect(computeMetricStatistics(period, 'PN').dayCount).toBe(2);
  });
});

describe('three nightly bags of 2000 mL, the second connected at 00:30', () => {
  function loadThreeDays(hoursStart) {
    const nutritionEntries = [
      ['2027-02-01', '20:00'],
      ['2027-02-03', '00:30'],
      ['2027-02-03', '20:00'],
    ].map(([date, time]) =>
      buildNutritionEntry({
        prescriptionId: 'lipid',
        date,
        startAt: `${date}T${time}:00+01:00`,
      }),
    );
    return loadPeriod(
      { from: '2027-02-01', to: '2027-02-03' },
      {
        prescriptions: [buildPrescription({ id: 'lipid', hoursStart })],
        nutritionEntries,
      },
    );
  }

  it('average 2000 mL a day', async () => {
    const period = await loadThreeDays('20:00');

    expect(computeMetricStatistics(period, 'PN').average).toBe(2000);
  });

  it('leave out the day without an entry when the prescription has no evening start', async () => {
    const period = await loadThreeDays(null);

    expect(computeMetricStatistics(period, 'PN').dayCount).toBe(2);
  });
});

it('leaves an unrecorded night out of the average when an extra feed follows at 05:30', async () => {
  const feed = { type: 'EN', prescriptionId: 'overnight', givenMl: 500 };
  const period = await loadPeriod(
    { from: '2027-02-01', to: '2027-02-03' },
    {
      prescriptions: [
        buildPrescription({ id: 'overnight', type: 'EN', hoursStart: '20:00' }),
      ],
      nutritionEntries: [
        buildNutritionEntry({ ...feed, date: '2027-02-01' }),
        buildNutritionEntry({ ...feed, date: '2027-02-03' }),
        buildNutritionEntry({
          type: 'EN',
          date: '2027-02-03',
          givenMl: 40,
          startAt: '2027-02-03T05:30:00+01:00',
        }),
      ],
    },
  );

  expect(computeMetricStatistics(period, 'EN').average).toBe(520);
});

describe('the PN energy average', () => {
  it.each([
    ['no bag', null],
    ['only one bag', 1600],
  ])(
    'is absent when %s of five nights has a known energy',
    async (_, firstKcal) => {
      const period = await loadPeriod(PAST_WEEK, {
        nutritionEntries: FIVE_NIGHTS.map((date, index) =>
          buildNutritionEntry({ date, kcal: index === 0 ? firstKcal : null }),
        ),
      });

      expect(computeMetricStatistics(period, 'pnEnergy')).toBeNull();
    },
  );

  it('counts a skipped bag without an energy as 0', async () => {
    const period = await loadPeriod(PAST_WEEK, {
      nutritionEntries: [
        buildNutritionEntry({ date: '2027-02-06', kcal: 1600 }),
        buildNutritionEntry({ date: '2027-02-07', givenMl: 0 }),
      ],
    });

    expect(computeMetricStatistics(period, 'pnEnergy').average).toBe(800);
  });

  it('leaves out a bag of unknown energy when there is no night off', async () => {
    const period = await loadPeriod(PAST_WEEK, {
      nutritionEntries: [
        buildNutritionEntry({ date: '2027-02-06', kcal: 1600 }),
        buildNutritionEntry({ date: '2027-02-07' }),
      ],
    });

    expect(computeMetricStatistics(period, 'pnEnergy').average).toBe(1600);
  });
});

describe('period adherence', () => {
  it('divides total given by total prescribed', async () => {
    const period = await loadPeriod(PAST_WEEK, {
      nutritionEntries: [
        buildNutritionEntry({
          date: '2027-02-01',
          prescribedMl: 3000,
          givenMl: 3000,
        }),
        buildNutritionEntry({
          date: '2027-02-02',
          prescribedMl: 1000,
          givenMl: 0,
        }),
      ],
    });

    expect(computePeriodAdherence(period, 'PN').adherencePercent).toBe(75);
  });

  it.each([
    ['leaves out today while doses are still due', 40, 50],
    ['leaves out today after a skipped first dose', 0, 50],
    ['includes today once its doses are given', 160, 75],
  ])('%s', async (_, todayMl, expectedPercent) => {
    const feed = { type: 'EN', prescriptionId: 'bolus', prescribedMl: 160 };
    const period = await loadPeriod(WEEK_TO_TODAY, {
      prescriptions: [
        buildPrescription({
          id: 'bolus',
          type: 'EN',
          volumeMl: 160,
          dosesPerDay: 4,
        }),
      ],
      nutritionEntries: [
        buildNutritionEntry({ ...feed, date: '2027-02-09', givenMl: 80 }),
        buildNutritionEntry({ ...feed, date: '2027-02-10', givenMl: todayMl }),
      ],
    });

    expect(computePeriodAdherence(period, 'EN').adherencePercent).toBe(
      expectedPercent,
    );
  });

  it("does not count today's due bag as unrecorded", async () => {
    const period = await loadPeriod(WEEK_TO_TODAY, {
      prescriptions: [buildPrescription()],
    });

    expect(computePeriodAdherence(period, 'PN').unrecordedCount).toBe(6);
  });
});
