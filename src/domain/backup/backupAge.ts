import { countDaysBetween, type LocalDate } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';
import { getDatePart } from '../time/wallClock';

export const BACKUP_INTERVAL_DAYS = 30;

type BackupHistory = {
  profileCreatedAt: Timestamp;
  lastBackupAt: Timestamp | null;
  backupPromptDismissedAt: Timestamp | null;
};

/** Returns 0 for a later date, which travel or a corrected clock can produce. */
export function countDaysSince(timestamp: Timestamp, today: LocalDate): number {
  return Math.max(0, countDaysBetween(getDatePart(timestamp), today));
}

/** Setup, a backup and a dismissal each postpone the prompt by 30 days. */
export function isBackupPromptDue(
  { profileCreatedAt, lastBackupAt, backupPromptDismissedAt }: BackupHistory,
  today: LocalDate,
): boolean {
  return [lastBackupAt ?? profileCreatedAt, backupPromptDismissedAt]
    .filter(timestamp => timestamp !== null)
    .every(
      timestamp => countDaysSince(timestamp, today) >= BACKUP_INTERVAL_DAYS,
    );
}
