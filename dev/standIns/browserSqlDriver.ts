import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '../../src/types/sql.type';
import {
  createSqlJsDriver,
  isTransactionOpen,
} from '../../test/fakes/sqlJsDriver';
import { applyFaults } from './faults';
import type { PreviewStorage } from './previewStorage';

const STORAGE_KEY = 'database';
const READ_PATTERN = /^\s*(select|with)\b/i;
const WRITE_PATTERN = /^\s*(insert|update|delete)\b/i;

/** With persistent `storage`, a statement that commits resolves once its snapshot is stored. */
export async function openBrowserSqlDriver(
  storage: PreviewStorage,
): Promise<SqlDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(
    storage.getValue<Uint8Array>(STORAGE_KEY),
  );
  const driver = createSqlJsDriver(database);
  if (!storage.isPersistent) {
    return driver;
  }

  return {
    async executeSql(sql, parameters) {
      const rows = await driver.executeSql(sql, parameters);
      // export() throws inside a write transaction.
      if (!/^\s*select\b/i.test(sql) && !isTransactionOpen(database)) {
        await storage.setValue(STORAGE_KEY, database.export());
      }
      return rows;
    },
  };
}

export function addSqlFaults(driver: SqlDriver): SqlDriver {
  return {
    async executeSql(sql, parameters) {
      if (READ_PATTERN.test(sql)) {
        await applyFaults('read', sql);
      } else if (WRITE_PATTERN.test(sql)) {
        await applyFaults('write', sql);
      }
      return driver.executeSql(sql, parameters);
    },
  };
}
