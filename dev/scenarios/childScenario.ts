import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import type {
  IntakeOutput,
  NappyContent,
} from '../../src/domain/entities/intakeOutput';
import type { ClockTime } from '../../src/domain/time/wallClock';
import { generateChildNutrition, HIGH_OUTPUT_DAYS_AGO } from './childNutrition';
import {
  createEmptyDiary,
  createEvent,
  createIntakeOutput,
  createParameterValue,
  createWeightAndTemperature,
} from './recordFactories';
import {
  createScenarioDay,
  listScenarioDays,
  type ScenarioDay,
} from './scenarioDays';

const DAY_COUNT = 60;
const AGE_DAYS = 440;
const NAPPY_DRY_WEIGHT_G = 25;

const NAPPY_CHANGES: [ClockTime, NappyContent][] = [
  ['03:10', 'wet'],
  ['07:15', 'mixed'],
  ['10:30', 'stool'],
  ['14:10', 'wet'],
  ['18:40', 'mixed'],
  ['22:45', 'wet'],
];

function generateIntakeOutputs(day: ScenarioDay): IntakeOutput[] {
  const hasHighOutput = HIGH_OUTPUT_DAYS_AGO.includes(day.daysAgo);
  const nappies = NAPPY_CHANGES.map(([time, nappyContent]) => {
    const volumeMl =
      day.pickValue([110, 120, 145, 160, 175]) + (hasHighOutput ? 30 : 0);
    return createIntakeOutput(day, time, {
      kind: 'nappy',
      nappyContent,
      volumeMl,
      nappyWeightG: volumeMl + NAPPY_DRY_WEIGHT_G,
      nappyDryWeightG: NAPPY_DRY_WEIGHT_G,
    });
  });
  const flushes = ['09:20', '13:20', '17:20', '20:20'].map(time =>
    createIntakeOutput(day, time, {
      kind: 'drink',
      drinkType: 'tubeFlush',
      volumeMl: 5,
    }),
  );
  const drink = createIntakeOutput(day, '11:30', {
    kind: 'drink',
    drinkType: 'rehydration',
    volumeMl: day.pickValue([20, 30, 30]),
  });
  const vomits = (hasHighOutput ? ['09:45', '13:40'] : []).map(time =>
    createIntakeOutput(day, time, {
      kind: 'vomit',
      volumeMl: day.pickValue([30, 40]),
      notes: 'Soon after the feed',
    }),
  );
  return [...nappies, ...flushes, drink, ...vomits];
}

export function generateChildScenario(now: Date): DiaryRecords {
  const days = listScenarioDays(now, DAY_COUNT);
  const firstDay = createScenarioDay(now, DAY_COUNT - 1);

  return {
    ...createEmptyDiary({
      alias: 'Noé',
      birthDate: createScenarioDay(now, AGE_DAYS).date,
      weightKg: 8.5,
      heightCm: 75,
      diagnosis: 'Short bowel syndrome after necrotising enterocolitis',
      doctorName: 'Dr Okafor',
      usesPN: true,
      usesEN: true,
      enabledCategories: ['PN', 'EN', 'IV', 'drink', 'nappy', 'vomit'],
      createdAt: firstDay.getTimestamp('03:00'),
      nappyDryWeightG: NAPPY_DRY_WEIGHT_G,
      bowelAnatomy: '35 cm of small bowel joined to the colon',
      lineAndTube: 'Tunnelled central line; 12 Fr gastrostomy button',
      allergies: 'Cow’s milk protein',
      teamPhone: '020 7946 0456',
      teamInstructions: 'With a fever, come straight to the children’s ward.',
    }),
    ...generateChildNutrition(days, firstDay.date),
    intakeOutputs: days.flatMap(generateIntakeOutputs),
    parameters: createWeightAndTemperature({ low: null, high: null }),
    parameterValues: days
      .filter(day => day.daysAgo % 3 === 0)
      .flatMap(day => [
        createParameterValue(day, 'weight', 9 - day.daysAgo * 0.008),
        createParameterValue(
          day,
          'temperature',
          day.pickValue([36.6, 36.9, 37.2]),
        ),
      ]),
    events: [
      createEvent(createScenarioDay(now, -6), '09:30', {
        kind: 'appointment',
        title: 'Children’s nutrition clinic',
        suggestionKey: 'clinic',
        repeat: 'none',
        reminderMin: 60,
      }),
    ],
  };
}
