import type { SqlDriver } from '../types/sql.type';
import { runAtomically } from './runAtomically';

/** `migrations[n]` holds the statements that take `PRAGMA user_version` from n to n + 1. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: string[][],
): Promise<void> {
  const [versionRow] = await driver.executeSql('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }

  // A migration that rebuilds a table drops the old one, which must not cascade to its children.
  await driver.executeSql('PRAGMA foreign_keys = OFF', []);
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) {
      continue;
    }
    await runAtomically(driver, async () => {
      for (const statement of statements) {
        await driver.executeSql(statement, []);
      }
      await driver.executeSql(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
