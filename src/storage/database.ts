import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver } from '../types/sql.type';
import { applyMigrations } from './applyMigrations';
import migrations from './migrations/statements.json';
import { runAtomically } from './runAtomically';

/** The first parameter of every repository function. */
export type Connection = SqliteRemoteDatabase & SqlDriver;

type Operation<Arguments extends unknown[], Result> = (
  connection: Connection,
  ...args: Arguments
) => Promise<Result>;

type OperationRunner = <Result>(
  operation: Operation<[], Result>,
) => Promise<Result>;

type OperationBinder = <Arguments extends unknown[], Result>(
  operation: Operation<Arguments, Result>,
) => (...args: Arguments) => Promise<Result>;

/** Operations run one at a time, so an operation that awaits another one deadlocks. */
export type Database = {
  runQuery: OperationRunner;
  /** Commits all of the operation's writes or none, then notifies the subscribers. */
  runTransaction: OperationRunner;
  /** Returns the repository function without its `connection` parameter. */
  bindQuery: OperationBinder;
  bindTransaction: OperationBinder;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
};

function createConnection(driver: SqlDriver): Connection {
  const queryBuilder = drizzle(async (sql, parameters, method) => {
    const rows = await driver.executeSql(sql, parameters);
    // For `get`, drizzle expects the first row itself, or undefined when there is none.
    return { rows: method === 'get' ? rows[0]! : rows };
  });
  return Object.assign(queryBuilder, driver);
}

/** drizzle's error message lists the bound values, which must not reach a log. */
function rethrowWithoutValues(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.executeSql('PRAGMA secure_delete = ON', []);
  await applyMigrations(driver, migrations);
  await driver.executeSql('PRAGMA foreign_keys = ON', []);

  const connection = createConnection(driver);
  // On a single connection, a concurrent statement would join the open transaction.
  const mutex = new Mutex();
  const listeners = new Set<() => void>();

  const runQuery: OperationRunner = operation =>
    mutex.runExclusive(() => operation(connection)).catch(rethrowWithoutValues);

  const runTransaction: OperationRunner = async operation => {
    const result = await runQuery(() =>
      runAtomically(driver, () => operation(connection)),
    );
    listeners.forEach(listener => listener());
    return result;
  };

  return {
    runQuery,
    runTransaction,
    bindQuery:
      operation =>
      (...args) =>
        runQuery(() => operation(connection, ...args)),
    bindTransaction:
      operation =>
      (...args) =>
        runTransaction(() => operation(connection, ...args)),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
