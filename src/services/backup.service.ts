import {
  createDiaryContents,
  type DiaryContents,
} from '../domain/backup/diaryContents';
import { toTimestamp } from '../domain/time/timestamp';
import { ignoreProgress } from '../helpers/progress.helper';
import type { Connection } from '../storage/database';
import {
  countRecords,
  findLastEntryDate,
  hasRecordedData,
} from '../storage/repositories/diaryRecords.repository';
import type { ProgressListener } from '../types/files.type';
import {
  writeBackupArchive,
  type WrittenBackup,
} from './backup/writeBackupArchive';
import { discardPath } from './cleanup';
import type { ServiceContext } from './serviceContext';

type BackupResult = WrittenBackup & { status: 'saved' | 'cancelled' };

export type BackupService = {
  getDiaryContents(): Promise<DiaryContents>;
  hasRecordedData(): Promise<boolean>;
  /**
   * Writes the backup and opens the system's save dialog. Rejects with a
   * `BackupError`, before the dialog, when the backup could not be restored.
   */
  saveBackup(onProgress?: ProgressListener): Promise<BackupResult>;
};

async function readDiaryContents(
  connection: Connection,
): Promise<DiaryContents> {
  const recordCounts = await countRecords(connection);
  return createDiaryContents(
    collection => recordCounts.get(collection) ?? 0,
    await findLastEntryDate(connection),
  );
}

export function createBackupService(context: ServiceContext): BackupService {
  const { database, dependencies, preferences, getToday } = context;
  const { fileSystem, sharing } = dependencies;

  async function exportArchive(
    path: string,
    onProgress: ProgressListener,
  ): Promise<BackupResult> {
    const startedAt = toTimestamp(dependencies.getCurrentTime());
    const writtenBackup = await writeBackupArchive(context, path, onProgress);
    const status = await sharing.saveFile({
      path,
      mimeType: 'application/zip',
    });
    if (status === 'saved') {
      await preferences.updatePreferences({ lastBackupAt: startedAt });
    }
    return { ...writtenBackup, status };
  }

  return {
    getDiaryContents: database.bindQuery(readDiaryContents),
    hasRecordedData: database.bindQuery(hasRecordedData),

    async saveBackup(onProgress = ignoreProgress) {
      const directory = `${fileSystem.cacheDirectory}/backup-${dependencies.generateId()}`;
      try {
        return await exportArchive(
          `${directory}/steadyline-backup-${getToday()}.zip`,
          onProgress,
        );
      } finally {
        await discardPath(fileSystem, directory);
      }
    },
  };
}
