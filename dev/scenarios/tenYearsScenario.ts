import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import type { IntakeOutput } from '../../src/domain/entities/intakeOutput';
import type { Photo } from '../../src/domain/entities/photo';
import { WEEKDAYS } from '../../src/domain/time/localDate';
import type { ClockTime } from '../../src/domain/time/wallClock';
import {
  createDoneOutcome,
  createEmptyDiary,
  createEvent,
  createIntakeOutput,
  createNutritionEntry,
  createParameterValue,
  createPhoto,
  createPrescription,
  createQolEntry,
  createWeightAndTemperature,
} from './recordFactories';
import {
  createScenarioDay,
  listScenarioDays,
  type ScenarioDay,
} from './scenarioDays';

export const TEN_YEARS_DAY_COUNT = 3650;

const TEN_YEARS_PHOTO_COUNT = 1000;

/** Every half hour from 03:00 to 22:30. */
const ENTRY_TIMES: ClockTime[] = Array.from({ length: 40 }, (_, index) => {
  const hour = String(3 + Math.floor(index / 2)).padStart(2, '0');
  return index % 2 === 0 ? `${hour}:00` : `${hour}:30`;
});

const DAILY_SERIES: [time: ClockTime, title: string][] = [
  ['07:00', 'Morning tablets'],
  ['08:00', 'Disconnect'],
  ['08:15', 'Line lock'],
  ['09:00', 'Change stoma bag'],
  ['12:00', 'Midday tablets'],
  ['15:00', 'Mix rehydration solution'],
  ['17:00', 'Injection'],
  ['18:00', 'Take the bag out'],
  ['20:00', 'Connect'],
  ['22:00', 'Bedtime tablets'],
];

function generateIntakeOutputs(day: ScenarioDay): IntakeOutput[] {
  return ENTRY_TIMES.map(time =>
    createIntakeOutput(day, time, {
      ...day.pickValue([
        { kind: 'drink', drinkType: 'water' },
        { kind: 'drink', drinkType: 'rehydration' },
        { kind: 'urine' },
        { kind: 'urine' },
        { kind: 'stool', bristol: 6 },
        { kind: 'stool', bristol: 7 },
      ] as const),
      volumeMl: day.pickValue([50, 100, 100, 150]),
    }),
  );
}

function generatePhotos(now: Date, dayCount: number): Photo[] {
  const intervalDays = TEN_YEARS_DAY_COUNT / TEN_YEARS_PHOTO_COUNT;
  return Array.from(
    { length: TEN_YEARS_PHOTO_COUNT },
    (_, index) => 1 + Math.floor(index * intervalDays),
  )
    .filter(daysAgo => daysAgo < dayCount)
    .map(daysAgo => createPhoto(createScenarioDay(now, daysAgo), 'Line site'));
}

/** A smaller `dayCount` yields the same records for the days that it covers. */
export function generateTenYearsScenario(
  now: Date,
  dayCount = TEN_YEARS_DAY_COUNT,
): DiaryRecords {
  const days = listScenarioDays(now, dayCount);
  const firstDay = createScenarioDay(now, dayCount - 1);
  const prescription = createPrescription({
    id: 'lipid',
    type: 'PN',
    product: 'Lipid bag',
    volumeMl: 2000,
    kcal: 1600,
    weekdays: WEEKDAYS,
    hoursStart: '20:00',
    hoursEnd: '08:00',
    startDate: firstDay.date,
  });
  const events = DAILY_SERIES.map(([time, title]) =>
    createEvent(firstDay, time, {
      kind: 'treatment',
      title,
      repeat: 'daily',
      reminderMin: 0,
    }),
  );

  return {
    ...createEmptyDiary({
      alias: 'Alex',
      weightKg: 60,
      diagnosis: 'Short bowel syndrome',
      usesPN: true,
      usesEN: false,
      enabledCategories: ['PN', 'drink', 'urine', 'stool', 'qol'],
      createdAt: firstDay.getTimestamp('00:00'),
    }),
    prescriptions: [prescription],
    nutritionEntries: days.map(day => createNutritionEntry(day, prescription)),
    intakeOutputs: days.flatMap(generateIntakeOutputs),
    qolEntries: days.map(day => createQolEntry(day)),
    parameters: createWeightAndTemperature({ low: 55, high: 70 }),
    parameterValues: days.flatMap(day => [
      createParameterValue(
        day,
        'weight',
        day.pickValue([59.8, 60, 60.1, 60.3]),
      ),
      createParameterValue(
        day,
        'temperature',
        day.pickValue([36.5, 36.8, 37.1]),
      ),
    ]),
    events,
    eventOutcomes: days.flatMap(day =>
      events.map(event => createDoneOutcome(day, event)),
    ),
    photos: generatePhotos(now, dayCount),
  };
}
