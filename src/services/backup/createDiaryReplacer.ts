import type { DiaryRecords } from '../../domain/entities/diaryRecords';
import type { ProgressListener } from '../../types/files.type';
import type { AppLockService } from '../appLock.service';
import { ignoreCleanupError } from '../cleanup';
import type { RemindersService } from '../reminders.service';
import type { ServiceContext } from '../serviceContext';
import type { StoredFilesService } from '../storedFiles.service';
import { commitBackup } from './commitBackup';
import type { StagedBackup } from './stageBackup';

type DiaryReplacer = (
  backup: StagedBackup,
  onProgress: ProgressListener,
) => Promise<void>;

function hasReminders(records: DiaryRecords): boolean {
  return (
    [...records.events, ...records.prescriptions].some(
      record => record.reminderMin !== null,
    ) ||
    records.activeInfusions.length > 0 ||
    records.collectionPeriods.length > 0
  );
}

/** Orders the steps that are outside the transaction, so that the process can be killed between any two. */
export function createDiaryReplacer(
  context: ServiceContext,
  storedFiles: StoredFilesService,
  reminders: RemindersService,
  appLock: AppLockService,
): DiaryReplacer {
  const { dependencies, preferences } = context;

  /** Precedes the commit, because a launch repeats neither prompt. */
  async function prepareDevice({
    isAppLockEnabled,
    records,
  }: StagedBackup): Promise<void> {
    // A backup can turn the lock on, but never off.
    if (isAppLockEnabled && !preferences.getPreferences().isAppLockEnabled) {
      await appLock.setAppLockEnabled(true).catch(() => {
        // As after a cancelled prompt, the restore continues and the screen says that the lock is off.
      });
    }
    if (hasReminders(records)) {
      await reminders.requestPermissionIfUndetermined();
    }
  }

  function storeBackupDate({ exportedAt }: StagedBackup): Promise<void> {
    return preferences.updatePreferences({
      lastBackupAt: exportedAt,
      backupPromptDismissedAt: null,
    });
  }

  /** Never rejects, because the diary is already replaced. A launch has the same effect. */
  async function clearStaleState(): Promise<void> {
    await Promise.allSettled([
      dependencies.fileSystem.clearTemporaryFiles(),
      dependencies.photoRenderer.clearCache(),
      reminders.clearReminders(),
    ]);
    await reminders.reconcileReminders();
  }

  return async (backup, onProgress) => {
    const previousPreferences = preferences.getPreferences();
    await prepareDevice(backup);
    try {
      await storedFiles.replaceFiles(async importFile => {
        await commitBackup(context, backup, importFile, onProgress);
        // Before the commit, the file's date would mark the old diary as backed up.
        await storeBackupDate(backup).catch(ignoreCleanupError);
      });
    } catch (error) {
      await preferences
        .updatePreferences(previousPreferences)
        .catch(ignoreCleanupError);
      throw error;
    }
    await clearStaleState();
  };
}
