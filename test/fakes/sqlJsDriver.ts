import type { Database } from 'sql.js';
import type { SqlDriver, SqlValue } from '../../src/types/sql.type';

function assertParametersBindable(sql: string, parameters: unknown[]): void {
  const index = parameters.findIndex(
    value =>
      value !== null && typeof value !== 'string' && typeof value !== 'number',
  );
  if (index !== -1) {
    throw new Error(
      `parameters[${index}] has type ${typeof parameters[index]} in: ${sql}`,
    );
  }
}

/** The phone's driver returns rows keyed by column name, so duplicates would collapse. */
function assertColumnNamesUnique(sql: string, columnNames: string[]): void {
  const duplicateName = columnNames.find(
    (name, index) => columnNames.indexOf(name) !== index,
  );
  if (duplicateName !== undefined) {
    throw new Error(`Duplicate column name "${duplicateName}" in: ${sql}`);
  }
}

/** Real SQLite, compiled to WebAssembly. It rejects what the phone's driver mishandles. */
export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async executeSql(sql, parameters) {
      assertParametersBindable(sql, parameters);
      const statement = database.prepare(sql);
      try {
        assertColumnNamesUnique(sql, statement.getColumnNames());
        statement.bind(parameters);
        const rows: SqlValue[][] = [];
        while (statement.step()) {
          // The schema has no BLOB column.
          rows.push(statement.get() as SqlValue[]);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
export function isTransactionOpen(database: Database): boolean {
  try {
    database.run('begin; rollback');
    return false;
  } catch {
    return true;
  }
}
