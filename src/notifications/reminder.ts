import { subMinutes } from 'date-fns/subMinutes';
import type { ZoneConverter } from '../domain/time/zoneConverter';
import { getTargetKey, type ReminderSubject } from './reminderSubject';

export type Reminder = {
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  subject: ReminderSubject;
};

const FIRE_AT_SUFFIX_PATTERN = /@\d+$/;

export function resolveDueTime(
  { dueAt }: ReminderSubject,
  zone: ZoneConverter,
): Date {
  return typeof dueAt === 'string' ? zone.parseWallClockTime(dueAt) : dueAt;
}

/** The id ends with the wall-clock time and the instant, so a pending id alone shows whether both are still right. */
export function createReminder(
  subject: ReminderSubject,
  reminderMin: number,
  zone: ZoneConverter,
): Reminder {
  const instant = subMinutes(resolveDueTime(subject, zone), reminderMin);
  const fireAt = instant.getTime();
  const id = `${getTargetKey(subject.target)}:${zone.toWallClockTime(instant)}@${fireAt}`;
  return { id, fireAt, subject };
}

/** Returns the part of `reminderId` that a wall-clock reminder keeps in every zone. */
export function getZoneIndependentId(reminderId: string): string {
  return reminderId.replace(FIRE_AT_SUFFIX_PATTERN, '');
}
