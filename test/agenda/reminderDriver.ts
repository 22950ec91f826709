/** Returns the pending triggers' times in UTC, such as `2027-02-01T18:30Z`, earliest first. */
export function listPendingTimes({ reminders }) {
  return reminders.pendingTriggers.map(
    ({ fireAt }) => `${new Date(fireAt).toISOString().slice(0, 16)}Z`,
  );
}

/** Sets the clock to `time`, and returns the notifications that the system then displays. */
export function deliverTriggersAt({ clock, reminders }, time) {
  clock.setTime(time);
  return reminders.deliverDueTriggers();
}

/** Returns each occurrence from `from` to `to`, such as `2027-02-01T20:00 done`. */
export async function listStatuses({ services }, from, to = from) {
  const occurrences = await services.agenda.listOccurrences({ from, to });
  return occurrences.map(({ at, status }) => `${at} ${status}`);
}
