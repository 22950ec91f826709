import {
  addDaysToDate,
  getWeekday,
  toLocalDate,
  type LocalDate,
} from '../../src/domain/time/localDate';
import { toTimestamp, type Timestamp } from '../../src/domain/time/timestamp';
import {
  joinDateAndTime,
  parseWallClockTime,
  type ClockTime,
} from '../../src/domain/time/wallClock';

export type ScenarioDay = {
  date: LocalDate;
  /** 0 for today. */
  daysAgo: number;
  weekday: number;
  getTimestamp(time: ClockTime): Timestamp;
  /** Seeded by `daysAgo`, so a day's content does not depend on the length of the history. */
  pickValue<Value>(values: readonly Value[]): Value;
};

/** A linear congruential generator that returns values in [0, 1). */
function createRandomGenerator(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b9) >>> 7;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** A negative `daysAgo` is a future day. */
export function createScenarioDay(now: Date, daysAgo: number): ScenarioDay {
  const date = addDaysToDate(toLocalDate(now), -daysAgo);
  const generateRandom = createRandomGenerator(daysAgo);

  return {
    date,
    daysAgo,
    weekday: getWeekday(date),
    getTimestamp: time =>
      toTimestamp(parseWallClockTime(joinDateAndTime(date, time))),
    pickValue: values => values[Math.floor(generateRandom() * values.length)]!,
  };
}

/** Returns `dayCount` days, today first. */
export function listScenarioDays(now: Date, dayCount: number): ScenarioDay[] {
  return Array.from({ length: dayCount }, (_, daysAgo) =>
    createScenarioDay(now, daysAgo),
  );
}
