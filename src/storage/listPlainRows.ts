import type { SqlValue } from '../types/sql.type';

type SelectQuery<Row> = PromiseLike<Row[]> & {
  values(): Promise<SqlValue[][]>;
};

/**
 * Returns the same rows as `await query`, where `fields` is the query's selection. drizzle's own
 * mapping takes longer than the query itself on thousands of rows. No value is decoded, so `Row`
 * cannot have a boolean or JSON column.
 */
export async function listPlainRows<Row extends Record<string, SqlValue>>(
  fields: Record<keyof NoInfer<Row>, unknown>,
  query: SelectQuery<Row>,
): Promise<Row[]> {
  const keys = Object.keys(fields);
  return (await query.values()).map(values => {
    const row: Record<string, SqlValue> = {};
    keys.forEach((key, index) => {
      row[key] = values[index]!;
    });
    return row as Row;
  });
}
