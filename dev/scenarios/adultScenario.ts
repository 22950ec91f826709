import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import type { ParameterValue } from '../../src/domain/entities/parameter';
import type { QolEntry } from '../../src/domain/entities/qolEntry';
import { generateAdultAgenda } from './adultAgenda';
import { generateAdultIntakeOutputs } from './adultIntakeOutputs';
import { generateAdultNutrition } from './adultNutrition';
import {
  createEmptyDiary,
  createParameterValue,
  createPhoto,
  createQolEntry,
  createWeightAndTemperature,
} from './recordFactories';
import {
  createScenarioDay,
  listScenarioDays,
  type ScenarioDay,
} from './scenarioDays';

const DAY_COUNT = 90;
const FEVER_DAYS_AGO = 37;

const PHOTO_CAPTIONS: [daysAgo: number, caption: string | null][] = [
  [7, 'Line site, clean and dry'],
  [14, null],
  [28, 'Redness fading'],
  [35, 'Line site after the new dressing'],
  [37, 'Red around the line, called the team'],
  [63, 'Line site'],
];

const QOL_OVERRIDES_BY_DAYS_AGO: Record<number, Partial<QolEntry>> = {
  0: { fatigue: 2, pain: 1, sleep: 4, mood: 4, social: 3 },
  9: { fatigue: 4, sleep: 2, social: 2, notes: 'Thirsty and tired all day' },
  [FEVER_DAYS_AGO]: { fatigue: 5, pain: 3, mood: 2, social: 1 },
};

/** Falls faster in the last three weeks, to below the lower bound of 50 kg today. */
function computeWeightKg({ daysAgo, pickValue }: ScenarioDay): number {
  if (daysAgo === 0) {
    return 48;
  }
  const trendKg = 49.8 + Math.min(daysAgo, 21) * 0.05 + daysAgo * 0.01;
  return Number(trendKg.toFixed(1)) + pickValue([0, 0.1, 0.2]);
}

function generateParameterValues(days: ScenarioDay[]): ParameterValue[] {
  const weights = days
    .filter(day => day.daysAgo % 4 === 0)
    .map(day => createParameterValue(day, 'weight', computeWeightKg(day)));
  const temperatures = days
    .filter(day => day.daysAgo % 3 === 1)
    .map(day =>
      createParameterValue(
        day,
        'temperature',
        day.daysAgo === FEVER_DAYS_AGO
          ? 38.4
          : day.pickValue([36.5, 36.7, 36.8, 37.1]),
      ),
    );
  return [...weights, ...temperatures];
}

export function generateAdultScenario(now: Date): DiaryRecords {
  const days = listScenarioDays(now, DAY_COUNT);

  return {
    ...createEmptyDiary({
      alias: 'Camille',
      weightKg: 52,
      heightCm: 164,
      diagnosis: 'Short bowel syndrome',
      doctorName: 'Dr Moreau',
      usesPN: true,
      usesEN: false,
      enabledCategories: ['PN', 'drink', 'urine', 'stool', 'qol'],
      createdAt: createScenarioDay(now, DAY_COUNT - 1).getTimestamp('06:00'),
      minUrineMl: 800,
      maxStoolMl: 1500,
      maxOtherDrinksMl: 750,
      bowelAnatomy: 'End jejunostomy, 90 cm of small bowel, no colon',
      lineAndTube: 'Single-lumen tunnelled central line, right chest',
      allergies: 'Penicillin',
      // A number in the range that Ofcom reserves for fiction.
      teamPhone: '020 7946 0123',
      teamInstructions:
        'With a fever or shivers, stop the infusion and call us at any hour.',
    }),
    ...generateAdultNutrition(now, days),
    ...generateAdultAgenda(now, days),
    intakeOutputs: days.flatMap(generateAdultIntakeOutputs),
    qolEntries: days
      .filter(day => day.daysAgo % 3 !== 2)
      .map(day => createQolEntry(day, QOL_OVERRIDES_BY_DAYS_AGO[day.daysAgo])),
    parameters: createWeightAndTemperature({ low: 50, high: 70 }),
    parameterValues: generateParameterValues(days),
    collectionPeriods: [4, 32].map(daysAgo => ({
      id: `collection-${daysAgo}`,
      startAt: createScenarioDay(now, daysAgo).getTimestamp('08:00'),
      durationHours: 48,
    })),
    photos: PHOTO_CAPTIONS.map(([daysAgo, caption]) =>
      createPhoto(createScenarioDay(now, daysAgo), caption),
    ),
  };
}
