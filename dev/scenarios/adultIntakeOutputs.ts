import type {
  DrinkType,
  IntakeOutput,
} from '../../src/domain/entities/intakeOutput';
import type { ClockTime } from '../../src/domain/time/wallClock';
import { createIntakeOutput } from './recordFactories';
import type { ScenarioDay } from './scenarioDays';

type DayLog = {
  drinks: [time: ClockTime, volumeMl: number, drinkType: DrinkType][];
  urine: [time: ClockTime, volumeMl: number][];
  stools: [
    time: ClockTime,
    volumeMl: number,
    bristol: number,
    notes?: string,
  ][];
};

const EMPTY_LOG: DayLog = { drinks: [], urine: [], stools: [] };

const LOG_OVERRIDES_BY_DAYS_AGO: Record<number, Partial<DayLog>> = {
  0: {
    drinks: [
      ['09:10', 250, 'tea'],
      ['19:05', 250, 'rehydration'],
    ],
    urine: [
      ['07:30', 450],
      ['12:20', 350],
      ['17:40', 400],
    ],
    stools: [['14:05', 300, 6]],
  },
  9: {
    urine: [
      ['07:45', 320],
      ['14:30', 200],
      ['21:15', 200],
    ],
    stools: [
      ['08:40', 450, 7, 'Very watery after eating out'],
      ['13:50', 500, 7],
      ['20:30', 400, 7],
    ],
  },
  19: EMPTY_LOG,
  20: EMPTY_LOG,
  23: {
    urine: [
      ['07:20', 360],
      ['13:10', 200],
      ['20:50', 200],
    ],
  },
  47: { urine: [] },
};

function generateUsualLog({ pickValue }: ScenarioDay): DayLog {
  function pickTime(hour: string): ClockTime {
    return `${hour}:${pickValue(['05', '10', '20', '35', '40', '55'])}`;
  }

  return {
    drinks: [
      [pickTime('08'), 150, 'tea'],
      [pickTime('11'), pickValue([200, 300, 350, 400, 500]), 'rehydration'],
      [pickTime('13'), 250, 'water'],
      [pickTime('16'), 150, pickValue(['tea', 'tea', 'coffee', 'soup'])],
    ],
    urine: [
      [pickTime('06'), pickValue([300, 350, 400, 450])],
      [pickTime('10'), pickValue([200, 300])],
      [pickTime('15'), pickValue([200, 250, 300])],
      [pickTime('21'), pickValue([200, 300])],
    ],
    stools: ['09', '14', '20'].map(hour => [
      pickTime(hour),
      pickValue([200, 200, 250, 300, 300]),
      pickValue([6, 6, 7]),
    ]),
  };
}

export function generateAdultIntakeOutputs(day: ScenarioDay): IntakeOutput[] {
  const { drinks, urine, stools } = {
    ...generateUsualLog(day),
    ...LOG_OVERRIDES_BY_DAYS_AGO[day.daysAgo],
  };

  return [
    ...drinks.map(([time, volumeMl, drinkType]) =>
      createIntakeOutput(day, time, { kind: 'drink', volumeMl, drinkType }),
    ),
    ...urine.map(([time, volumeMl]) =>
      createIntakeOutput(day, time, { kind: 'urine', volumeMl }),
    ),
    ...stools.map(([time, volumeMl, bristol, notes]) =>
      createIntakeOutput(day, time, {
        kind: 'stool',
        volumeMl,
        bristol,
        notes,
      }),
    ),
  ];
}
