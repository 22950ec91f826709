import { type SQL, sql } from 'drizzle-orm';
import {
  check,
  type CheckBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import { MAX_VOLUME_ML } from '../../domain/entities/valueSchemas';

// SQLite accepts no bound parameter in a table definition, so these constants are inlined.

export function checkRange(
  column: SQLiteColumn,
  minimum: number,
  maximum: number,
): CheckBuilder {
  return check(
    `${column.name}_range`,
    sql`${column} BETWEEN ${minimum} AND ${maximum}`.inlineParams(),
  );
}

export function checkMinimum(
  column: SQLiteColumn,
  minimum: number,
): CheckBuilder {
  return check(
    `${column.name}_minimum`,
    sql`${column} >= ${minimum}`.inlineParams(),
  );
}

export function checkVolume(column: SQLiteColumn): CheckBuilder {
  return checkRange(column, 0, MAX_VOLUME_ML);
}

export function checkOneOf(
  column: SQLiteColumn,
  values: readonly (string | number)[],
): CheckBuilder {
  return check(
    `${column.name}_values`,
    sql`${column} IN ${values}`.inlineParams(),
  );
}

/** The local date at which a timestamp column's value was recorded. */
export function extractDatePart(columnName: string): SQL {
  return sql.raw(`substr(${columnName}, 1, 10)`);
}
