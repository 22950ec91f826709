import { createOccurrenceResolver } from '../domain/agenda/occurrences';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import {
  addDaysToDate,
  createRangeFrom,
  type DateRange,
} from '../domain/time/localDate';
import { getDatePart } from '../domain/time/wallClock';
import type { ZoneConverter } from '../domain/time/zoneConverter';
import type { Connection } from '../storage/database';
import { listActiveInfusions } from '../storage/repositories/activeInfusion.repository';
import {
  findCollectionPeriod,
  listRecentCollectionPeriods,
} from '../storage/repositories/collection.repository';
import { listNutritionEntries } from '../storage/repositories/nutritionEntry.repository';
import {
  findOccurrence,
  loadEventRecords,
} from '../storage/repositories/occurrence.repository';
import { listPrescriptionsInRange } from '../storage/repositories/prescription.repository';
import { listSnoozes } from '../storage/repositories/snooze.repository';
import type { NutritionRecords } from './awaitingStart';
import { createReminder, type Reminder } from './reminder';
import { MAX_DELIVERY_DELAY_MS } from './reminderPlan';
import {
  generateEventReminders,
  generatePrescriptionReminders,
  type ReminderSequence,
} from './reminderSequences';
import {
  findInfusionSubject,
  findOccurrenceSubject,
  findPrescriptionSubject,
  getAppSubject,
  getCollectionSubject,
  type ReminderSubject,
} from './reminderSubject';

type ReminderSources = {
  sequences: ReminderSequence[];
  expiredSnoozeIds: string[];
};

async function loadNutritionRecords(
  connection: Connection,
  range: DateRange,
): Promise<NutritionRecords> {
  return {
    prescriptions: await listPrescriptionsInRange(connection, range),
    entries: await listNutritionEntries(connection, range),
    infusions: await listActiveInfusions(connection),
  };
}

/** Returns null when the subject of `target` is done or gone. */
export async function findReminderSubject(
  connection: Connection,
  target: ReminderTarget,
  now: Date,
): Promise<ReminderSubject | null> {
  switch (target.kind) {
    case 'occurrence': {
      const occurrence = await findOccurrence(connection, target, now);
      return occurrence && findOccurrenceSubject(occurrence);
    }
    case 'prescription': {
      const { prescriptionId, date } = target;
      const records = await loadNutritionRecords(connection, {
        from: date,
        to: addDaysToDate(date, 1),
      });
      const prescription = records.prescriptions.find(
        ({ id }) => id === prescriptionId,
      );
      return prescription
        ? findPrescriptionSubject(prescription, date, records)
        : null;
    }
    case 'infusion': {
      const infusions = await listActiveInfusions(connection);
      const infusion = infusions.find(({ id }) => id === target.infusionId);
      return infusion ? findInfusionSubject(infusion) : null;
    }
    case 'collection': {
      const period = await findCollectionPeriod(
        connection,
        target.collectionId,
      );
      return period && getCollectionSubject(period);
    }
    case 'app':
      return getAppSubject('test', now);
  }
}

async function listTimerSubjects(
  connection: Connection,
  nutrition: NutritionRecords,
  range: DateRange,
): Promise<ReminderSubject[]> {
  const periods = await listRecentCollectionPeriods(connection, range.from);
  return [
    ...nutrition.infusions.map(findInfusionSubject),
    ...periods.map(getCollectionSubject),
  ].filter(subject => subject !== null);
}

/** A snooze whose subject is done or gone has no reminder, but stays stored so that an undo restores it. */
async function loadSnoozes(
  connection: Connection,
  now: Date,
): Promise<{ reminders: Reminder[]; expiredIds: string[] }> {
  const reminders: Reminder[] = [];
  const expiredIds: string[] = [];
  for (const { id, target, fireAt } of await listSnoozes(connection)) {
    const subject = await findReminderSubject(connection, target, now);
    if (fireAt < now.getTime() - MAX_DELIVERY_DELAY_MS) {
      expiredIds.push(id);
    } else if (subject) {
      reminders.push({ id, fireAt, subject });
    }
  }
  return { reminders, expiredIds };
}

export async function loadReminderSources(
  connection: Connection,
  now: Date,
  zone: ZoneConverter,
): Promise<ReminderSources> {
  const today = getDatePart(zone.toWallClockTime(now));
  // Yesterday's reminders can still be pending after a late alarm or travel east.
  const range = createRangeFrom(addDaysToDate(today, -1));
  const { events, outcomes } = await loadEventRecords(connection, range);
  const resolveOccurrence = createOccurrenceResolver(outcomes, now);
  const nutrition = await loadNutritionRecords(connection, range);
  const timerSubjects = await listTimerSubjects(connection, nutrition, range);
  const snoozes = await loadSnoozes(connection, now);
  const singleReminders = [
    ...timerSubjects.map(subject => createReminder(subject, 0, zone)),
    ...snoozes.reminders,
  ];

  const sequences = [
    ...singleReminders.map(reminder => [reminder].values()),
    ...events.map(event =>
      generateEventReminders(event, range.from, resolveOccurrence, zone),
    ),
    ...nutrition.prescriptions.map(prescription =>
      generatePrescriptionReminders(prescription, range.from, nutrition, zone),
    ),
  ];
  return { sequences, expiredSnoozeIds: snoozes.expiredIds };
}
