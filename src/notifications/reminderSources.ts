import { createOccurrenceResolver } from '../domain/agenda/occurrences';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import {
  addDaysToDate,
  createRangeFrom,
  type DateRange,
  toLocalDate,
} from '../domain/time/localDate';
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
import {
  createReminder,
  getAppSubject,
  getCollectionSubject,
  getInfusionSubject,
  getOccurrenceSubject,
  getPrescriptionSubject,
  type NutritionRecords,
  type Reminder,
  type ReminderSubject,
} from './reminder';
import { MAX_DELIVERY_DELAY_MS } from './reminderPlan';
import {
  generateEventReminders,
  generatePrescriptionReminders,
  type ReminderSequence,
} from './reminderSequences';

type ReminderSources = {
  sequences: ReminderSequence[];
  /** Snoozes that have expired, or whose subject is done or gone. */
  obsoleteSnoozeIds: string[];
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
      return occurrence && getOccurrenceSubject(occurrence);
    }
    case 'prescription': {
      const { prescriptionId, date } = target;
      const records = await loadNutritionRecords(connection, {
        from: date,
        to: date,
      });
      const prescription = records.prescriptions.find(
        ({ id }) => id === prescriptionId,
      );
      return prescription
        ? getPrescriptionSubject(prescription, date, records)
        : null;
    }
    case 'infusion': {
      const infusions = await listActiveInfusions(connection);
      const infusion = infusions.find(({ id }) => id === target.infusionId);
      return infusion ? getInfusionSubject(infusion) : null;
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

async function listTimerReminders(
  connection: Connection,
  nutrition: NutritionRecords,
  range: DateRange,
): Promise<Reminder[]> {
  const periods = await listRecentCollectionPeriods(connection, range.from);
  return [
    ...nutrition.infusions.map(getInfusionSubject),
    ...periods.map(getCollectionSubject),
  ]
    .filter(subject => subject !== null)
    .map(subject => createReminder(subject, subject.dueAt.getTime()));
}

export async function loadReminderSources(
  connection: Connection,
  now: Date,
): Promise<ReminderSources> {
  const earliestFireAt = now.getTime() - MAX_DELIVERY_DELAY_MS;
  // Yesterday's reminders can still be pending after a late alarm or travel east.
  const range = createRangeFrom(addDaysToDate(toLocalDate(now), -1));
  const { events, outcomes } = await loadEventRecords(connection, range);
  const resolveOccurrence = createOccurrenceResolver(outcomes, now);
  const nutrition = await loadNutritionRecords(connection, range);
  const singleReminders = await listTimerReminders(
    connection,
    nutrition,
    range,
  );
  const obsoleteSnoozeIds: string[] = [];

  for (const { id, target, fireAt } of await listSnoozes(connection)) {
    const subject = await findReminderSubject(connection, target, now);
    if (subject && fireAt >= earliestFireAt) {
      singleReminders.push({ id, fireAt, subject });
    } else {
      obsoleteSnoozeIds.push(id);
    }
  }

  const sequences = [
    ...singleReminders.map(reminder => [reminder].values()),
    ...events.map(event =>
      generateEventReminders(event, range.from, resolveOccurrence),
    ),
    ...nutrition.prescriptions.map(prescription =>
      generatePrescriptionReminders(prescription, range.from, nutrition),
    ),
  ];
  return { sequences, obsoleteSnoozeIds };
}
