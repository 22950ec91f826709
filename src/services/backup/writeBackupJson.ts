import { BACKUP_VERSION } from '../../domain/backup/backupFormat';
import { assertJsonSize } from '../../domain/backup/backupLimits';
import { serializeRecord } from '../../domain/backup/serializeRecord';
import { toTimestamp } from '../../domain/time/timestamp';
import { sumNumbers } from '../../helpers/array.helper';
import { createProgressCounter } from '../../helpers/progress.helper';
import { readRecordChunks } from '../../storage/bulkRows';
import type { Connection } from '../../storage/database';
import {
  countRecords,
  RECORD_TABLES,
} from '../../storage/repositories/diaryRecords.repository';
import type { ProgressListener } from '../../types/files.type';
import type { ServiceContext } from '../serviceContext';

/** Writes one record a line, a chunk at a time, so memory use does not grow with the diary. */
export async function writeBackupJson(
  connection: Connection,
  { dependencies, preferences }: ServiceContext,
  jsonPath: string,
  onProgress: ProgressListener,
): Promise<void> {
  const { fileSystem, getCurrentTime } = dependencies;
  const recordCounts = await countRecords(connection);
  const advanceProgress = createProgressCounter(
    sumNumbers([...recordCounts.values()]),
    onProgress,
  );

  async function appendJson(text: string): Promise<void> {
    await fileSystem.appendText(jsonPath, text);
    assertJsonSize((await fileSystem.getFileSize(jsonPath)) ?? 0);
  }

  const exportedAt = toTimestamp(getCurrentTime());
  const { isAppLockEnabled } = preferences.getPreferences();
  await fileSystem.writeText(
    jsonPath,
    `{\n"version": "${BACKUP_VERSION}",\n"exportedAt": "${exportedAt}",\n"isAppLockEnabled": ${isAppLockEnabled}`,
  );
  for (const [collection, table] of RECORD_TABLES) {
    const isArray = collection !== 'profile';
    let writtenCount = 0;
    await appendJson(`,\n"${collection}":${isArray ? ' [' : ''}`);
    await readRecordChunks(connection, table, async records => {
      const lines = records.map((record, index) =>
        serializeRecord(collection, record, writtenCount + index),
      );
      await appendJson(`${writtenCount > 0 ? ',' : ''}\n${lines.join(',\n')}`);
      writtenCount += records.length;
      await advanceProgress(records.length);
    });
    if (isArray) {
      await appendJson('\n]');
    }
  }
  await appendJson('\n}\n');
}
