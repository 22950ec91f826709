import {
  type DiaryContents,
  summarizeRecords,
} from '../domain/backup/diaryContents';
import type { DiaryRecords } from '../domain/entities/diaryRecords';
import type { Photo } from '../domain/entities/photo';
import type { Timestamp } from '../domain/time/timestamp';
import {
  createProgressCounter,
  ignoreProgress,
  scaleProgress,
} from '../helpers/progress.helper';
import { replaceAllRecords } from '../storage/repositories/diaryRecords.repository';
import type { ProgressListener } from '../types/files.type';
import { assignPresetKeys } from './backup/assignPresetKeys';
import { stageBackup, type StagedBackup } from './backup/stageBackup';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';
import {
  type FileImporter,
  ignoreCleanupError,
  type StoredFilesService,
} from './storedFiles.service';

export type BackupSummary = {
  alias: string;
  exportedAt: Timestamp | null;
  /** Its `photoCount` excludes the missing photos. */
  contents: DiaryContents;
  missingPhotoCount: number;
};

/** A validated backup. Either function consumes its staged files, so it can be used once. */
export type PreparedRestore = {
  summary: BackupSummary;
  /** Replaces the whole diary, or rejects and leaves it unchanged. */
  replaceDiary(onProgress?: ProgressListener): Promise<void>;
  discardFiles(): Promise<void>;
};

export type RestoreService = {
  /**
   * Validates and stages the temporary file at `sourcePath`, then deletes it.
   * Rejects with a `BackupError` when the file is refused.
   */
  prepareRestore(
    sourcePath: string,
    onProgress?: ProgressListener,
  ): Promise<PreparedRestore>;
};

function hasReminders(records: DiaryRecords): boolean {
  return (
    [...records.events, ...records.prescriptions].some(
      record => record.reminderMin !== null,
    ) ||
    records.activeInfusions.length > 0 ||
    records.collectionPeriods.length > 0
  );
}

async function importPhotos(
  { records, rootDirectory }: StagedBackup,
  importFile: FileImporter,
  onProgress: ProgressListener,
): Promise<Photo[]> {
  const advanceProgress = createProgressCounter(
    records.photos.length,
    onProgress,
  );
  const photos: Photo[] = [];
  for (const photo of records.photos) {
    const stagedPath = `${rootDirectory}/${photo.fileUri}`;
    photos.push({ ...photo, fileUri: await importFile(stagedPath, 'photos') });
    await advanceProgress(1);
  }
  return photos;
}

export function createRestoreService(
  { database, dependencies, preferences }: ServiceContext,
  storedFiles: StoredFilesService,
  reminders: RemindersService,
): RestoreService {
  const { fileSystem, photoRenderer } = dependencies;

  function discardPath(path: string): Promise<void> {
    return fileSystem.deletePath(path).catch(ignoreCleanupError);
  }

  function commitBackup(
    backup: StagedBackup,
    onProgress: ProgressListener,
  ): Promise<void> {
    return storedFiles.replaceFiles(async importFile => {
      const records = {
        ...backup.records,
        parameters: assignPresetKeys(backup.records.parameters),
        photos: await importPhotos(
          backup,
          importFile,
          scaleProgress(onProgress, 0, 0.2),
        ),
      };
      const recordCount = Object.values(records).flat().length;
      const advanceProgress = createProgressCounter(
        recordCount,
        scaleProgress(onProgress, 0.2, 1),
      );
      await database.runTransaction(connection =>
        replaceAllRecords(connection, records, advanceProgress),
      );
    });
  }

  /** The diary is already replaced, so no failure here may be reported as a failed restore. */
  async function updateDeviceState({
    exportedAt,
    records,
  }: StagedBackup): Promise<void> {
    await Promise.allSettled([
      preferences.updatePreferences({
        lastBackupAt: exportedAt,
        backupPromptDismissedAt: null,
      }),
      photoRenderer.clearCache(),
      reminders.clearReminders(),
    ]);
    if (hasReminders(records)) {
      await reminders.requestPermissionIfUndetermined();
    }
    await reminders.reconcileReminders();
  }

  function createPreparedRestore(
    backup: StagedBackup,
    stagingDirectory: string,
  ): PreparedRestore {
    const { records, exportedAt, missingPhotoCount } = backup;
    return {
      summary: {
        alias: records.profile.alias,
        exportedAt,
        contents: summarizeRecords(records),
        missingPhotoCount,
      },
      async replaceDiary(onProgress = ignoreProgress) {
        try {
          await commitBackup(backup, onProgress);
        } finally {
          await discardPath(stagingDirectory);
        }
        await updateDeviceState(backup);
      },
      discardFiles: () => discardPath(stagingDirectory),
    };
  }

  return {
    async prepareRestore(sourcePath, onProgress = ignoreProgress) {
      const stagingDirectory = `${fileSystem.cacheDirectory}/restore-${dependencies.generateId()}`;
      try {
        const backup = await stageBackup(
          dependencies,
          sourcePath,
          stagingDirectory,
          onProgress,
        );
        return createPreparedRestore(backup, stagingDirectory);
      } catch (error) {
        await discardPath(stagingDirectory);
        throw error;
      } finally {
        await discardPath(sourcePath);
      }
    },
  };
}
