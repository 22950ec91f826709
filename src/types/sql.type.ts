export type SqlValue = string | number | null;

/** One open SQLite connection. */
export type SqlDriver = {
  /** Runs one statement. Each row lists its values in the order of the SELECT. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
};
