import { millisecondsInHour } from 'date-fns/constants';
import { getZoneIndependentId, type Reminder } from './reminder';
import type { ReminderSequence } from './reminderSequences';
import { getAppSubject } from './reminderSubject';

export type ReminderPlan = {
  /** To schedule, earliest first. */
  upcoming: Reminder[];
  /** Already due and still pending. They cannot be scheduled again, and must not be cancelled. */
  late: Reminder[];
};

/** Below the limit of iOS, which keeps 64 pending notifications for an app. */
const MAX_PENDING_COUNT = 50;

/** Android delivers an inexact alarm up to an hour after its time. */
export const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

/** A trigger must still be in the future when the system receives it. */
const CATCH_UP_DELAY_MS = 10_000;

function compareReminders(left: Reminder, right: Reminder): number {
  return left.fireAt - right.fireAt;
}

type SequenceHead = { reminder: Reminder; sequence: ReminderSequence };

function readHead(sequence: ReminderSequence): SequenceHead[] {
  const reminder = sequence.next().value;
  return reminder ? [{ reminder, sequence }] : [];
}

/** Returns the `count` earliest reminders of all `sequences`, and reads no further. */
function mergeSequences(
  sequences: ReminderSequence[],
  count: number,
): Reminder[] {
  const merged: Reminder[] = [];
  const heads = sequences.flatMap(readHead);
  while (merged.length < count) {
    heads.sort((left, right) =>
      compareReminders(left.reminder, right.reminder),
    );
    const earliest = heads.shift();
    if (!earliest) {
      break;
    }
    merged.push(earliest.reminder);
    heads.push(...readHead(earliest.sequence));
  }
  return merged;
}

/** Reads `sequence` up to and including its first reminder after `nowMs`. */
function readThroughNext(
  sequence: ReminderSequence,
  nowMs: number,
): Reminder[] {
  const reminder = sequence.next().value;
  if (!reminder) {
    return [];
  }
  return reminder.fireAt > nowMs
    ? [reminder]
    : [reminder, ...readThroughNext(sequence, nowMs)];
}

/**
 * Travel east can move a pending reminder into the past. It then fires at once,
 * under the id from the previous zone, which stops matching after delivery.
 */
function listCatchUpReminders(
  past: Reminder[],
  pendingIds: string[],
  nowMs: number,
): Reminder[] {
  return past.flatMap(reminder => {
    const id = pendingIds.find(
      pendingId =>
        pendingId !== reminder.id &&
        getZoneIndependentId(pendingId) === getZoneIndependentId(reminder.id),
    );
    return id ? [{ ...reminder, id, fireAt: nowMs + CATCH_UP_DELAY_MS }] : [];
  });
}

/** When `ranked` exceeds `capacity`, the last slot holds a notice at the time of the first one left out. */
function limitReminders(ranked: Reminder[], capacity: number): Reminder[] {
  if (ranked.length <= capacity || capacity === 0) {
    return ranked.slice(0, capacity);
  }
  const omitted = ranked.slice(capacity - 1);
  const fireAt = Math.min(...omitted.map(reminder => reminder.fireAt));
  const notice = {
    id: `overflow@${fireAt}`,
    fireAt,
    subject: getAppSubject('overflow', new Date(fireAt)),
  };
  return [...ranked.slice(0, capacity - 1), notice];
}

/** Ranks the next reminder of every sequence before all further ones, each group earliest first. */
export function planReminders(
  sequences: ReminderSequence[],
  pendingIds: string[],
  now: Date,
): ReminderPlan {
  const nowMs = now.getTime();
  const leading = sequences.flatMap(sequence =>
    readThroughNext(sequence, nowMs),
  );
  const next = leading
    .filter(({ fireAt }) => fireAt > nowMs)
    .sort(compareReminders);
  const past = leading.filter(({ fireAt }) => fireAt <= nowMs);
  const late = past.filter(
    ({ id, fireAt }) =>
      fireAt >= nowMs - MAX_DELIVERY_DELAY_MS && pendingIds.includes(id),
  );
  const further = mergeSequences(sequences, MAX_PENDING_COUNT);
  const upcoming = limitReminders(
    [...listCatchUpReminders(past, pendingIds, nowMs), ...next, ...further],
    MAX_PENDING_COUNT - late.length,
  );
  return { upcoming: upcoming.sort(compareReminders), late };
}
