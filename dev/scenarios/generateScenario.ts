import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import {
  activeInfusionSchema,
  type ActiveInfusion,
} from '../../src/domain/entities/activeInfusion';
import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import type { NutritionEntry } from '../../src/domain/entities/nutritionEntry';
import type { ScenarioName } from '../previewOptions';
import { generateAdultScenario } from './adultScenario';
import { generateChildScenario } from './childScenario';
import { generateEmptyScenario } from './emptyScenario';
import { generateTenYearsScenario } from './tenYearsScenario';

const GENERATORS = {
  empty: generateEmptyScenario,
  adult: generateAdultScenario,
  child: generateChildScenario,
  tenYears: generateTenYearsScenario,
};

function convertToActiveInfusion(entry: NutritionEntry): ActiveInfusion {
  const { startAt, endAt } = entry;
  return activeInfusionSchema.parse({
    ...entry,
    expectedDurationMin:
      startAt && endAt && differenceInMinutes(endAt, startAt),
  });
}

/** Generators fill whole days. An infusion that spans `now` becomes a running one. */
function removeFutureRecords(records: DiaryRecords, now: Date): DiaryRecords {
  function isFuture(time: string | null): boolean {
    return time !== null && new Date(time) > now;
  }
  const startedEntries = records.nutritionEntries.filter(
    entry => !isFuture(entry.startAt),
  );

  return {
    ...records,
    nutritionEntries: startedEntries.filter(entry => !isFuture(entry.endAt)),
    activeInfusions: startedEntries
      .filter(entry => isFuture(entry.endAt))
      .map(convertToActiveInfusion),
    intakeOutputs: records.intakeOutputs.filter(({ at }) => !isFuture(at)),
    parameterValues: records.parameterValues.filter(({ at }) => !isFuture(at)),
    eventOutcomes: records.eventOutcomes.filter(
      outcome => !isFuture(outcome.occurrenceAt),
    ),
  };
}

/** Returns the same records for the same arguments and time zone. `dayCount` applies to `tenYears`. */
export function generateScenario(
  name: ScenarioName,
  now: Date,
  dayCount?: number,
): DiaryRecords {
  return removeFutureRecords(GENERATORS[name](now, dayCount), now);
}
