import type { SqlDriver } from '../types/sql.type';

export async function runAtomically<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.executeSql('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await driver.executeSql('COMMIT', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await driver.executeSql('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
