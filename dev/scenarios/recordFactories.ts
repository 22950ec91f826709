import type { z } from 'zod';
import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import {
  agendaEventSchema,
  type AgendaEvent,
  type EventOutcome,
} from '../../src/domain/entities/event';
import {
  intakeOutputSchema,
  type IntakeOutput,
} from '../../src/domain/entities/intakeOutput';
import {
  nutritionEntrySchema,
  type NutritionEntry,
} from '../../src/domain/entities/nutritionEntry';
import type {
  Parameter,
  ParameterValue,
} from '../../src/domain/entities/parameter';
import type { Photo } from '../../src/domain/entities/photo';
import {
  prescriptionSchema,
  type Prescription,
} from '../../src/domain/entities/prescription';
import { profileSchema } from '../../src/domain/entities/profile';
import {
  qolEntrySchema,
  type QolEntry,
} from '../../src/domain/entities/qolEntry';
import { addDaysToDate } from '../../src/domain/time/localDate';
import { resolveTimestamp } from '../../src/domain/time/timestamp';
import {
  getTimePart,
  joinDateAndTime,
  type ClockTime,
} from '../../src/domain/time/wallClock';
import { SAMPLE_PHOTO_SIZE } from '../drawSamplePhoto';
import type { ScenarioDay } from './scenarioDays';

type Fields<Schema extends z.ZodType, Generated extends string> = Omit<
  z.input<Schema>,
  Generated
>;

export function createEmptyDiary(
  profile: Fields<typeof profileSchema, 'id'>,
): DiaryRecords {
  return {
    profile: profileSchema.parse({ id: 'profile', ...profile }),
    prescriptions: [],
    nutritionEntries: [],
    activeInfusions: [],
    intakeOutputs: [],
    qolEntries: [],
    parameters: [],
    parameterValues: [],
    events: [],
    eventOutcomes: [],
    collectionPeriods: [],
    photos: [],
  };
}

export function createPrescription(
  fields: Fields<typeof prescriptionSchema, 'status'>,
): Prescription {
  return prescriptionSchema.parse({ status: 'active', ...fields });
}

/** By default the whole volume is given, overnight when the prescription has hours. */
export function createNutritionEntry(
  day: ScenarioDay,
  prescription: Prescription,
  overrides: Partial<NutritionEntry> = {},
): NutritionEntry {
  const { id, type, product, volumeMl, kcal, hoursStart, hoursEnd } =
    prescription;
  const givenMl = overrides.givenMl ?? volumeMl;
  const nextDate = addDaysToDate(day.date, 1);

  return nutritionEntrySchema.parse({
    id: `${day.date}-${id}`,
    type,
    date: day.date,
    prescriptionId: id,
    product,
    prescribedMl: volumeMl,
    prescribedKcal: kcal,
    givenMl,
    kcal: kcal && Math.round((kcal * givenMl) / volumeMl),
    startAt: hoursStart && day.getTimestamp(hoursStart),
    endAt:
      hoursEnd && resolveTimestamp(joinDateAndTime(nextDate, hoursEnd), null),
    ...overrides,
  });
}

export function createIntakeOutput(
  day: ScenarioDay,
  time: ClockTime,
  fields: Fields<typeof intakeOutputSchema, 'id' | 'at'>,
): IntakeOutput {
  return intakeOutputSchema.parse({
    id: `${day.date}-${time}-${fields.kind}`,
    at: day.getTimestamp(time),
    ...fields,
  });
}

export function createQolEntry(
  day: ScenarioDay,
  overrides: Partial<QolEntry> = {},
): QolEntry {
  return qolEntrySchema.parse({
    id: `${day.date}-qol`,
    date: day.date,
    fatigue: day.pickValue([2, 2, 3, 4]),
    pain: day.pickValue([1, 1, 2]),
    sleep: day.pickValue([2, 3, 4, 4]),
    mood: day.pickValue([3, 4, 4, 5]),
    social: day.pickValue([2, 3, 4]),
    ...overrides,
  });
}

export function createWeightAndTemperature(
  weightBounds: Pick<Parameter, 'low' | 'high'>,
): Parameter[] {
  return [
    {
      id: 'weight',
      presetKey: 'weight',
      name: 'Weight',
      unit: 'kg',
      archived: false,
      ...weightBounds,
    },
    {
      id: 'temperature',
      presetKey: 'temperature',
      name: 'Temperature',
      unit: '°C',
      archived: false,
      low: null,
      high: 37.8,
    },
  ];
}

export function createParameterValue(
  day: ScenarioDay,
  parameterId: 'weight' | 'temperature',
  value: number,
): ParameterValue {
  return {
    id: `${day.date}-${parameterId}`,
    parameterId,
    at: day.getTimestamp('08:20'),
    value: Number(value.toFixed(2)),
  };
}

export function createEvent(
  day: ScenarioDay,
  time: ClockTime,
  fields: Fields<typeof agendaEventSchema, 'id' | 'at'>,
): AgendaEvent {
  const at = joinDateAndTime(day.date, time);
  return agendaEventSchema.parse({ id: `event-${at}`, at, ...fields });
}

export function createDoneOutcome(
  day: ScenarioDay,
  event: AgendaEvent,
): EventOutcome {
  return {
    eventId: event.id,
    occurrenceAt: joinDateAndTime(day.date, getTimePart(event.at)),
    status: 'done',
  };
}

export function createPhoto(day: ScenarioDay, caption: string | null): Photo {
  const id = `${day.date}-photo`;
  return {
    id,
    fileUri: `photos/${id}.jpg`,
    takenAt: day.getTimestamp('19:40'),
    caption,
    ...SAMPLE_PHOTO_SIZE,
  };
}
