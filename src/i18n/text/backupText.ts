import { countDaysSince } from '../../domain/backup/backupAge';
import {
  BackupError,
  type RecordProblem,
} from '../../domain/backup/backupError';
import {
  BYTES_PER_MEGABYTE,
  MAX_EXTRA_BYTES,
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
} from '../../domain/backup/backupFormat';
import type { LocalDate } from '../../domain/time/localDate';
import type { Timestamp } from '../../domain/time/timestamp';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import type { Localization } from '../localization';

/** Returns `today`, `yesterday` or `12 days ago`. */
export function formatBackupAge(
  savedAt: Timestamp,
  today: LocalDate,
  { t, format }: Localization,
): string {
  const dayCount = countDaysSince(savedAt, today);
  if (dayCount > 1) {
    return t('backup.age.daysAgo', { dayCount: format.number(dayCount) });
  }
  return t(dayCount === 0 ? 'backup.age.today' : 'backup.age.yesterday');
}

export function formatBackupTime(
  savedAt: Timestamp,
  { t, format }: Localization,
): string {
  return t('backup.savedOn', {
    date: format.dateWithYear(getDatePart(savedAt)),
    time: format.time(getTimePart(savedAt)),
  });
}

function formatRecordProblem(
  { cause, collection, recordIndex, field }: RecordProblem,
  { t, format }: Localization,
): string {
  const collectionName = t(`backup.collections.${collection}`);
  const location =
    collection === 'profile'
      ? collectionName
      : t('backup.problems.recordLocation', {
          collection: collectionName,
          recordNumber: format.number(recordIndex + 1),
        });
  return field === null
    ? t('backup.problems.invalidRecord', { location })
    : t(`backup.problems.${cause}`, {
        location,
        field: t(`backup.fields.${field}`),
      });
}

/** Explains why an export or an import failed. */
export function formatBackupError(
  error: unknown,
  localization: Localization,
): string {
  const { t, format } = localization;
  if (!(error instanceof BackupError)) {
    return t('backup.problems.unexpected');
  }
  const { problem } = error;
  switch (problem.cause) {
    case 'invalidField':
    case 'duplicateValue':
    case 'danglingReference':
      return formatRecordProblem(problem, localization);
    case 'invalidCollection':
      return t('backup.problems.invalidCollection', {
        collection: t(`backup.collections.${problem.collection}`),
      });
    case 'unknownVersion':
      return t('backup.problems.unknownVersion', { version: problem.version });
    default:
      return t(`backup.problems.${problem.cause}`, {
        jsonMegabytes: MAX_JSON_BYTES / BYTES_PER_MEGABYTE,
        photoMegabytes: MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE,
        extraMegabytes: MAX_EXTRA_BYTES / BYTES_PER_MEGABYTE,
        photoCount: format.number(MAX_PHOTO_COUNT),
      });
  }
}

export function describeRestoreError(
  error: unknown,
  localization: Localization,
): { title: string; message: string } {
  const { t } = localization;
  const cause = formatBackupError(error, localization);
  if (!(error instanceof BackupError)) {
    return { title: t('backup.restore.failed'), message: cause };
  }
  const isRecordProblem = 'collection' in error.problem;
  return {
    title: t('backup.restore.refused'),
    message: isRecordProblem
      ? `${cause} ${t('backup.restore.recordAdvice')}`
      : cause,
  };
}
