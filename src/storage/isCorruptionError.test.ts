import { readFileSync } from 'node:fs';
import { buildBackupJson } from '../../test/backup/backupFiles';
import { openDatabaseFile } from '../../test/backup/databaseFile';
import { restoreBackup } from '../../test/backup/diaryState';
import { isCorruptionError } from './isCorruptionError';

async function openWithDamagedTable(tableName) {
  const bytes = readFileSync('test/fixtures/database-v1.sqlite');
  const { database } = await openDatabaseFile(Buffer.from(bytes));
  const [[pageNumber, pageSize]] = await database.executeSql(
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [tableName],
  );
  const pageOffset = (pageNumber - 1) * pageSize;
  return openDatabaseFile(bytes.fill(0xff, pageOffset, pageOffset + pageSize));
}

it('matches the failure of a restore over a damaged table', async () => {
  const app = await openWithDamagedTable('intake_outputs');

  const error = await restoreBackup(app, buildBackupJson()).catch(
    reason => reason,
  );

  expect(isCorruptionError(error)).toBe(true);
});

it('does not match a full disk', () => {
  expect(isCorruptionError(new Error('database or disk is full'))).toBe(false);
});
