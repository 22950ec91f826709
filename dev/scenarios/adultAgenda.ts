import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import { createDoneOutcome, createEvent } from './recordFactories';
import { createScenarioDay, type ScenarioDay } from './scenarioDays';

/** A multiple of 7, so that the weekly dressing change is due today. */
const SERIES_START_DAYS_AGO = 84;

const LINE_LOCK = {
  kind: 'treatment',
  title: 'Line lock',
  suggestionKey: 'lineLock',
  repeat: 'daily',
  reminderMin: 0,
} as const;

const DRESSING = {
  kind: 'treatment',
  title: 'Change dressing',
  suggestionKey: 'dressing',
  repeat: 'weekly',
  reminderMin: 0,
  notes: 'Check the skin and take a photo.',
} as const;

const CLINIC = {
  kind: 'appointment',
  title: 'Nutrition clinic',
  suggestionKey: 'clinic',
  place: 'Outpatients',
  repeat: 'none',
  reminderMin: 60,
} as const;

const BLOOD_TEST = {
  kind: 'appointment',
  title: 'Blood test',
  suggestionKey: 'bloodTest',
  repeat: 'none',
} as const;

const DELIVERY = {
  kind: 'appointment',
  title: 'Bag delivery',
  suggestionKey: 'delivery',
  repeat: 'none',
} as const;

export function generateAdultAgenda(
  now: Date,
  days: ScenarioDay[],
): Pick<DiaryRecords, 'events' | 'eventOutcomes'> {
  const seriesDays = days.slice(0, SERIES_START_DAYS_AGO + 1);
  const seriesStart = createScenarioDay(now, SERIES_START_DAYS_AGO);
  const pastClinicDay = createScenarioDay(now, 22);
  const pastBloodTestDay = createScenarioDay(now, 30);

  const lineLock = createEvent(seriesStart, '21:00', LINE_LOCK);
  const dressing = createEvent(seriesStart, '19:30', DRESSING);
  const pastClinic = createEvent(pastClinicDay, '14:00', CLINIC);
  const pastBloodTest = createEvent(pastBloodTestDay, '08:30', BLOOD_TEST);

  return {
    events: [
      lineLock,
      dressing,
      pastClinic,
      pastBloodTest,
      createEvent(createScenarioDay(now, 2), '08:30', BLOOD_TEST),
      createEvent(createScenarioDay(now, -1), '11:00', DELIVERY),
      createEvent(createScenarioDay(now, -4), '10:30', CLINIC),
      createEvent(createScenarioDay(now, -18), '08:30', BLOOD_TEST),
    ],
    eventOutcomes: [
      ...seriesDays.map(day => createDoneOutcome(day, lineLock)),
      ...seriesDays
        .filter(day => day.weekday === seriesStart.weekday)
        .map(day => createDoneOutcome(day, dressing)),
      createDoneOutcome(pastClinicDay, pastClinic),
      createDoneOutcome(pastBloodTestDay, pastBloodTest),
    ],
  };
}
