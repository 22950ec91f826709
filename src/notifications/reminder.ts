import {
  getOccurrenceKey,
  hasOutcome,
  type Occurrence,
} from '../domain/agenda/occurrences';
import { getCollectionEnd } from '../domain/care/collection';
import type { ActiveInfusion } from '../domain/entities/activeInfusion';
import type { CollectionPeriod } from '../domain/entities/collectionPeriod';
import type { NutritionEntry } from '../domain/entities/nutritionEntry';
import type { Prescription } from '../domain/entities/prescription';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import { getExpectedEnd } from '../domain/nutrition/infusion';
import { omitLateStarts } from '../domain/nutrition/lateStart';
import { isScheduledOn } from '../domain/prescriptions/prescriptionSchedule';
import { computeNutritionSummary } from '../domain/summary/nutritionSummary';
import type { LocalDate } from '../domain/time/localDate';
import { toTimestamp } from '../domain/time/timestamp';
import {
  getDatePart,
  joinDateAndTime,
  parseWallClockTime,
} from '../domain/time/wallClock';

/** What a reminder is about. The functions below return null for a subject that needs none. */
export type ReminderSubject = {
  /** `overflow` asks the user to open the app, so that further reminders can be scheduled. */
  kind: Exclude<ReminderTarget['kind'], 'app'> | 'test' | 'overflow';
  /** Part of the notification id, which Android logs, so it holds no user text. */
  key: string;
  target: ReminderTarget;
  /** The event's title or the product. */
  name?: string;
  dueAt: Date;
};

export type Reminder = {
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  subject: ReminderSubject;
};

export type NutritionRecords = {
  prescriptions: Prescription[];
  entries: NutritionEntry[];
  infusions: ActiveInfusion[];
};

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** The id ends with the local time and UTC offset of `fireAt`, so a pending id alone shows whether both are still right. */
export function createReminder(
  subject: ReminderSubject,
  fireAt: number,
): Reminder {
  const id = `${subject.kind}:${subject.key}:${toTimestamp(new Date(fireAt))}`;
  return { id, fireAt, subject };
}

/** Returns the part of `reminderId` that a wall-clock reminder keeps in every zone. */
export function removeUtcOffset(reminderId: string): string {
  return reminderId.replace(UTC_OFFSET_PATTERN, '');
}

export function getAppSubject(
  kind: 'test' | 'overflow',
  dueAt: Date,
): ReminderSubject {
  return { kind, key: 'app', target: { kind: 'app' }, dueAt };
}

export function getOccurrenceSubject(
  occurrence: Occurrence,
): ReminderSubject | null {
  if (hasOutcome(occurrence)) {
    return null;
  }
  return {
    kind: 'occurrence',
    key: `${occurrence.event.id}:${occurrence.at}`,
    target: { kind: 'occurrence', ...getOccurrenceKey(occurrence) },
    name: occurrence.event.title,
    dueAt: parseWallClockTime(occurrence.at),
  };
}

/** False once the day's bag is running, recorded, or replaced by another of its type. */
function isAwaitingStart(
  prescription: Prescription,
  date: LocalDate,
  records: NutritionRecords,
): boolean {
  const { id, type } = prescription;
  const scheduledPrescriptions = records.prescriptions.filter(
    other => other.type === type && isScheduledOn(other, date),
  );
  const entries = omitLateStarts(
    records.entries.filter(entry => entry.type === type && entry.date === date),
    scheduledPrescriptions,
  );
  const runningInfusions = omitLateStarts(
    records.infusions.filter(
      infusion =>
        infusion.type === type && getDatePart(infusion.startAt) === date,
    ),
    scheduledPrescriptions,
  );
  const { unrecordedPrescriptions } = computeNutritionSummary({
    entries,
    runningInfusions,
    scheduledPrescriptions,
    isPastDay: false,
  });
  const isStarted = [...entries, ...runningInfusions].some(
    record => record.prescriptionId === id,
  );
  return !isStarted && unrecordedPrescriptions.length > 0;
}

export function getPrescriptionSubject(
  prescription: Prescription,
  date: LocalDate,
  records: NutritionRecords,
): ReminderSubject | null {
  const { id, product, hoursStart } = prescription;
  if (
    hoursStart === null ||
    !isScheduledOn(prescription, date) ||
    !isAwaitingStart(prescription, date, records)
  ) {
    return null;
  }
  return {
    kind: 'prescription',
    key: `${id}:${date}`,
    target: { kind: 'prescription', prescriptionId: id, date },
    name: product,
    dueAt: parseWallClockTime(joinDateAndTime(date, hoursStart)),
  };
}

export function getInfusionSubject(
  infusion: ActiveInfusion,
): ReminderSubject | null {
  const dueAt = getExpectedEnd(infusion);
  if (dueAt === null) {
    return null;
  }
  return {
    kind: 'infusion',
    key: infusion.id,
    target: { kind: 'infusion', infusionId: infusion.id },
    name: infusion.product,
    dueAt,
  };
}

export function getCollectionSubject(
  period: CollectionPeriod,
): ReminderSubject {
  return {
    kind: 'collection',
    key: period.id,
    target: { kind: 'collection', collectionId: period.id },
    dueAt: getCollectionEnd(period),
  };
}
