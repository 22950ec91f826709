import {
  type DiaryContents,
  summarizeRecords,
} from '../domain/backup/diaryContents';
import type { Timestamp } from '../domain/time/timestamp';
import { ignoreProgress } from '../helpers/progress.helper';
import type { ProgressListener } from '../types/files.type';
import type { AppLockService } from './appLock.service';
import { createDiaryReplacer } from './backup/createDiaryReplacer';
import { stageBackup, type StagedBackup } from './backup/stageBackup';
import { discardPath } from './cleanup';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';
import type { StoredFilesService } from './storedFiles.service';

export type BackupSummary = {
  alias: string;
  exportedAt: Timestamp | null;
  isAppLockEnabled: boolean;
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

export function createRestoreService(
  context: ServiceContext,
  storedFiles: StoredFilesService,
  reminders: RemindersService,
  appLock: AppLockService,
): RestoreService {
  const { dependencies } = context;
  const { fileSystem } = dependencies;
  const replaceDiary = createDiaryReplacer(
    context,
    storedFiles,
    reminders,
    appLock,
  );

  function createPreparedRestore(
    backup: StagedBackup,
    stagingDirectory: string,
  ): PreparedRestore {
    const { records, exportedAt, isAppLockEnabled, missingPhotoCount } = backup;
    return {
      summary: {
        alias: records.profile.alias,
        exportedAt,
        isAppLockEnabled,
        contents: summarizeRecords(records),
        missingPhotoCount,
      },
      async replaceDiary(onProgress = ignoreProgress) {
        try {
          await replaceDiary(backup, onProgress);
        } finally {
          await discardPath(fileSystem, stagingDirectory);
        }
      },
      discardFiles: () => discardPath(fileSystem, stagingDirectory),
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
        await discardPath(fileSystem, stagingDirectory);
        throw error;
      } finally {
        await discardPath(fileSystem, sourcePath);
      }
    },
  };
}
