import { computeReminderTime } from '../domain/agenda/occurrences';
import type { AgendaEvent } from '../domain/entities/event';
import type { ReminderTarget } from '../domain/entities/reminderTarget';
import type { PrescriptionRevision } from '../domain/prescriptions/prescriptionChange';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
} from '../domain/time/wallClock';
import type { Connection } from '../storage/database';
import {
  listSnoozes,
  type Snooze,
  upsertSnooze,
} from '../storage/repositories/snooze.repository';
import { getTargetKey } from './reminderSubject';

/** Replaces any earlier snooze of `target`. */
export function storeSnooze(
  connection: Connection,
  target: ReminderTarget,
  fireAt: Snooze['fireAt'],
): Promise<void> {
  const id = `snooze:${getTargetKey(target)}`;
  return upsertSnooze(connection, { id, target, fireAt });
}

/**
 * Copies each snooze of `oldEventId` to the occurrence of `newEvent` on the same date,
 * unless that occurrence's own reminder is still ahead. The original stays for an undo.
 */
export async function copyEventSnoozes(
  connection: Connection,
  oldEventId: string,
  newEvent: AgendaEvent,
  now: Date,
): Promise<void> {
  const { id: eventId, at, reminderMin } = newEvent;
  if (reminderMin === null) {
    return;
  }
  for (const { target, fireAt } of await listSnoozes(connection)) {
    if (target.kind === 'occurrence' && target.eventId === oldEventId) {
      const date = getDatePart(target.occurrenceAt);
      const occurrenceAt = joinDateAndTime(date, getTimePart(at));
      if (computeReminderTime(occurrenceAt, reminderMin) <= now) {
        const newTarget = { ...target, eventId, occurrenceAt };
        await storeSnooze(connection, newTarget, fireAt);
      }
    }
  }
}

/** Copies each snooze of `before` to `after`. Only the one that is scheduled on the snooze's date fires. */
export async function copyPrescriptionSnoozes(
  connection: Connection,
  { before, after }: PrescriptionRevision,
): Promise<void> {
  for (const { target, fireAt } of await listSnoozes(connection)) {
    if (target.kind === 'prescription' && target.prescriptionId === before.id) {
      const newTarget = { ...target, prescriptionId: after.id };
      await storeSnooze(connection, newTarget, fireAt);
    }
  }
}
