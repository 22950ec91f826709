import { buildIntakeOutput, buildProfile } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const TODAY = '2027-02-10';
const YESTERDAY = '2027-02-09';

async function getTargetStatuses(date, entries) {
  const { services } = await createTestServices({
    profile: buildProfile({
      minUrineMl: 800,
      maxStoolMl: 1500,
      maxOtherDrinksMl: 500,
    }),
    intakeOutputs: entries.map(entry =>
      buildIntakeOutput({ at: `${date}T09:00:00+01:00`, ...entry }),
    ),
  });
  return (await services.summaries.getDailySummary(date)).targets;
}

describe('a urine target of 800 mL', () => {
  it('flags a finished day of 720 mL', async () => {
    const { urine } = await getTargetStatuses(YESTERDAY, [
      { kind: 'urine', volumeMl: 720 },
    ]);

    expect(urine.flag).toBe('low');
  });

  it('does not flag exactly 800 mL', async () => {
    const { urine } = await getTargetStatuses(YESTERDAY, [
      { kind: 'urine', volumeMl: 800 },
    ]);

    expect(urine.flag).toBeNull();
  });

  it('does not flag the unfinished day', async () => {
    const { urine } = await getTargetStatuses(TODAY, [
      { kind: 'urine', volumeMl: 200 },
    ]);

    expect(urine.flag).toBeNull();
  });

  it('does not flag a day with no record', async () => {
    const { urine } = await getTargetStatuses(YESTERDAY, []);

    expect(urine.flag).toBeNull();
  });

  it('counts wet and mixed nappies', async () => {
    const { urine } = await getTargetStatuses(YESTERDAY, [
      { kind: 'nappy', nappyContent: 'wet', volumeMl: 500 },
      { kind: 'nappy', nappyContent: 'mixed', volumeMl: 300 },
      { kind: 'nappy', nappyContent: 'stool', volumeMl: 100 },
    ]);

    expect(urine.countedMl).toBe(800);
  });
});

describe('a maximum', () => {
  it('is flagged as soon as today exceeds it', async () => {
    const { stool } = await getTargetStatuses(TODAY, [
      { kind: 'stool', volumeMl: 1501 },
    ]);

    expect(stool.flag).toBe('high');
  });

  it('on drinks excludes rehydration solution', async () => {
    const { drink } = await getTargetStatuses(TODAY, [
      { drinkType: 'rehydration', volumeMl: 1000 },
      { drinkType: 'tea', volumeMl: 400 },
    ]);

    expect(drink).toMatchObject({ targetMl: 500, countedMl: 400, flag: null });
  });
});
