import { buildProfile } from '../../test/builders';
import { buildReport, TODAY_ONLY } from '../../test/report/buildReport';
import { buildFluidOn } from '../../test/report/februaryRecords';

describe('nappies below the urine target', () => {
  const records = {
    profile: buildProfile({ minUrineMl: 300 }),
    intakeOutputs: [
      buildFluidOn(1, 'nappy', 200, { nappyContent: 'wet' }),
      buildFluidOn(1, 'nappy', 150, { nappyContent: 'stool' }),
    ],
  };

  it('are named in the exception', async () => {
    const { pages } = await buildReport(records);

    expect(pages[0]).toContain('▼ Urine with nappies 200 mL');
  });

  it('are flagged on the trend', async () => {
    const { pages } = await buildReport(records);

    expect(pages[0]).toContain('Urine with nappies, mL 0 300 ▼');
  });

  it('are flagged in the daily table', async () => {
    const { rows } = await buildReport(records);

    expect(rows).toContain('Mon 1 Feb | ▼ 200 | 2 | 350 | −350');
  });
});

it('prints the value of a target beside its line', async () => {
  const { pages } = await buildReport({
    profile: buildProfile({ minUrineMl: 800 }),
    intakeOutputs: [buildFluidOn(1, 'urine', 1400)],
  });

  expect(pages[0]).toContain('Urine, mL 0 1,500 800');
});

it('says that a low total omits an unweighed nappy', async () => {
  const { pages } = await buildReport({
    profile: buildProfile({ minUrineMl: 300 }),
    intakeOutputs: [120, null].map(volumeMl =>
      buildFluidOn(1, 'nappy', volumeMl, { nappyContent: 'wet' }),
    ),
  });

  expect(pages[0]).toContain('at least 300 mL · 1 entry without a volume');
});

it('gives the part of a day’s drinks that the limit applies to', async () => {
  const { text } = await buildReport({
    profile: buildProfile({ maxOtherDrinksMl: 500 }),
    intakeOutputs: [
      buildFluidOn(1, 'drink', 600, { drinkType: 'water' }),
      buildFluidOn(1, 'drink', 1000, { drinkType: 'rehydration' }),
    ],
  });

  expect(text).toContain('Mon 1 Feb 1,600 ▲ 600');
});

it('marks today’s urine below the target as a day in progress', async () => {
  const { text } = await buildReport({
    options: TODAY_ONLY,
    profile: buildProfile({ minUrineMl: 800 }),
    intakeOutputs: [buildFluidOn(10, 'urine', 200)],
  });

  expect(text).toContain('Wed 10 Feb 200 ¶ −200 ¶ Day in progress.');
});
