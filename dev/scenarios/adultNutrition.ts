import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import type { NutritionEntry } from '../../src/domain/entities/nutritionEntry';
import type { Prescription } from '../../src/domain/entities/prescription';
import { isScheduledOn } from '../../src/domain/prescriptions/prescriptionSchedule';
import { createNutritionEntry, createPrescription } from './recordFactories';
import { createScenarioDay, type ScenarioDay } from './scenarioDays';

const PRESCRIPTION_CHANGE_DAYS_AGO = 18;

// Counted back over scheduled nights, so that neither falls on a night off.
const SKIPPED_NIGHT_INDEX = 11;
const UNRECORDED_NIGHT_INDEX = 15;

function listPrescriptions(now: Date, dayCount: number): Prescription[] {
  const overnightBag = {
    type: 'PN' as const,
    hoursStart: '20:00',
    hoursEnd: '08:00',
    startDate: createScenarioDay(now, dayCount - 1).date,
  };
  const lipidBag = {
    ...overnightBag,
    product: 'Lipid bag',
    weekdays: [1, 3, 5],
  };

  return [
    createPrescription({
      ...lipidBag,
      id: 'previous-lipid',
      volumeMl: 2500,
      kcal: 2000,
      endDate: createScenarioDay(now, PRESCRIPTION_CHANGE_DAYS_AGO + 1).date,
    }),
    createPrescription({
      ...lipidBag,
      id: 'lipid',
      volumeMl: 2000,
      kcal: 1600,
      startDate: createScenarioDay(now, PRESCRIPTION_CHANGE_DAYS_AGO).date,
    }),
    createPrescription({
      ...overnightBag,
      id: 'aqueous',
      product: 'Aqueous bag',
      volumeMl: 2000,
      kcal: 1100,
      weekdays: [2, 4],
    }),
  ];
}

function getEntryOverrides(
  day: ScenarioDay,
  { volumeMl }: Prescription,
  nightIndex: number,
): Partial<NutritionEntry> {
  if (day.daysAgo === 0) {
    return {
      givenMl: 1800,
      startAt: day.getTimestamp('08:05'),
      endAt: day.getTimestamp('18:55'),
    };
  }
  if (nightIndex === SKIPPED_NIGHT_INDEX) {
    return {
      givenMl: 0,
      startAt: null,
      endAt: null,
      notes: 'Pump alarm, called the nurse',
    };
  }
  return { givenMl: volumeMl - day.pickValue([0, 0, 0, 0, 0, 100, 200]) };
}

export function generateAdultNutrition(
  now: Date,
  days: ScenarioDay[],
): Pick<DiaryRecords, 'prescriptions' | 'nutritionEntries'> {
  const prescriptions = listPrescriptions(now, days.length);
  const nutritionEntries = days
    .flatMap(day =>
      prescriptions
        .filter(prescription => isScheduledOn(prescription, day.date))
        .map(prescription => ({ day, prescription })),
    )
    .map(({ day, prescription }, nightIndex) =>
      createNutritionEntry(
        day,
        prescription,
        getEntryOverrides(day, prescription, nightIndex),
      ),
    )
    .filter((_, nightIndex) => nightIndex !== UNRECORDED_NIGHT_INDEX);

  return { prescriptions, nutritionEntries };
}
