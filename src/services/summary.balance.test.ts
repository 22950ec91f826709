import {
  buildActiveInfusion,
  buildIntakeOutput,
  buildNutritionEntry,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const urine = buildIntakeOutput({ kind: 'urine', volumeMl: 1200 });

async function summarizeToday(records) {
  const { services } = await createTestServices(records);
  return services.summaries.getDailySummary('2027-02-10');
}

describe('fluid balance', () => {
  it('subtracts output from intake', async () => {
    const { balance } = await summarizeToday({
      nutritionEntries: [buildNutritionEntry({ givenMl: 1800 })],
      intakeOutputs: [
        buildIntakeOutput({ volumeMl: 500 }),
        urine,
        buildIntakeOutput({ kind: 'stool', volumeMl: 300 }),
      ],
    });

    expect(balance).toEqual({
      inMl: 2300,
      outMl: 1500,
      balanceMl: 800,
      partialReasons: [],
    });
  });

  it('is absent when no volume is recorded', async () => {
    const { balance } = await summarizeToday({
      intakeOutputs: [buildIntakeOutput({ kind: 'stool', volumeMl: null })],
    });

    expect(balance).toBeNull();
  });

  it('subtracts vomit', async () => {
    const { balance } = await summarizeToday({
      intakeOutputs: [buildIntakeOutput({ kind: 'vomit', volumeMl: 150 })],
    });

    expect(balance.balanceMl).toBe(-150);
  });

  it('counts a mixed nappy once', async () => {
    const { balance } = await summarizeToday({
      intakeOutputs: [
        buildIntakeOutput({
          kind: 'nappy',
          nappyContent: 'mixed',
          volumeMl: 120,
        }),
      ],
    });

    expect(balance.outMl).toBe(120);
  });

  it('counts an entry on the date where it was recorded', async () => {
    const { balance } = await summarizeToday({
      intakeOutputs: [buildIntakeOutput({ at: '2027-02-10T01:00:00+09:00' })],
    });

    expect(balance.inMl).toBe(250);
  });
});

describe('IV fluids beside a full PN bag', () => {
  const nutritionEntries = [
    buildNutritionEntry(),
    buildNutritionEntry({ type: 'IV', prescribedMl: 0, givenMl: 1000 }),
  ];

  it('add to the intake', async () => {
    expect((await summarizeToday({ nutritionEntries })).balance.inMl).toBe(
      3000,
    );
  });

  it('leave PN adherence at 100%', async () => {
    expect(
      (await summarizeToday({ nutritionEntries })).nutrition.PN
        .adherencePercent,
    ).toBe(100);
  });
});

describe('partial balance', () => {
  it.each([
    ['noUrine', { intakeOutputs: [buildIntakeOutput()] }],
    [
      'unrecordedNutrition',
      { intakeOutputs: [urine], prescriptions: [buildPrescription()] },
    ],
    [
      'runningInfusion',
      { intakeOutputs: [urine], activeInfusions: [buildActiveInfusion()] },
    ],
  ])('has the reason %s', async (expectedReason, records) => {
    expect((await summarizeToday(records)).balance.partialReasons).toEqual([
      expectedReason,
    ]);
  });

  it('treats a recorded 0 mL of urine as a value', async () => {
    const { balance } = await summarizeToday({
      intakeOutputs: [buildIntakeOutput({ kind: 'urine', volumeMl: 0 })],
    });

    expect(balance.partialReasons).toEqual([]);
  });
});
