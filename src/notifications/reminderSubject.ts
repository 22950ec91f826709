import {
  getOccurrenceKey,
  hasOutcome,
  type Occurrence,
} from '../domain/agenda/occurrences';
import { getCollectionEnd } from '../domain/care/collection';
import type { ActiveInfusion } from '../domain/entities/activeInfusion';
import type { CollectionPeriod } from '../domain/entities/collectionPeriod';
import type { Prescription } from '../domain/entities/prescription';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import { getExpectedEnd } from '../domain/nutrition/infusion';
import { isScheduledOn } from '../domain/prescriptions/prescriptionSchedule';
import type { LocalDate } from '../domain/time/localDate';
import { joinDateAndTime, type WallClockTime } from '../domain/time/wallClock';
import { isAwaitingStart, type NutritionRecords } from './awaitingStart';

/** What a reminder is about. The `find` functions below return null for a subject that needs none. */
export type ReminderSubject = {
  /** `overflow` asks the user to open the app, so that further reminders can be scheduled. */
  kind: Exclude<ReminderTarget['kind'], 'app'> | 'test' | 'overflow';
  target: ReminderTarget;
  /** The event's title or the product. */
  name?: string;
  /** A wall-clock time follows the phone's zone, and a `Date` is a fixed instant. */
  dueAt: WallClockTime | Date;
};

/** Part of the notification id, which Android logs, so it holds no user text. */
export function getTargetKey(target: ReminderTarget): string {
  switch (target.kind) {
    case 'occurrence':
      return `occurrence:${target.eventId}:${target.occurrenceAt}`;
    case 'prescription':
      return `prescription:${target.prescriptionId}:${target.date}`;
    case 'infusion':
      return `infusion:${target.infusionId}`;
    case 'collection':
      return `collection:${target.collectionId}`;
    case 'app':
      return 'app';
  }
}

export function getAppSubject(
  kind: 'test' | 'overflow',
  dueAt: Date,
): ReminderSubject {
  return { kind, target: { kind: 'app' }, dueAt };
}

export function findOccurrenceSubject(
  occurrence: Occurrence,
): ReminderSubject | null {
  if (occurrence.event.reminderMin === null || hasOutcome(occurrence)) {
    return null;
  }
  return {
    kind: 'occurrence',
    target: { kind: 'occurrence', ...getOccurrenceKey(occurrence) },
    name: occurrence.event.title,
    dueAt: occurrence.at,
  };
}

export function findPrescriptionSubject(
  prescription: Prescription,
  date: LocalDate,
  records: NutritionRecords,
): ReminderSubject | null {
  const { id, product, hoursStart, reminderMin } = prescription;
  if (
    reminderMin === null ||
    hoursStart === null ||
    !isScheduledOn(prescription, date) ||
    !isAwaitingStart(prescription, date, records)
  ) {
    return null;
  }
  return {
    kind: 'prescription',
    target: { kind: 'prescription', prescriptionId: id, date },
    name: product,
    dueAt: joinDateAndTime(date, hoursStart),
  };
}

export function findInfusionSubject(
  infusion: ActiveInfusion,
): ReminderSubject | null {
  const dueAt = getExpectedEnd(infusion);
  if (dueAt === null) {
    return null;
  }
  return {
    kind: 'infusion',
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
    target: { kind: 'collection', collectionId: period.id },
    dueAt: getCollectionEnd(period),
  };
}
