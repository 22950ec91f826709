import { daysInWeek, minutesInDay } from 'date-fns/constants';
import {
  getIntervalDays,
  getRepeatWeekdays,
  type Recurrence,
} from '../../domain/agenda/recurrence';
import type { LocalDate } from '../../domain/time/localDate';
import {
  getDatePart,
  getTimePart,
  type WallClockTime,
} from '../../domain/time/wallClock';
import type { Localization } from '../localization';

/** `Tomorrow at 10:30` */
export function formatDayAndTime(
  at: WallClockTime,
  today: LocalDate,
  { t, format }: Localization,
): string {
  return t('agenda.dayAndTime', {
    day: format.relativeDay(getDatePart(at), today),
    time: format.time(getTimePart(at)),
  });
}

/** `every day`, `every 3 days`, `every week` or `Mon, Wed`. Returns null for a single event. */
export function formatRepeatRule(
  recurrence: Recurrence,
  { t, format }: Localization,
): string | null {
  if (recurrence.repeat === 'none') {
    return null;
  }
  if (recurrence.repeat === 'daily') {
    return t('agenda.everyDays', { count: getIntervalDays(recurrence) });
  }
  const weekdays = format.orderedWeekdays.filter(weekday =>
    getRepeatWeekdays(recurrence).includes(weekday),
  );
  if (weekdays.length === daysInWeek) {
    return t('agenda.everyDays', { count: 1 });
  }
  return weekdays.length === 1
    ? t('agenda.everyWeek')
    : weekdays.map(weekday => format.weekday(weekday)).join(', ');
}

/** `30 min`, `1 h` or `2 days` */
export function formatOffsetDuration(
  reminderMin: number,
  { t, format }: Localization,
): string {
  return reminderMin % minutesInDay === 0
    ? t('reminders.offset.days', { count: reminderMin / minutesInDay })
    : format.duration(reminderMin);
}

/** `No reminder`, `At the time` or `30 min before` */
export function formatReminderOffset(
  reminderMin: number | null,
  localization: Localization,
): string {
  const { t } = localization;
  if (reminderMin === null) {
    return t('reminders.offset.none');
  }
  return reminderMin === 0
    ? t('reminders.offset.atTime')
    : t('reminders.offset.before', {
        duration: formatOffsetDuration(reminderMin, localization),
      });
}
