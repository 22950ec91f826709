import type { OccurrenceResolver } from '../domain/agenda/occurrences';
import {
  generateOccurrenceTimes,
  type Recurrence,
} from '../domain/agenda/recurrence';
import type { AgendaEvent } from '../domain/entities/event';
import type { Prescription } from '../domain/entities/prescription';
import type { LocalDate } from '../domain/time/localDate';
import { getDatePart, joinDateAndTime } from '../domain/time/wallClock';
import type { ZoneConverter } from '../domain/time/zoneConverter';
import type { NutritionRecords } from './awaitingStart';
import { createReminder, type Reminder } from './reminder';
import {
  findOccurrenceSubject,
  findPrescriptionSubject,
} from './reminderSubject';

/** The reminders of one event, prescription, timer or snooze, earliest first. It can be infinite. */
export type ReminderSequence = Iterator<Reminder, undefined>;

export function* generateEventReminders(
  event: AgendaEvent,
  fromDate: LocalDate,
  resolveOccurrence: OccurrenceResolver,
  zone: ZoneConverter,
): ReminderSequence {
  if (event.reminderMin === null) {
    return;
  }
  for (const at of generateOccurrenceTimes(event, fromDate)) {
    const subject = findOccurrenceSubject(resolveOccurrence(event, at));
    if (subject) {
      yield createReminder(subject, event.reminderMin, zone);
    }
  }
}

export function* generatePrescriptionReminders(
  prescription: Prescription,
  fromDate: LocalDate,
  records: NutritionRecords,
  zone: ZoneConverter,
): ReminderSequence {
  const { reminderMin, hoursStart, weekdays, startDate, endDate, status } =
    prescription;
  // Without a scheduled day or an end date, the loop below would not terminate.
  const hasScheduledDays =
    weekdays.length > 0 && (status === 'active' || endDate !== null);
  if (reminderMin === null || hoursStart === null || !hasScheduledDays) {
    return;
  }
  const recurrence: Recurrence = {
    at: joinDateAndTime(startDate, hoursStart),
    repeat: 'weekly',
    repeatIntervalDays: null,
    repeatWeekdays: weekdays,
    endDate,
  };
  for (const at of generateOccurrenceTimes(recurrence, fromDate)) {
    const subject = findPrescriptionSubject(
      prescription,
      getDatePart(at),
      records,
    );
    if (subject) {
      yield createReminder(subject, reminderMin, zone);
    }
  }
}
