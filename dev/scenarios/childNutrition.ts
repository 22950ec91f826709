import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import type { NutritionEntry } from '../../src/domain/entities/nutritionEntry';
import type { Prescription } from '../../src/domain/entities/prescription';
import { isScheduledOn } from '../../src/domain/prescriptions/prescriptionSchedule';
import { WEEKDAYS, type LocalDate } from '../../src/domain/time/localDate';
import { createNutritionEntry, createPrescription } from './recordFactories';
import type { ScenarioDay } from './scenarioDays';

/** Days with vomiting and high output, on which the as-needed saline is given. */
export const HIGH_OUTPUT_DAYS_AGO = [1, 12, 13, 41];

const BOLUS_HOURS = ['09', '13', '17', '20'];

function listPrescriptions(startDate: LocalDate): Prescription[] {
  return [
    createPrescription({
      id: 'parenteral',
      type: 'PN',
      product: 'Paediatric bag',
      volumeMl: 700,
      kcal: 520,
      weekdays: [0, 1, 2, 3, 4, 5],
      hoursStart: '19:30',
      hoursEnd: '07:30',
      startDate,
    }),
    createPrescription({
      id: 'overnight-feed',
      type: 'EN',
      product: 'Overnight feed',
      volumeMl: 300,
      kcal: 210,
      weekdays: WEEKDAYS,
      hoursStart: '21:00',
      hoursEnd: '07:00',
      startDate,
    }),
    createPrescription({
      id: 'bolus',
      type: 'EN',
      product: 'Bolus feed',
      volumeMl: 160,
      kcal: 112,
      dosesPerDay: BOLUS_HOURS.length,
      weekdays: WEEKDAYS,
      startDate,
    }),
    createPrescription({
      id: 'saline',
      type: 'IV',
      product: 'Saline 0.9%',
      volumeMl: 150,
      weekdays: [],
      startDate,
    }),
  ];
}

function generateEntries(
  day: ScenarioDay,
  prescription: Prescription,
): NutritionEntry[] {
  if (
    prescription.type === 'IV' &&
    HIGH_OUTPUT_DAYS_AGO.includes(day.daysAgo)
  ) {
    return [
      createNutritionEntry(day, prescription, {
        startAt: day.getTimestamp('15:00'),
        endAt: day.getTimestamp('17:00'),
      }),
    ];
  }
  if (!isScheduledOn(prescription, day.date)) {
    return [];
  }
  if (prescription.dosesPerDay === null) {
    return [createNutritionEntry(day, prescription)];
  }
  return BOLUS_HOURS.map(hour =>
    createNutritionEntry(day, prescription, {
      id: `${day.date}-bolus-${hour}`,
      givenMl: HIGH_OUTPUT_DAYS_AGO.includes(day.daysAgo) ? 25 : 40,
      startAt: day.getTimestamp(`${hour}:00`),
    }),
  );
}

export function generateChildNutrition(
  days: ScenarioDay[],
  startDate: LocalDate,
): Pick<DiaryRecords, 'prescriptions' | 'nutritionEntries'> {
  const prescriptions = listPrescriptions(startDate);
  const nutritionEntries = days.flatMap(day =>
    prescriptions.flatMap(prescription => generateEntries(day, prescription)),
  );
  return { prescriptions, nutritionEntries };
}
