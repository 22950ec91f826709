import { buildIntakeOutput, buildProfile } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { addIntakeOutputToSummary } from '../domain/summary/dailySummary';

const TODAY = '2027-02-10';

const profile = buildProfile({
  minUrineMl: 800,
  maxStoolMl: 500,
  maxOtherDrinksMl: 400,
});

it.each([
  ['a drink that passes its target', { drinkType: 'water', volumeMl: 250 }],
  ['a rehydration drink', { drinkType: 'rehydration', volumeMl: 250 }],
  ['the first urine of the day', { kind: 'urine', volumeMl: 300 }],
  ['a stool without a volume', { kind: 'stool', volumeMl: null }],
  ['a wet nappy', { kind: 'nappy', nappyContent: 'wet', volumeMl: 60 }],
])('counts %s as a reload does', async (_description, fields) => {
  const { services } = await createTestServices({
    profile,
    intakeOutputs: [
      buildIntakeOutput({ drinkType: 'water', volumeMl: 200 }),
      buildIntakeOutput({ kind: 'stool', volumeMl: 300 }),
    ],
  });
  const summary = await services.summaries.getDailySummary(TODAY);
  const entry = await services.diary.addFromTemplate(buildIntakeOutput(fields));
  const { totals, balance, targets } =
    await services.summaries.getDailySummary(TODAY);

  expect(addIntakeOutputToSummary(summary, entry, profile)).toMatchObject({
    totals,
    balance,
    targets,
  });
});
