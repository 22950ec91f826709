import { getDatePart } from '../domain/time/wallClock';
import type { ZoneConverter } from '../domain/time/zoneConverter';
import type { Localization } from '../i18n/localization';
import { formatDayAndTime } from '../i18n/text/agendaText';
import type { ReminderButton, ReminderTrigger } from '../types/reminders.type';
import { type Reminder, resolveDueTime } from './reminder';
import type { ReminderSubject } from './reminderSubject';

export const SNOOZE_MINUTES = 10;

export function formatReminderTitle(
  { kind, name = '' }: ReminderSubject,
  { t }: Localization,
): string {
  return t(`reminders.notifications.${kind}.title`, { name });
}

/** Only an event has Done, because finishing an infusion needs the volume given. */
function listButtons(
  { target }: ReminderSubject,
  { t, format }: Localization,
): ReminderButton[] {
  if (target.kind === 'app') {
    return [];
  }
  const snoozeButton: ReminderButton = {
    action: 'snooze',
    label: t('reminders.snooze', { duration: format.duration(SNOOZE_MINUTES) }),
  };
  return target.kind === 'occurrence'
    ? [{ action: 'done', label: t('agenda.statuses.done') }, snoozeButton]
    : [snoozeButton];
}

export function buildTrigger(
  { id, fireAt, subject }: Reminder,
  zone: ZoneConverter,
  localization: Localization,
  isAppLockEnabled: boolean,
): ReminderTrigger {
  const { t } = localization;
  const { kind, target, name = '' } = subject;
  const wording = isAppLockEnabled && target.kind !== 'app' ? 'neutral' : kind;
  // "Today" and "Tomorrow" are relative to the day on which the notification appears.
  const when = formatDayAndTime(
    zone.toWallClockTime(resolveDueTime(subject, zone)),
    getDatePart(zone.toWallClockTime(new Date(fireAt))),
    localization,
  );
  return {
    id,
    fireAt,
    title: t(`reminders.notifications.${wording}.title`, { name }),
    body: t(`reminders.notifications.${wording}.body`, { when }),
    channelName: t('reminders.title'),
    buttons: listButtons(subject, localization),
    target,
  };
}
