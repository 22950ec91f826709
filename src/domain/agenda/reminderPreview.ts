import { toLocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';
import { computeReminderTime } from './occurrences';
import {
  findNextOccurrenceTime,
  generateOccurrenceTimes,
  type Recurrence,
} from './recurrence';

type ReminderPreview = {
  /** The reminder of the first occurrence is past, so it will not be scheduled. */
  hasFirstPassed: boolean;
  nextTime: Date | null;
};

export function previewReminders(
  recurrence: Recurrence,
  reminderMin: number,
  now: Date,
): ReminderPreview {
  const firstAt = findNextOccurrenceTime(
    recurrence,
    getDatePart(recurrence.at),
  );
  for (const at of generateOccurrenceTimes(recurrence, toLocalDate(now))) {
    const reminderTime = computeReminderTime(at, reminderMin);
    if (reminderTime > now) {
      return { hasFirstPassed: at !== firstAt, nextTime: reminderTime };
    }
  }
  return { hasFirstPassed: true, nextTime: null };
}
