import initSqlJs, { type Database } from 'sql.js';
import type { SqlDriver, SqlValue } from '../../src/types/sql.type';
import { createSqlJsDriver, isTransactionOpen } from './sqlJsDriver';

type StatementListener = (sql: string, parameters: SqlValue[]) => unknown;

export type FakeDatabase = {
  /** As on a restart, a second call keeps only committed data. */
  openSqlDriver(): Promise<SqlDriver>;
  /** Runs a statement for the test itself, without calling the listener. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  /** `listener` is awaited before each statement, so it can record, delay or fail it. */
  setStatementListener(listener: StatementListener | null): void;
  /** Rejects every statement that matches `pattern` until `setStatementListener(null)`. */
  failStatements(pattern: RegExp): void;
};

export function createFakeDatabase(): FakeDatabase {
  let databasePromise: Promise<Database> | undefined;
  let statementListener: StatementListener | null = null;

  function loadDatabase(): Promise<Database> {
    databasePromise ??= initSqlJs().then(sqlJs => new sqlJs.Database());
    return databasePromise;
  }

  return {
    async openSqlDriver() {
      const database = await loadDatabase();
      if (isTransactionOpen(database)) {
        database.run('rollback');
      }
      database.run('pragma foreign_keys = off');
      const driver = createSqlJsDriver(database);
      return {
        async executeSql(sql, parameters) {
          await statementListener?.(sql, parameters);
          return driver.executeSql(sql, parameters);
        },
      };
    },
    async executeSql(sql, parameters = []) {
      return createSqlJsDriver(await loadDatabase()).executeSql(
        sql,
        parameters,
      );
    },
    setStatementListener(listener) {
      statementListener = listener;
    },
    failStatements(pattern) {
      statementListener = sql => {
        if (pattern.test(sql)) {
          throw new Error(`Simulated failure of: ${sql}`);
        }
      };
    },
  };
}
